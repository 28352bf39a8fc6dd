import { mapValues } from 'es-toolkit/object/mapValues';

import { analyzeDocument } from '../analyzeDocument';
import type { AnalysisInput, AnalysisResult, PageContent } from '../types';

const CHARACTER_WIDTH = 0.009;
const LINE_HEIGHT = 0.012;
const LINE_PITCH = 0.0165;

/** An A4 page that looks like `text`. Two or more spaces start a new block. */
export function createPage(text: string, qrPayloads: string[] = []): PageContent {
  const blocks = text.split('\n').flatMap((line, lineIndex) =>
    Array.from(line.matchAll(/\S+(?: \S+)*/g), (match) => ({
      text: match[0],
      x: match.index * CHARACTER_WIDTH,
      y: lineIndex * LINE_PITCH,
      width: match[0].length * CHARACTER_WIDTH,
      height: LINE_HEIGHT,
    })),
  );
  return { width: 595, height: 842, blocks: blocks.reverse(), qrPayloads };
}

export function createInput(...pages: PageContent[]): AnalysisInput {
  return { country: 'CH', today: '2027-03-15', pages };
}

export function analyzeText(text: string, qrPayloads: string[] = []): AnalysisResult {
  return analyzeDocument(createInput(createPage(text, qrPayloads)));
}

/** The suggested values, without their sources and locations. */
export function suggestValues(text: string): Record<string, unknown> {
  return mapValues(analyzeText(text).suggestions, (suggestion) => suggestion?.value);
}

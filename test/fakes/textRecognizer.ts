import type { TextRecognizer } from '../../src/services/capture';
import { layOutLines, readFakeImage } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';

interface FakeTextRecognizer extends TextRecognizer {
  recognizedUris: string[];
  /** Every image then reads as `text` instead of its own lines. */
  setFixedText(text: string): void;
}

export function createFakeTextRecognizer(fileSystem: FakeFileSystem): FakeTextRecognizer {
  const recognizedUris: string[] = [];
  let fixedLines: string[] | null = null;
  return {
    async recognizeText(uri) {
      const { lines } = readFakeImage(fileSystem, uri);
      recognizedUris.push(uri);
      const blocks = layOutLines(fixedLines ?? lines);
      return { text: blocks.map((block) => block.text).join('\n'), blocks };
    },

    recognizedUris,
    setFixedText(text) {
      fixedLines = text.split('\n');
    },
  };
}

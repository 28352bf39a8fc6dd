import { once } from 'es-toolkit/function/once';
import type { Line } from 'tesseract.js';

import type { TextRecognizer } from '../../src/services/capture';
import { loadImage, readPixels } from './canvas';
import { joinLineFragments, type TextRun } from './lineFragments';
import { scanQrCodes } from './qrDecoder';

/** From 0 to 100. Tesseract reads rules and perforations as words of low confidence. */
const MIN_WORD_CONFIDENCE = 50;

const loadWorker = once(async () => {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await createWorker(
    ['deu', 'fra', 'ita', 'eng'],
    OEM.LSTM_ONLY,
    {
      workerPath: '/vendor/worker.min.js',
      corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
      langPath: '/vendor',
      cacheMethod: 'none',
    },
    // The Italian data names a word list that its package lacks, which would log an error.
    'debug_file /dev/null',
  );
  // The default mode reads a page as one block, which merges its columns.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
  return worker;
});

/** Tesseract would read their modules as characters. */
async function eraseQrCodes(context: CanvasRenderingContext2D): Promise<void> {
  const codes = await scanQrCodes(readPixels(context));
  context.resetTransform();
  context.scale(context.canvas.width, context.canvas.height);
  context.fillStyle = '#ffffff';
  for (const { bounds } of codes) context.fillRect(bounds.x, bounds.y, bounds.width, bounds.height);
}

function listWordRuns(line: Line): TextRun[] {
  return line.words
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE)
    .map((word) => ({
      text: `${word.text} `,
      left: word.bbox.x0,
      top: line.bbox.y0,
      right: word.bbox.x1,
      bottom: line.bbox.y1,
    }));
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(uri) {
    const context = await loadImage(uri);
    await eraseQrCodes(context);
    const worker = await loadWorker();
    const { data } = await worker.recognize(context.canvas, {}, { blocks: true });
    const runs = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap(listWordRuns);
    const blocks = joinLineFragments(runs, context.canvas);
    return { text: blocks.map((block) => block.text).join('\n'), blocks };
  },
};

import { once } from 'es-toolkit/function/once';
import type { Line } from 'tesseract.js';

import type { TextRecognizer } from '../../src/services/capture';
import { readBlob } from './fileSystem';
import { joinLineFragments, type TextRun } from './lineFragments';

/** From 0 to 100. Tesseract reads QR codes and rules as words of low confidence. */
const MIN_WORD_CONFIDENCE = 30;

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
    const image = await readBlob(uri);
    const bitmap = await createImageBitmap(image);
    const imageSize = { width: bitmap.width, height: bitmap.height };
    bitmap.close();

    const worker = await loadWorker();
    const { data } = await worker.recognize(image, {}, { blocks: true });
    const runs = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap(listWordRuns);
    const blocks = joinLineFragments(runs, imageSize);
    return { text: blocks.map((block) => block.text).join('\n'), blocks };
  },
};

import { noop } from 'es-toolkit/function/noop';
import { range } from 'es-toolkit/math/range';
import { delay } from 'es-toolkit/promise/delay';

import { createFakeImage, createFakePdf, readFakeImage } from '../../../test/fakes/fakeFiles';
import { captureFiles } from '../../../test/files';
import { createTestContext } from '../../../test/testContext';
import { createPayload } from '../../analysis/__fixtures__/payloads';

const BILL_PAGE = { lines: ['Rechnung'], qrPayloads: [createPayload()] };
const LONG_PDF = createFakePdf(range(1, 15).map((number) => ({ lines: [String(number)] })));

let context;
let services;

beforeEach(async () => {
  context = await createTestContext();
  ({ services } = context);
  jest.spyOn(console, 'warn').mockImplementation(noop);
});

test('reports each step for each page', async () => {
  const steps = [];
  await captureFiles(context, [createFakePdf([{}, {}])], {
    onProgress: ({ step, pageIndex }) => steps.push(`${step} ${pageIndex}`),
  });
  expect(steps.join(', ')).toBe(
    'preparing 0, decoding 0, decoding 1, recognizing 0, recognizing 1, suggesting 0',
  );
});

test('gives each file its own text and codes', async () => {
  const photo = createFakeImage({ lines: ['Beilage'] });
  const { files } = await captureFiles(context, [createFakePdf([{}, BILL_PAGE]), photo]);
  expect(files).toMatchObject([
    { text: 'Rechnung', qrPayloads: BILL_PAGE.qrPayloads },
    { text: 'Beilage', qrPayloads: [] },
  ]);
});

test('reads the first nine pages and the last of a long PDF', async () => {
  const { files } = await captureFiles(context, [LONG_PDF]);
  expect(files[0].text.split('\n').map(Number)).toEqual([...range(1, 10), 14]);
});

test('does not claim to know every code of a long PDF', async () => {
  expect((await captureFiles(context, [LONG_PDF])).files[0].qrPayloads).toBeNull();
});

test('decodes a photo before downsizing it', async () => {
  const heights = [];
  services.qrDecoder.decodeQrCodes = async (uri) => {
    heights.push(readFakeImage(services.fileSystem, uri).height);
    return [];
  };
  await captureFiles(context, [createFakeImage({ width: 3024, height: 4032 })]);
  expect(heights).toEqual([4032]);
});

test.each([
  [true, 0],
  [false, 1],
])('with hasTextLayer %s, recognizes %d images', async (hasTextLayer, expectedCount) => {
  const page = { lines: Array(5).fill('Wir danken für Ihren Auftrag.') };
  await captureFiles(context, [createFakePdf([page], { hasTextLayer })]);
  expect(services.textRecognizer.recognizedUris).toHaveLength(expectedCount);
});

test('keeps the QR-bill when text recognition fails', async () => {
  services.textRecognizer.recognizeText = () => Promise.reject(new Error('Out of memory'));
  expect(await captureFiles(context, [createFakeImage(BILL_PAGE)])).toMatchObject({
    notices: ['textUnreadable'],
    analysis: { type: 'bill', typeConfidence: 1 },
  });
});

test('keeps the text when decoding fails', async () => {
  services.qrDecoder.decodeQrCodes = () => Promise.reject(new Error('Out of memory'));
  const { files } = await captureFiles(context, [createFakeImage(BILL_PAGE)]);
  expect(files).toMatchObject([{ text: 'Rechnung', qrPayloads: null }]);
});

test('reports a code that is not a QR-bill', async () => {
  const photo = createFakeImage({ ...BILL_PAGE, qrPayloads: ['https://example.com'] });
  expect((await captureFiles(context, [photo])).notices).toEqual(['codeUnrecognized']);
});

test.each([
  ['holds no code', {}],
  ['holds the same code', BILL_PAGE],
])('the live code counts once when the photo %s', async (_, page) => {
  const options = { livePayload: createPayload() };
  const { analysis } = await captureFiles(context, [createFakeImage(page)], options);
  expect(analysis.slips).toHaveLength(1);
});

describe('skipping during text recognition', () => {
  async function skipRecognition() {
    const controller = new AbortController();
    const recognition = Promise.withResolvers();
    services.textRecognizer.recognizeText = () => {
      controller.abort();
      return recognition.promise;
    };
    const pdf = createFakePdf([{}, BILL_PAGE], { hasTextLayer: false });
    const capture = await captureFiles(context, [pdf], { skipSignal: controller.signal });
    return { ...capture, finishRecognition: () => recognition.resolve({ text: '', blocks: [] }) };
  }

  test('returns the decoded QR-bill without waiting', async () => {
    expect((await skipRecognition()).analysis.slips).toHaveLength(1);
  });

  test('does not report unreadable text', async () => {
    expect((await skipRecognition()).notices).toEqual([]);
  });

  test('deletes the rendered pages when the recognizer returns', async () => {
    const { files, finishRecognition } = await skipRecognition();
    finishRecognition();
    await delay(0);
    expect(services.fileSystem.listAllFiles()).toEqual([files[0].uri]);
  });
});

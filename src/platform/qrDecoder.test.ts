import { QrDetection } from '../../modules/qr-detection';
import { qrDecoder } from './qrDecoder';

const mockCrop = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ detectQrCodes: jest.fn() }) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: () => ({
      crop: mockCrop,
      renderAsync: async () => ({ width: 2100, height: 3000, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
});

function createCode(payload, y, height = 0.15) {
  return { payload, x: 0.3, y, width: 0.2, height };
}

function decodePage(pageCodes, paymentRegionCodes = []) {
  QrDetection.detectQrCodes.mockResolvedValueOnce(pageCodes).mockResolvedValue(paymentRegionCodes);
  return qrDecoder.decodeQrCodes('file:///cache/page.jpg');
}

test('orders the payloads from top to bottom', async () => {
  expect(await decodePage([createCode('lower', 0.7), createCode('upper', 0.1)])).toEqual([
    'upper',
    'lower',
  ]);
});

test('keeps two slips with equal payloads', async () => {
  expect(await decodePage([createCode('SPC', 0.35), createCode('SPC', 0.7)])).toEqual([
    'SPC',
    'SPC',
  ]);
});

test('keeps the first result when two detectors find the same code', async () => {
  expect(await decodePage([createCode('Vision', 0.71), createCode('Core Image', 0.7)])).toEqual([
    'Vision',
  ]);
});

test('retries on the bottom 40% of a page without a code', async () => {
  expect(await decodePage([], [createCode('SPC', 0.25, 0.4)])).toEqual(['SPC']);
  expect(mockCrop).toHaveBeenCalledWith({ originX: 0, originY: 1800, width: 2100, height: 1200 });
});

test('a code above the payment part does not prevent the retry', async () => {
  expect(await decodePage([createCode('link', 0.25)], [createCode('SPC', 0.25, 0.4)])).toEqual([
    'link',
    'SPC',
  ]);
});

test('does not retry when the payment part has a code', async () => {
  await decodePage([createCode('SPC', 0.7)]);
  expect(QrDetection.detectQrCodes).toHaveBeenCalledTimes(1);
});

test('a page without codes has no payloads', async () => {
  expect(await decodePage([])).toEqual([]);
});

test('a detector error rejects instead of reporting no codes', async () => {
  QrDetection.detectQrCodes.mockRejectedValue(new Error('Detector failed'));
  await expect(qrDecoder.decodeQrCodes('file:///cache/page.jpg')).rejects.toThrow(
    'Detector failed',
  );
});

import { Platform } from 'react-native';

import { PdfPages } from '../../modules/pdf-pages';
import { pdfRenderer } from './pdfRenderer';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const pdfPages = { inspectPdf: jest.fn(), renderPage: jest.fn(), extractText: jest.fn() };
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'PdfPages' ? pdfPages : expo.requireNativeModule(name),
  };
});

const URI = 'file:///mock/cache/bill.pdf';
const BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.01 };

test.each([
  [
    { isLocked: false, pageCount: 3 },
    { status: 'readable', pageCount: 3 },
  ],
  [{ isLocked: true, pageCount: 0 }, { status: 'locked' }],
  [{ isLocked: false, pageCount: 0 }, { status: 'unreadable' }],
])('the native result %j is %j', async (nativeResult, expectedInfo) => {
  PdfPages.inspectPdf.mockResolvedValue(nativeResult);
  expect(await pdfRenderer.inspectPdf(URI)).toEqual(expectedInfo);
});

test('renderPage returns the file that the module wrote', async () => {
  PdfPages.renderPage.mockResolvedValue({ width: 2121, height: 3000 });

  const { uri, ...size } = await pdfRenderer.renderPage(URI, 2, 3000);

  expect(PdfPages.renderPage).toHaveBeenLastCalledWith(URI, 2, 3000, expect.any(Number), uri);
  expect(size).toEqual({ width: 2121, height: 3000 });
});

test('each rendering of a page has its own file', async () => {
  const firstFile = await pdfRenderer.renderPage(URI, 0, 3000);
  const secondFile = await pdfRenderer.renderPage(URI, 0, 3000);
  expect(secondFile.uri).not.toBe(firstFile.uri);
});

test('extractText trims lines and omits blank ones on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  PdfPages.extractText.mockResolvedValue([
    { ...BOX, text: 'Rechnung \n' },
    { ...BOX, text: ' ' },
  ]);
  expect(await pdfRenderer.extractText(URI, 0)).toEqual([{ ...BOX, text: 'Rechnung' }]);
});

test('extractText is empty on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await pdfRenderer.extractText(URI, 0)).toEqual([]);
});

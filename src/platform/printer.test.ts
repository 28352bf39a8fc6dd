import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const URI = 'file:///cache/Print/letter.pdf';

test('creates an A4 file', async () => {
  printToFileAsync.mockResolvedValue({ uri: URI, numberOfPages: 1 });

  expect(await printer.createPdf('<p>Notice</p>')).toBe(URI);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: '<p>Notice</p>',
    width: 595,
    height: 842,
  });
});

test('closing the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printer.printPdf(URI)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  printAsync.mockRejectedValue(error);
  await expect(printer.printPdf(URI)).rejects.toBe(error);
});

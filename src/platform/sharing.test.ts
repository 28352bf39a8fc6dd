import { saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const URI = 'file:///cache/Due%20Dates.zip';
const MIME_TYPE = 'application/zip';

test.each([
  ['android', { mimeType: MIME_TYPE }],
  ['ios', {}],
])('%s shares with the options %j', async (os, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', os);
  await sharing.shareFile(URI, MIME_TYPE);
  expect(shareAsync).toHaveBeenLastCalledWith(URI, expectedOptions);
});

test('saves a copy under the decoded file name', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/17', error: null }]);

  expect(await sharing.saveFile(URI, MIME_TYPE)).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [URI],
    mimeType: MIME_TYPE,
    fileName: 'Due Dates.zip',
    copy: true,
  });
});

test('cancelling the save dialog resolves to false', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await sharing.saveFile(URI, MIME_TYPE)).toBe(false);
});

test('rejects when the library resolves with a write error', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/17', error: 'No output stream' }]);
  await expect(sharing.saveFile(URI, MIME_TYPE)).rejects.toThrow('No output stream');
});

import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { ExternalDirectory } from '../../modules/external-directory';
import { backupDirectory } from './backupDirectory';

jest.mock('@react-native-documents/picker', () => ({
  pickDirectory: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getDirectoryName: async () => 'Backups',
    listFileNames: jest.fn(),
    copyIntoDirectory: jest.fn(),
    copyFromDirectory: jest.fn(),
    deleteFile: jest.fn(),
  }),
}));

test.each([
  ['ios', 'file:///iCloud/Backups/', 'Ym9va21hcms='],
  ['android', 'content://drive/tree/17', 'content://drive/tree/17'],
])('%s returns a reference that survives a restart', async (os, uri, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', os);
  pickDirectory.mockResolvedValue({ uri, bookmarkStatus: 'success', bookmark: 'Ym9va21hcms=' });

  expect(await backupDirectory.pickDirectory()).toEqual({ uri: expectedUri, name: 'Backups' });
  expect(pickDirectory).toHaveBeenLastCalledWith({ requestLongTermAccess: true });
});

test('cancelling the picker resolves to null', async () => {
  pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await backupDirectory.pickDirectory()).toBeNull();
});

test('rejects a directory whose access cannot be persisted', async () => {
  pickDirectory.mockResolvedValue({
    uri: 'content://drive/tree/17',
    bookmarkStatus: 'error',
    bookmarkError: 'No persistable grant',
  });
  await expect(backupDirectory.pickDirectory()).rejects.toThrow('No persistable grant');
});

test('lists a file that iCloud has evicted under its own name', async () => {
  ExternalDirectory.listFileNames.mockResolvedValue(['.old.zip.icloud', 'new.zip']);
  expect(await backupDirectory.listFileNames('bookmark')).toEqual(['old.zip', 'new.zip']);
});

test('listing an unavailable directory rejects', async () => {
  ExternalDirectory.listFileNames.mockRejectedValue(new Error('Cannot access'));
  await expect(backupDirectory.listFileNames('bookmark')).rejects.toThrow('Cannot access');
});

test.each([
  ['copyIntoDirectory', ['file:///cache/a.zip', 'bookmark', 'b.zip']],
  ['copyFromDirectory', ['bookmark', 'b.zip', 'file:///cache/a.zip']],
  ['deleteFile', ['bookmark', 'b.zip']],
])('%s passes its arguments in order', async (functionName, args) => {
  await backupDirectory[functionName](...args);
  expect(ExternalDirectory[functionName]).toHaveBeenCalledWith(...args);
});

import { pick } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { pdf: 'com.adobe.pdf', images: 'public.image', zip: 'public.zip-archive' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

function createPickResult(uri, name = 'Bill.pdf', content = '%PDF') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return { uri, name };
}

describe.each([
  ['ios', 'file:///mock/tmp/app-Inbox/Bill.pdf', false],
  ['android', 'content://downloads/document/17', true],
])('on %s', (os, sourceUri, isSourceKept) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    pick.mockResolvedValue([createPickResult(sourceUri)]);
  });

  test('a picked document has the name and content of its source', async () => {
    const [{ name, uri }] = await filePicker.pickDocuments();
    expect([name, new File(uri).textSync()]).toEqual(['Bill.pdf', '%PDF']);
  });

  test(isSourceKept ? 'the original remains' : 'the temporary copy is removed', async () => {
    await filePicker.pickArchive();
    expect(new File(sourceUri).exists).toBe(isSourceKept);
  });

  test('the file is in the cache whatever its name', async () => {
    pick.mockResolvedValue([createPickResult(sourceUri, '../01/2027.pdf')]);
    const [{ uri }] = await filePicker.pickDocuments();
    expect(uri).toMatch(/^file:\/\/\/mock\/cache\/[\w-]+$/);
  });

  test('an empty file is returned, so that the app can name the cause', async () => {
    pick.mockResolvedValue([createPickResult(sourceUri, 'Empty.pdf', '')]);
    expect(await filePicker.pickDocuments()).toHaveLength(1);
  });

  test('an unreadable second file leaves nothing in the cache', async () => {
    const expectedFileCount = Paths.cache.list().length;
    pick.mockResolvedValue([createPickResult(sourceUri), { uri: `${sourceUri}0`, name: null }]);

    await expect(filePicker.pickDocuments()).rejects.toThrow('does not exist');
    expect(Paths.cache.list()).toHaveLength(expectedFileCount);
  });
});

test.each([
  ['pickDocuments', []],
  ['pickArchive', null],
])('cancelling %s resolves to %j', async (functionName, expectedResult) => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker[functionName]()).toEqual(expectedResult);
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(filePicker.pickDocuments()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

describe('pickPhotos', () => {
  beforeEach(() => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  });

  test('cancelling resolves to no files', async () => {
    expect(await filePicker.pickPhotos(10)).toEqual([]);
  });

  test('limits the selection to maxCount', async () => {
    await filePicker.pickPhotos(3);
    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  test.each([
    ['IMG_1.jpg', 'IMG_1.jpg'],
    [null, 'copy.jpg'],
  ])('a photo with the file name %j is named %s', async (fileName, expectedName) => {
    const uri = 'file:///mock/cache/ImagePicker/copy.jpg';
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, fileName }] });
    expect(await filePicker.pickPhotos(10)).toEqual([{ uri, name: expectedName }]);
  });
});

import { File } from 'expo-file-system';

import { createCacheUri, deleteStaleCacheFiles } from './cacheFiles';

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true });
  return file;
}

describe('deleteStaleCacheFiles', () => {
  test.each([
    ['the output of a service', createCacheUri('.jpg')],
    ['a camera photo', 'file:///mock/cache/Camera/1.jpg'],
  ])('deletes %s', async (_description, uri) => {
    const file = createFile(uri);
    await deleteStaleCacheFiles();
    expect(file.exists).toBe(false);
  });

  test('keeps the cache directories that actions own', async () => {
    const file = createFile('file:///mock/cache/staging/1.jpg');
    await deleteStaleCacheFiles();
    expect(file.exists).toBe(true);
  });

  test('keeps a file that is imported while it runs', async () => {
    const deletion = deleteStaleCacheFiles();
    const file = createFile(createCacheUri());
    await deletion;
    expect(file.exists).toBe(true);
  });
});

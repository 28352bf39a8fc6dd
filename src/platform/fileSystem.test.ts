import { fileSystem } from './fileSystem';

const directoryUri = `${fileSystem.cacheDirectoryUri}/test`;
const fileUri = `${directoryUri}/M%C3%A4rz%202027.pdf`;
const otherUri = `${directoryUri}/other.pdf`;

beforeEach(async () => {
  await fileSystem.deletePath(directoryUri);
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.writeText(fileUri, '%PDF-1.7');
});

test('the directory URIs have no trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectoryUri: 'file:///mock/document',
    cacheDirectoryUri: 'file:///mock/cache',
  });
});

test('the size of an empty file is 0', async () => {
  await fileSystem.writeText(fileUri, '');
  expect(await fileSystem.getFileSize(fileUri)).toBe(0);
});

test.each([
  ['a missing file', otherUri],
  ['a directory', directoryUri],
])('the size of %s is null', async (_description, uri) => {
  expect(await fileSystem.getFileSize(uri)).toBeNull();
});

test('lists the decoded names of direct children', async () => {
  await fileSystem.createDirectory(`${directoryUri}/parent/child`);
  expect(await fileSystem.listDirectory(directoryUri)).toEqual(['März 2027.pdf', 'parent']);
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(`${directoryUri}/missing`)).toEqual([]);
});

test('creating an existing directory keeps its contents', async () => {
  await fileSystem.createDirectory(directoryUri);
  expect(await fileSystem.readText(fileUri)).toBe('%PDF-1.7');
});

describe.each([
  ['copyFile', ['März 2027.pdf', 'other.pdf']],
  ['moveFile', ['other.pdf']],
])('%s', (functionName, expectedNames) => {
  test(`leaves ${expectedNames.join(' and ')}`, async () => {
    await fileSystem[functionName](fileUri, otherUri);
    expect(await fileSystem.listDirectory(directoryUri)).toEqual(expectedNames);
  });

  test('rejects an existing destination', async () => {
    await fileSystem.writeText(otherUri, 'existing');
    await expect(fileSystem[functionName](fileUri, otherUri)).rejects.toThrow('already exists');
  });
});

test.each([
  ['a file', fileUri],
  ['a directory with its contents', directoryUri],
])('deletes %s', async (_description, uri) => {
  await fileSystem.deletePath(uri);
  expect(await fileSystem.getFileSize(fileUri)).toBeNull();
});

test('deleting a missing path succeeds', async () => {
  await expect(fileSystem.deletePath(otherUri)).resolves.toBeUndefined();
});

test.each([
  [4, '%PDF'],
  [100, '%PDF-1.7'],
])('a header of %i bytes is %s', async (byteCount, expectedText) => {
  expect(String.fromCharCode(...(await fileSystem.readHeader(fileUri, byteCount)))).toBe(
    expectedText,
  );
});

test('reports the available space, not the capacity', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(500_000_000);
});

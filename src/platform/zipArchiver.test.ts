import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ARCHIVE_URI = 'file:///cache/M%C3%A4rz%202027.zip';
const ARCHIVE_PATH = '/cache/März 2027.zip';

beforeEach(() => {
  jest.resetAllMocks();
});

test('creates the archive at a percent-decoded path', async () => {
  await zipArchiver.createArchive('file:///cache/staging%201', ARCHIVE_URI);
  expect(zip).toHaveBeenCalledWith('/cache/staging 1', ARCHIVE_PATH, BEST_SPEED);
});

test('lists the stored path and uncompressed size of each entry', async () => {
  listContents.mockResolvedValue([
    { path: '../data.json', size: 900, compressedSize: 100, isDirectory: false },
  ]);
  expect(await zipArchiver.listEntries(ARCHIVE_URI)).toEqual([
    { path: '../data.json', bytes: 900, isDirectory: false },
  ]);
});

test('listing a corrupt archive rejects', async () => {
  listContents.mockRejectedValue({ code: 'ERR_CORRUPT_ARCHIVE' });
  await expect(zipArchiver.listEntries(ARCHIVE_URI)).rejects.toEqual({
    code: 'ERR_CORRUPT_ARCHIVE',
  });
});

test.each([
  ['all entries', undefined],
  ['the selected entries', ['manifest.json']],
])('extracts %s', async (_description, entries) => {
  await zipArchiver.extractArchive(ARCHIVE_URI, 'file:///cache/import', entries);
  expect(unzip).toHaveBeenCalledWith(ARCHIVE_PATH, '/cache/import', { entries });
});

test('an empty selection extracts nothing', async () => {
  await zipArchiver.extractArchive(ARCHIVE_URI, 'file:///cache/import', []);
  expect(unzip).not.toHaveBeenCalled();
});

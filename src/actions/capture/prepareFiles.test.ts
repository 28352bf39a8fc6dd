import { noop } from 'es-toolkit/function/noop';

import {
  createDamagedFile,
  createFakeImage,
  createFakePdf,
  createTextFile,
} from '../../../test/fakes/fakeFiles';
import { captureFiles } from '../../../test/files';
import { createTestContext } from '../../../test/testContext';
import { MAX_FILE_BYTES } from '../../domain/attachments';
import { getPageImageUri } from '../files/pageImages';
import { discardDraftFiles } from './draftFiles';
import { recropPhoto } from './photos';

let context;
let fileSystem;

beforeEach(async () => {
  context = await createTestContext();
  ({ fileSystem } = context.services);
  jest.spyOn(console, 'warn').mockImplementation(noop);
});

/** Lets `successCount` calls of `service[method]` succeed, and fails all later ones. */
function failAfter(service, method, successCount) {
  const original = service[method];
  let callCount = 0;
  service[method] = (...parameters) =>
    ++callCount > successCount ? Promise.reject(new Error('I/O error')) : original(...parameters);
}

describe.each([
  ['fileEmpty', [createTextFile('empty.pdf', '')]],
  ['fileTooLarge', [createFakePdf([{}], { byteCount: MAX_FILE_BYTES + 1 })]],
  ['fileTypeUnsupported', [createTextFile('letter.pdf', 'Plain text')]],
  ['imageUnreadable', [createDamagedFile('jpg')]],
  ['tooManyFiles', Array(10).fill(createFakeImage())],
  ['tooManyPages', [createFakePdf(Array(10).fill({}))]],
])('a refusal with %s (%#)', (code, files) => {
  test('names the file', async () => {
    const capturing = captureFiles(context, [createFakeImage(), ...files]);
    await expect(capturing).rejects.toMatchObject({ code, fileName: files.at(-1).name });
  });

  test('leaves no file', async () => {
    await captureFiles(context, [createFakeImage(), ...files]).catch(noop);
    expect(fileSystem.listAllFiles()).toEqual([]);
  });
});

test('accepts a PDF of exactly 20 MB', async () => {
  const pdf = createFakePdf([{}], { byteCount: MAX_FILE_BYTES });
  expect((await captureFiles(context, [pdf])).files).toMatchObject([{ bytes: MAX_FILE_BYTES }]);
});

test.each(['jpg', 'png', 'heic'])('stores a %s photo as a JPEG of 2000 pixels', async (format) => {
  const photo = createFakeImage({ width: 3024, height: 4032 }, { format, name: 'attachment' });
  const { files } = await captureFiles(context, [photo]);
  expect(files).toMatchObject([{ mime: 'image/jpeg', width: 1500, height: 2000 }]);
});

test.each([
  ['pdfLocked', createFakePdf([{}], { isLocked: true })],
  ['pdfUnreadable', createDamagedFile('pdf')],
  ['pdfTruncated', createFakePdf(Array(11).fill({ lines: ['Text'] }))],
])('keeps a PDF unchanged with the notice %s', async (notice, pdf) => {
  const { files, notices } = await captureFiles(context, [pdf]);
  expect([notices, fileSystem.readBytes(files[0].uri)]).toEqual([[notice], pdf.bytes]);
});

test('keeps the whole photo when cropping fails', async () => {
  failAfter(context.services.imageProcessor, 'readGrayscale', 0);
  const { files } = await captureFiles(context, [createFakeImage()]);
  expect(files).toMatchObject([{ crop: { corners: null } }]);
});

test.each([
  ['imageProcessor', 'convertToJpeg', 1],
  ['fileSystem', 'moveFile', 0],
  ['fileSystem', 'moveFile', 1],
  ['fileSystem', 'moveFile', 2],
])('leaves no file when %s.%s fails after %d calls', async (service, method, successCount) => {
  failAfter(context.services[service], method, successCount);
  await expect(captureFiles(context, [createFakeImage(), createFakePdf()])).rejects.toThrow();
  expect(fileSystem.listAllFiles()).toEqual([]);
});

test('discarding a draft leaves no file', async () => {
  const { files } = await captureFiles(context, [createFakeImage(), createFakePdf()]);
  await getPageImageUri(context, { file: files[1], pageIndex: 0 }, 'thumbnail');
  await discardDraftFiles(context, files);
  expect(fileSystem.listAllFiles()).toEqual([]);
});

test('a rotated photo keeps its text', async () => {
  const photo = createFakeImage({ width: 3000, height: 4000, lines: ['Quittung'] });
  const { files } = await captureFiles(context, [photo]);
  const rotated = await recropPhoto(context, files[0], 90, null);
  expect(rotated).toMatchObject({ width: 2000, height: 1500, text: 'Quittung' });
});

test('a failed rotation leaves the files as they were', async () => {
  const { files } = await captureFiles(context, [createFakeImage()]);
  const expectedUris = fileSystem.listAllFiles();
  failAfter(context.services.imageProcessor, 'convertToJpeg', 1);
  await expect(recropPhoto(context, files[0], 90, null)).rejects.toThrow();
  expect(fileSystem.listAllFiles()).toEqual(expectedUris);
});

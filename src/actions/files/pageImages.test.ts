import { createFakePdf, readFakeImage } from '../../../test/fakes/fakeFiles';
import { captureFiles } from '../../../test/files';
import { createTestContext } from '../../../test/testContext';
import { getPageCacheRootUri } from './fileLocations';
import { getPageImageUri } from './pageImages';

async function createPdfPage() {
  const context = await createTestContext();
  const { files } = await captureFiles(context, [createFakePdf([{}, { lines: ['Page 2'] }])]);
  const page = { file: files[0], pageIndex: 1 };
  return { ...context.services, getUri: () => getPageImageUri(context, page, 'thumbnail') };
}

test('renders a page once for simultaneous requests', async () => {
  const { pdfRenderer, getUri } = await createPdfPage();
  const renderPage = jest.spyOn(pdfRenderer, 'renderPage');
  await Promise.all([getUri(), getUri()]);
  expect(renderPage).toHaveBeenCalledTimes(1);
});

test('renders a page again after the system has emptied the cache', async () => {
  const { fileSystem, getUri } = await createPdfPage();
  await getUri();
  await fileSystem.deletePath(getPageCacheRootUri(fileSystem));
  expect(readFakeImage(fileSystem, await getUri()).lines).toEqual(['Page 2']);
});

test('does not open a locked PDF again', async () => {
  const context = await createTestContext();
  const { files } = await captureFiles(context, [createFakePdf([{}], { isLocked: true })]);
  const rendering = getPageImageUri(context, { file: files[0], pageIndex: 0 }, 'thumbnail');
  await expect(rendering).rejects.toThrow('pageCount 0');
});

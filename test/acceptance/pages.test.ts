import { screen } from '@testing-library/react-native';

import { createWarrantyInput } from '../factories';
import { createFakeImage, readFakeImage } from '../fakes/fakeFiles';
import { getButton, getTitle, launchApp, performAccessibilityAction, pressButton } from './support';

describe('the pages of a saved document', () => {
  const PHOTO = createFakeImage({ width: 1000, height: 1500 });

  async function openPages(files) {
    const services = await launchApp({ documents: [{ ...createWarrantyInput(), files }] });
    await pressButton('Espresso machine');
    await pressButton('Edit');
    await pressButton('Edit pages');
    return services;
  }

  async function savePages() {
    await pressButton('Done');
    await pressButton('Save');
  }

  function listStoredImages({ fileSystem }) {
    const uris = fileSystem.listAllFiles(fileSystem.documentDirectoryUri);
    return uris.map((uri) => readFakeImage(fileSystem, uri));
  }

  test('a thumbnail opens its page on the full screen', async () => {
    await launchApp({ documents: [{ ...createWarrantyInput(), files: [PHOTO, PHOTO] }] });
    await pressButton('Espresso machine');

    await pressButton('Page 2 of 2');

    expect(getTitle()).toBe('Page 2 of 2');
  });

  test('a page can be added', async () => {
    const services = await openPages([PHOTO]);
    services.filePicker.queuePhotos([PHOTO]);

    await pressButton('Add pages');
    await pressButton('Choose photos');
    await savePages();

    expect(getButton('Page 2 of 2')).toBeVisible();
    expect(listStoredImages(services)).toHaveLength(2);
  });

  test('a page can be cropped', async () => {
    const services = await openPages([PHOTO]);

    await pressButton('Crop or rotate: Page 1');
    for (const corner of screen.getAllByRole('adjustable'))
      await performAccessibilityAction(corner, 'decrement');
    await pressButton('Done');
    await savePages();

    expect(listStoredImages(services)).toMatchObject([{ width: 960, height: 1440 }]);
  });

  test('a page can be rotated', async () => {
    const services = await openPages([PHOTO]);

    await pressButton('Crop or rotate: Page 1');
    await pressButton('Rotate');
    await pressButton('Done');
    await savePages();

    expect(listStoredImages(services)).toMatchObject([{ width: 1500, height: 1000 }]);
  });

  test('removing a page deletes its file', async () => {
    const services = await openPages([PHOTO, createFakeImage({ lines: ['second'] })]);

    await pressButton('Remove: Page 1');
    await pressButton('Remove');
    await savePages();

    expect(listStoredImages(services)).toMatchObject([{ lines: ['second'] }]);
  });

  test('a removal that is discarded keeps the page', async () => {
    const services = await openPages([PHOTO]);
    await pressButton('Remove: Page 1');
    await pressButton('Remove');
    await pressButton('Done');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getButton('Page 1 of 1')).toBeVisible();
    expect(listStoredImages(services)).toHaveLength(1);
  });
});

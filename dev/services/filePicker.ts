import type { FilePicker, PickedFile } from '../../src/services/capture';
import { writeCacheFile } from './fileSystem';

export async function copyIntoSandbox(file: File): Promise<PickedFile> {
  return { uri: await writeCacheFile(file.name, file), name: file.name };
}

/** `accept` is the attribute of `<input type="file">`. Cancelling resolves to an empty array. */
export async function pickFiles(accept: string, maxCount = Infinity): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1, hidden: true });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const files = Array.from(input.files ?? []).slice(0, maxCount);
  return Promise.all(files.map(copyIntoSandbox));
}

export const filePicker: FilePicker = {
  pickDocuments: () => pickFiles('application/pdf,image/*'),
  pickPhotos: (maxCount) => pickFiles('image/*', maxCount),
  pickArchive: async () => (await pickFiles('', 1))[0] ?? null,
};

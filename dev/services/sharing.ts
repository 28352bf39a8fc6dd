import type { Sharing } from '../../src/services/system';
import { readBlob } from './fileSystem';

export function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing: Sharing = {
  async shareFile(uri, mimeType) {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    downloadFile(new File([await readBlob(uri)], name, { type: mimeType }));
  },
  async saveFile(uri, mimeType) {
    await sharing.shareFile(uri, mimeType);
    return true;
  },
};

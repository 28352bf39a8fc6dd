import { pick, types } from '@react-native-documents/picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../services/capture';
import { importIntoCache } from './cacheFiles';
import { getFileName } from './fileSystem';
import { catchCancellation } from './pickerCancellation';

/** Cloud providers and mail apps label zip files inconsistently. */
const ANDROID_ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickFiles(options: {
  type: string[];
  allowMultiSelection: boolean;
}): Promise<PickedFile[]> {
  const files = await catchCancellation(pick({ ...options, mode: 'import' }));
  if (files === null) return [];
  return importIntoCache(files.map(({ uri, name }) => ({ uri, name: name ?? getFileName(uri) })));
}

export const filePicker: FilePicker = {
  pickDocuments: () => pickFiles({ type: [types.pdf, types.images], allowMultiSelection: true }),

  // The system's photo picker needs no permission, and the library returns copies in the cache.
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (result.canceled) return [];
    return result.assets.map(({ uri, fileName }) => ({ uri, name: fileName ?? getFileName(uri) }));
  },

  async pickArchive() {
    const type = Platform.OS === 'android' ? ANDROID_ARCHIVE_TYPES : [types.zip];
    const [archive] = await pickFiles({ type, allowMultiSelection: false });
    return archive ?? null;
  },
};

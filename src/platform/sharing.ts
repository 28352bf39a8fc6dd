import { saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Sharing } from '../services/system';
import { getFileName } from './fileSystem';
import { catchCancellation } from './pickerCancellation';

export const sharing: Sharing = {
  // iOS infers the type from the extension. Given a type, the library shares a.jpg as a.jpg.jpeg.
  shareFile: (uri, mimeType) => shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {}),

  async saveFile(uri, mimeType) {
    // Without `copy`, iOS moves the file.
    const results = await catchCancellation(
      saveDocuments({ sourceUris: [uri], mimeType, fileName: getFileName(uri), copy: true }),
    );
    if (results === null) return false;

    const [{ error }] = results;
    if (error) throw new Error(`Cannot save ${uri}: ${error}`);
    return true;
  },
};

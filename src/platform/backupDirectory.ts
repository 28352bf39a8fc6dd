import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { ExternalDirectory } from '../../modules/external-directory';
import type { BackupDirectory } from '../services/storage';
import { catchCancellation } from './pickerCancellation';

/** iCloud Drive lists a file that it has evicted from the device as `.<name>.icloud`. */
const ICLOUD_PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

export const backupDirectory: BackupDirectory = {
  async pickDirectory() {
    const directory = await catchCancellation(pickDirectory({ requestLongTermAccess: true }));
    if (directory === null) return null;
    if (directory.bookmarkStatus === 'error') {
      throw new Error(`Cannot persist access to ${directory.uri}: ${directory.bookmarkError}`);
    }

    const uri = Platform.OS === 'ios' ? directory.bookmark : directory.uri;
    return { uri, name: await ExternalDirectory.getDirectoryName(uri) };
  },

  async listFileNames(directoryUri) {
    const fileNames = await ExternalDirectory.listFileNames(directoryUri);
    return fileNames.map((fileName) => fileName.replace(ICLOUD_PLACEHOLDER_NAME, '$1'));
  },

  copyIntoDirectory: (sourceUri, directoryUri, fileName) =>
    ExternalDirectory.copyIntoDirectory(sourceUri, directoryUri, fileName),

  copyFromDirectory: (directoryUri, fileName, destinationUri) =>
    ExternalDirectory.copyFromDirectory(directoryUri, fileName, destinationUri),

  deleteFile: (directoryUri, fileName) => ExternalDirectory.deleteFile(directoryUri, fileName),
};

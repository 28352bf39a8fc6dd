import { nanoid } from 'nanoid';
import { Platform } from 'react-native';

import type { PickedFile } from '../services/capture';
import { fileSystem } from './fileSystem';

/** For an image that is analyzed and then compressed again: dense QR codes must survive it. */
export const INTERMEDIATE_JPEG_QUALITY = 0.92;

const FILE_NAME_PREFIX = 'temporary-';

/** The output directories of expo-camera, expo-image-picker and expo-print. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'Print'];

export function createCacheUri(extension = ''): string {
  return `${fileSystem.cacheDirectoryUri}/${FILE_NAME_PREFIX}${nanoid()}${extension}`;
}

/** Deletes the service outputs that a terminated process left behind. Call it only at launch. */
export async function deleteStaleCacheFiles(): Promise<void> {
  const names = await fileSystem.listDirectory(fileSystem.cacheDirectoryUri);
  await Promise.allSettled(
    names
      .filter((name) => name.startsWith(FILE_NAME_PREFIX) || LIBRARY_DIRECTORY_NAMES.includes(name))
      .map((name) => fileSystem.deletePath(`${fileSystem.cacheDirectoryUri}/${name}`)),
  );
}

/**
 * Android hands over the original, which is copied. iOS hands over a temporary copy, which is
 * moved. A name from another app never becomes a path, and an error leaves no file in the cache.
 */
export async function importIntoCache(sources: PickedFile[]): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  try {
    for (const source of sources) {
      const uri = createCacheUri();
      files.push({ uri, name: source.name });
      if (Platform.OS === 'ios') await fileSystem.moveFile(source.uri, uri);
      else await fileSystem.copyFile(source.uri, uri);
    }
    return files;
  } catch (error) {
    await Promise.all(files.map((file) => fileSystem.deletePath(file.uri)));
    throw error;
  }
}

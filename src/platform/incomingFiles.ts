import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { IncomingFiles, PickedFile } from '../services/capture';
import { importIntoCache } from './cacheFiles';
import { getFileName } from './fileSystem';
import { isFileOrContentUri, isImportableUri } from './incomingUris';

interface Subscriber {
  onFiles: (files: PickedFile[]) => void;
  onError: (error: unknown) => void;
}

type ImportResult = { files: PickedFile[] } | { error: unknown };

/** On iOS the share sheet opens a file URL, and getSharedPayloads throws without an extension. */
function takeSharedUris(): string[] {
  if (Platform.OS !== 'android') return [];

  const payloads = getSharedPayloads();
  if (payloads.length > 0) clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
    .map((payload) => payload.value);
}

/** "Open with" delivers the file as `url`. Android's Share delivers a link in the app's scheme. */
async function importFiles(url: string | null | undefined): Promise<PickedFile[]> {
  const uris = [url ?? '', ...takeSharedUris()].filter(isFileOrContentUri);
  const refusedUri = uris.find((uri) => !isImportableUri(uri));
  if (refusedUri) throw new Error(`Incoming URI is not a file of another app: ${refusedUri}`);
  return importIntoCache(uris.map((uri) => ({ uri, name: getFileName(uri) })));
}

export function createIncomingFiles(): IncomingFiles {
  // An import can finish between two subscriptions, so its result waits for the next one.
  const pendingResults: ImportResult[] = [];
  let subscriber: Subscriber | null = null;
  let hasReadLaunchUrl = false;

  function deliverResults(): void {
    if (subscriber === null) return;

    const { onFiles, onError } = subscriber;
    for (const result of pendingResults.splice(0)) {
      if ('files' in result) onFiles(result.files);
      else onError(result.error);
    }
  }

  async function queueResult(pendingImport: Promise<PickedFile[]>): Promise<void> {
    try {
      const files = await pendingImport;
      if (files.length > 0) pendingResults.push({ files });
    } catch (error) {
      pendingResults.push({ error });
    }
    deliverResults();
  }

  return {
    subscribe(onFiles, onError) {
      subscriber = { onFiles, onError };
      const subscription = Linking.addEventListener('url', ({ url }) => {
        void queueResult(importFiles(url));
      });
      if (!hasReadLaunchUrl) {
        hasReadLaunchUrl = true;
        void queueResult(Linking.getInitialURL().then(importFiles));
      }
      deliverResults();

      return () => {
        subscription.remove();
        subscriber = null;
      };
    },
  };
}

import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { deleteTemporaryFiles } from '../../actions/files/staging';
import { useActionContext } from '../../hooks/appState';
import type { CameraHandle } from '../../services/capture';

interface ScannedPages {
  pageUris: string[];
  /** The page that the next picture replaces. */
  retakeUri: string | null;
  takePage: () => Promise<void>;
  startRetake: (uri: string) => void;
  removePage: (uri: string) => Promise<void>;
  /** Takes the page in view when there is none yet. The caller owns the returned files. */
  finishPages: () => Promise<string[]>;
}

export function useScannedPages(
  cameraRef: RefObject<CameraHandle | null>,
  maxPageCount: number,
): ScannedPages {
  const context = useActionContext();
  // Done waits on this for a picture that is still being taken.
  const [shutterMutex] = useState(() => new Mutex());
  const [pageUris, setPageUris] = useState<string[]>([]);
  const [retakeUri, setRetakeUri] = useState<string | null>(null);
  const ownedUrisRef = useRef<string[]>([]);

  useEffect(() => () => void deleteTemporaryFiles(context, ownedUrisRef.current), [context]);

  async function replacePages(uris: string[]): Promise<void> {
    const obsoleteUris = ownedUrisRef.current.filter((uri) => !uris.includes(uri));
    ownedUrisRef.current = uris;
    setPageUris(uris);
    setRetakeUri(null);
    await deleteTemporaryFiles(context, obsoleteUris);
  }

  async function takePicture(): Promise<void> {
    if (!cameraRef.current) return;
    const { uri } = await cameraRef.current.takePicture();
    const uris = ownedUrisRef.current;
    await replacePages(
      retakeUri === null
        ? [...uris, uri]
        : uris.map((other) => (other === retakeUri ? uri : other)),
    );
  }

  return {
    pageUris,
    retakeUri,
    async takePage() {
      const isFull = retakeUri === null && pageUris.length >= maxPageCount;
      if (!isFull && !shutterMutex.isLocked()) await shutterMutex.runExclusive(takePicture);
    },
    startRetake: setRetakeUri,
    removePage: (uri) => replacePages(ownedUrisRef.current.filter((other) => other !== uri)),
    finishPages: () =>
      shutterMutex.runExclusive(async () => {
        if (ownedUrisRef.current.length === 0) await takePicture();
        const uris = ownedUrisRef.current;
        ownedUrisRef.current = [];
        return uris;
      }),
  };
}

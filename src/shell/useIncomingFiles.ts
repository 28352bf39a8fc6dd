import { useEffect, useEffectEvent } from 'react';

import { detectFileFormat } from '../actions/files/detectFileFormat';
import { useOverlays } from '../components/overlays/OverlayHost';
import { useToast } from '../components/overlays/Toast';
import { useErrorReporting } from '../components/overlays/useErrorReporting';
import { useLocale } from '../i18n/useLocale';
import { useArchiveImport } from '../screens/backup/useArchiveImport';
import { NEW_DOCUMENT, useCapture } from '../screens/capture/useCapture';
import type { PickedFile } from '../services/capture';
import { useServices } from '../services/Services';

/** Opens files from other apps on top of the current screen, so that an open draft stays. */
export function useIncomingFiles(
  waitUntilUnlocked: () => Promise<void>,
  waitUntilOnboarded: () => Promise<void>,
): void {
  const { t } = useLocale();
  const { incomingFiles, fileSystem } = useServices();
  const { analyzeFiles } = useCapture();
  const { importFile } = useArchiveImport();
  const { dismissOverlays } = useOverlays();
  const showToast = useToast();
  const runReportingErrors = useErrorReporting();

  async function openFiles(files: PickedFile[]): Promise<void> {
    const [firstFile] = files;
    if (!firstFile) return;
    await waitUntilUnlocked();
    dismissOverlays();
    // A backup does not wait for onboarding, which it replaces.
    if ((await detectFileFormat(fileSystem, firstFile.uri)) === 'zip') return importFile(firstFile);
    await waitUntilOnboarded();
    await analyzeFiles(files, NEW_DOCUMENT);
  }

  const handleFiles = useEffectEvent((files: PickedFile[]) =>
    runReportingErrors(() => openFiles(files)),
  );
  const handleError = useEffectEvent(() => showToast({ message: t('shell.incomingFileFailed') }));
  useEffect(
    () =>
      incomingFiles.subscribe(
        (files) => handleFiles(files),
        () => handleError(),
      ),
    [incomingFiles],
  );
}

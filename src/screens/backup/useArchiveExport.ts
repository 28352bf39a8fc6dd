import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {
  discardExport,
  exportArchive,
  type ExportedArchive,
} from '../../actions/backup/exportArchive';
import { joinParts } from '../../components/lists/describeDocument';
import { useToast } from '../../components/overlays/Toast';
import { useDialogs } from '../../components/overlays/useDialogs';
import { toTimestamp } from '../../domain/dates';
import { useActionContext, useSettings, useUpdateSettings } from '../../hooks/appState';
import { formatFileSize } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import { useArchiveTask } from './useArchiveTask';

const ZIP_MIME_TYPE = 'application/zip';

/** Returns the function that exports an archive and lets the user save or share it. */
export function useArchiveExport(): () => Promise<void> {
  const { t } = useLocale();
  const context = useActionContext();
  const { askQuestion } = useDialogs();
  const runTask = useArchiveTask();
  const showToast = useToast();
  const { backupMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const { sharing, clock } = context.services;

  function askDestination({
    documentCount,
    bytes,
    missingFileCount,
  }: ExportedArchive): Promise<'save' | 'share' | undefined> {
    const contents = joinParts(
      t('common.documents', { count: documentCount }),
      formatFileSize(t, bytes),
    );
    const isComplete = missingFileCount === 0;
    return askQuestion({
      icon: isComplete ? CircleCheck : TriangleAlert,
      tone: isComplete ? 'success' : 'warning',
      title: t('backup.export.ready'),
      message: isComplete
        ? contents
        : `${contents}\n${t('backup.export.missingFiles', { count: missingFileCount })}`,
      answers: [
        { value: 'save', label: t('backup.export.save') },
        { value: 'share', label: t('backup.export.share'), variant: 'secondary' },
      ],
    });
  }

  return async () => {
    const archive = (await runTask('export', (options) => exportArchive(context, options)))?.result;
    if (!archive) return;

    const destination = await askDestination(archive);
    if (destination === 'share') {
      // The receiving app can still be reading the file, so it stays until the next launch.
      await sharing.shareFile(archive.uri, ZIP_MIME_TYPE);
    } else {
      const isSaved =
        destination === 'save' && (await sharing.saveFile(archive.uri, ZIP_MIME_TYPE));
      await discardExport(context, archive);
      if (!isSaved) return;
      showToast({ message: t('backup.export.saved') });
    }
    // An export, which may never have been sent, must not postpone an automatic backup.
    if (backupMode === 'manual')
      await updateSettings({ lastBackupAt: toTimestamp(clock.getNow()) });
  };
}

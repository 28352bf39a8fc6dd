import FolderOpen from 'lucide-react-native/icons/folder-open';

import { importArchive, type ImportMode } from '../../actions/backup/importArchive';
import { inspectArchive } from '../../actions/backup/inspectArchive';
import { refreshDocuments } from '../../actions/documents/refreshDocuments';
import { deleteTemporaryFiles } from '../../actions/files/staging';
import { loadSettings } from '../../actions/loadSettings';
import { useOverlays } from '../../components/overlays/OverlayHost';
import { useToast } from '../../components/overlays/Toast';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useActionContext } from '../../hooks/appState';
import { usePermission } from '../../hooks/usePermission';
import { getLocale } from '../../i18n/locale';
import type { PickedFile } from '../../services/capture';
import { ImportSheet } from './ImportSheet';
import { useArchiveTask } from './useArchiveTask';
import { useBackupDirectory } from './useBackupDirectory';

interface ArchiveImport {
  pickAndImport: () => Promise<void>;
  /** Deletes `file` afterwards. */
  importFile: (file: PickedFile) => Promise<void>;
}

export function useArchiveImport(): ArchiveImport {
  const context = useActionContext();
  const { openOverlay } = useOverlays();
  const { askQuestion } = useDialogs();
  const { requestPermission } = usePermission('notificationScheduler');
  const chooseDirectory = useBackupDirectory();
  const runTask = useArchiveTask();
  const showToast = useToast();

  /** Asks for what an archive cannot carry to another phone. */
  async function requestDeviceAccess(): Promise<void> {
    const settings = await loadSettings(context);
    if (settings.notificationsOn) await requestPermission();
    await refreshDocuments(context);
    if (settings.backupMode === 'manual' || settings.backupDirectoryUri !== null) return;

    const { t } = getLocale(settings);
    const isAccepted = await askQuestion({
      icon: FolderOpen,
      tone: 'link',
      title: t('backup.directoryQuestion'),
      message: t('backup.directoryHint'),
      answers: [{ value: true, label: t('backup.chooseDirectory') }],
      dismissLabel: t('common.notNow'),
    });
    if (isAccepted) await chooseDirectory();
  }

  async function reviewAndImport(archiveUri: string): Promise<void> {
    const archive = (
      await runTask('inspect', (options) => inspectArchive(context, archiveUri, options))
    )?.result;
    if (!archive) return;
    const mode = await openOverlay<ImportMode>((close) => (
      <ImportSheet summary={archive.summary} close={close} />
    ));
    if (
      !mode ||
      !(await runTask('import', (options) => importArchive(context, archive, mode, options)))
    )
      return;

    if (mode === 'replace') await requestDeviceAccess();
    // The archive can have changed the language.
    showToast({ message: getLocale(await loadSettings(context)).t('backup.import.finished') });
  }

  function importFile({ uri }: PickedFile): Promise<void> {
    return reviewAndImport(uri).finally(() => deleteTemporaryFiles(context, [uri]));
  }

  async function pickAndImport(): Promise<void> {
    const file = await context.services.filePicker.pickArchive();
    if (file) await importFile(file);
  }

  return { pickAndImport, importFile };
}

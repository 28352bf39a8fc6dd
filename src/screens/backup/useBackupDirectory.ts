import { chooseBackupDirectory } from '../../actions/backup/chooseBackupDirectory';
import { useToast } from '../../components/overlays/Toast';
import { useActionContext } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';

/** Returns the function that asks for a directory, and resolves to true when one was stored. */
export function useBackupDirectory(): () => Promise<boolean> {
  const { t } = useLocale();
  const context = useActionContext();
  const showToast = useToast();
  return () =>
    chooseBackupDirectory(context).catch(() => {
      showToast({ message: t('backup.directoryNotWritable') });
      return false;
    });
}

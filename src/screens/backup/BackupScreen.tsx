import Folder from 'lucide-react-native/icons/folder';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import { backUpNow, runAutomaticBackup } from '../../actions/backup/runAutomaticBackup';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Footnote, Section } from '../../components/layout/Section';
import { useToast } from '../../components/overlays/Toast';
import { Row } from '../../components/Row';
import { BACKUP_MODES, type BackupMode } from '../../domain/settings';
import { useActionContext, useSettings, useUpdateSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { BackupStatusRow } from './BackupStatusRow';
import { useArchiveExport } from './useArchiveExport';
import { useBackupDirectory } from './useBackupDirectory';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const context = useActionContext();
  const { backupMode, backupDirectoryName, hasBackupFailed } = useSettings();
  const updateSettings = useUpdateSettings();
  const chooseDirectory = useBackupDirectory();
  const exportAndSend = useArchiveExport();
  const showToast = useToast();
  const [isBackingUp, setIsBackingUp] = useState(false);

  async function selectMode(mode: BackupMode): Promise<void> {
    if (mode === 'manual') return updateSettings({ backupMode: mode, hasBackupFailed: false });
    if (backupDirectoryName === null && !(await chooseDirectory())) return;
    await updateSettings({ backupMode: mode });
    await (backupMode === 'manual' ? runBackup() : runAutomaticBackup(context));
  }

  async function runBackup(): Promise<void> {
    setIsBackingUp(true);
    try {
      await backUpNow(context);
      showToast({ message: t('backup.export.saved') });
    } catch {
      showToast({ message: t('backup.failedTitle') });
    } finally {
      setIsBackingUp(false);
    }
  }

  async function changeDirectory(): Promise<void> {
    if (await chooseDirectory()) await runBackup();
  }

  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <ScrollContent>
        <RowGroup>
          <BackupStatusRow />
        </RowGroup>
        {hasBackupFailed && <Footnote>{t('backup.failedMessage')}</Footnote>}
        <Section title={t('backup.strategy')}>
          <RowGroup>
            {BACKUP_MODES.map((mode) => (
              <ChoiceRow
                key={mode}
                title={t(`backup.mode.${mode}`)}
                isChecked={mode === backupMode}
                onPress={() => selectMode(mode)}
              />
            ))}
          </RowGroup>
          <Footnote>{t('backup.strategyHint')}</Footnote>
        </Section>
        {backupMode !== 'manual' && (
          <Section title={t('backup.directory')}>
            <RowGroup>
              <Row
                icon={Folder}
                title={backupDirectoryName ?? t('backup.chooseDirectory')}
                onPress={changeDirectory}
              />
            </RowGroup>
            <Footnote>{t('backup.directoryHint')}</Footnote>
          </Section>
        )}
      </ScrollContent>
      <Footer>
        {backupMode === 'manual' ? (
          <Button icon={Upload} label={t('backup.export.now')} onPress={exportAndSend} />
        ) : (
          <Button
            icon={Upload}
            label={t('backup.backUpNow')}
            isBusy={isBackingUp}
            onPress={runBackup}
          />
        )}
      </Footer>
    </Screen>
  );
}

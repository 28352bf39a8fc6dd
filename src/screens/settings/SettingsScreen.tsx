import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { shareAllDeadlines } from '../../actions/sharing/calendar';
import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useToast } from '../../components/overlays/Toast';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useActionContext, useSettings, useUpdateSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/Services';
import { SPACING } from '../../theme/metrics';
import { BackupStatusRow } from '../backup/BackupStatusRow';
import { useArchiveExport } from '../backup/useArchiveExport';
import { useArchiveImport } from '../backup/useArchiveImport';
import { CountryRow, LanguageRow, ThemeRow } from './GeneralRows';
import { NotificationSection } from './NotificationSection';

function AppLockRow(): ReactNode {
  const { t } = useLocale();
  const { authenticator } = useServices();
  const { appLockOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();

  async function switchLock(isOn: boolean): Promise<void> {
    const result = await authenticator.authenticateUser(t('settings.appLockPrompt'));
    if (result === 'unavailable' && isOn) showToast({ message: t('settings.appLockUnavailable') });
    else if (result !== 'failure') await updateSettings({ appLockOn: isOn });
  }

  return (
    <SwitchRow
      icon={Lock}
      title={t('settings.appLock')}
      subtitle={t('settings.appLockHint')}
      isOn={appLockOn}
      onChange={switchLock}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const context = useActionContext();
  const showToast = useToast();
  const exportAndSend = useArchiveExport();
  const { pickAndImport } = useArchiveImport();

  async function shareCalendar(): Promise<void> {
    const hasShared = await shareAllDeadlines(context, t('common.appName'));
    if (!hasShared) showToast({ message: t('upcoming.emptyTitle') });
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollContent paddingBottom={SPACING.xxl}>
        <Section title={t('settings.general')}>
          <RowGroup>
            <LanguageRow />
            <ThemeRow />
            <CountryRow />
          </RowGroup>
        </Section>
        <NotificationSection />
        <Section title={t('backup.title')}>
          <RowGroup>
            <BackupStatusRow onPress={() => navigation.navigate('Backup')} />
            <Row icon={Upload} title={t('backup.export.action')} onPress={exportAndSend} />
            <Row icon={Download} title={t('backup.import.action')} onPress={pickAndImport} />
            <Row
              icon={CalendarPlus}
              title={t('calendar.shareAll')}
              subtitle={t('calendar.shareAllHint')}
              onPress={shareCalendar}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.privacy')}>
          <RowGroup>
            <AppLockRow />
          </RowGroup>
        </Section>
        <RowGroup>
          <Row icon={Info} title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

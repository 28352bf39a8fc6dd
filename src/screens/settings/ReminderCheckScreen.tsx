import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { sendTestReminder } from '../../actions/notifications/sendTestReminder';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';
import { useToast } from '../../components/overlays/Toast';
import { Row } from '../../components/Row';
import { useActionContext, useSettings } from '../../hooks/appState';
import { useNextReminder } from '../../hooks/documentQueries';
import { useLocalTime } from '../../hooks/useLocalTime';
import { usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n/useLocale';
import { RemindersBanner } from './RemindersBanner';
import { useEnableReminders } from './useEnableReminders';

export function ReminderCheckScreen(): ReactNode {
  const { t } = useLocale();
  const context = useActionContext();
  const showToast = useToast();
  const { formatTimestamp } = useLocalTime();
  const { notificationsOn } = useSettings();
  const enableReminders = useEnableReminders();
  const isGranted = usePermission('notificationScheduler').status === 'granted';
  const nextReminder = useNextReminder();
  const { openUnusedAppSettings } = context.services.systemSettings;

  async function sendTest(): Promise<void> {
    await sendTestReminder(context);
    showToast({ message: t('settings.check.testSent') });
  }

  return (
    <Screen>
      <StackHeader title={t('settings.check.title')} />
      <ScrollContent>
        <RemindersBanner />
        <RowGroup inset="tile">
          <Row
            icon={isGranted ? CircleCheck : BellOff}
            tone={isGranted ? 'success' : 'warning'}
            title={t('settings.check.permission')}
            subtitle={t(isGranted ? 'settings.check.granted' : 'settings.check.denied')}
          />
          <Row
            icon={CalendarClock}
            tone="link"
            title={t('settings.check.next')}
            subtitle={
              nextReminder
                ? `${nextReminder.title} · ${formatTimestamp(nextReminder.fireAt)}`
                : t('settings.check.none')
            }
          />
        </RowGroup>
        <Footnote>{t('settings.check.hint')}</Footnote>
        {openUnusedAppSettings && (
          <Banner
            icon={Moon}
            tone="link"
            title={t('settings.unusedApp.title')}
            message={t('settings.unusedApp.message')}
            actions={[{ label: t('settings.unusedApp.action'), onPress: openUnusedAppSettings }]}
          />
        )}
      </ScrollContent>
      <Footer>
        {isGranted && notificationsOn ? (
          <Button icon={BellRing} label={t('settings.check.sendTest')} onPress={sendTest} />
        ) : (
          <Button icon={BellRing} label={t('settings.check.turnOn')} onPress={enableReminders} />
        )}
      </Footer>
    </Screen>
  );
}

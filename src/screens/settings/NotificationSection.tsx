import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/layout/Section';
import { useDialogs } from '../../components/overlays/useDialogs';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { RemindersBanner } from './RemindersBanner';
import { useEnableReminders } from './useEnableReminders';

export function NotificationSection(): ReactNode {
  const { t, formatTime } = useLocale();
  const navigation = useNavigation();
  const { pickDateTime } = useDialogs();
  const { notificationsOn, notifyTime, followUpsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const enableReminders = useEnableReminders();

  async function chooseTime(): Promise<void> {
    const time = await pickDateTime({
      title: t('settings.timeOfDay'),
      mode: 'time',
      value: notifyTime,
    });
    if (time) await updateSettings({ notifyTime: time });
  }

  return (
    <Section title={t('settings.notifications')}>
      {notificationsOn && <RemindersBanner />}
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.reminders')}
          isOn={notificationsOn}
          onChange={(isOn) =>
            isOn ? enableReminders() : updateSettings({ notificationsOn: false })
          }
        />
        <Row
          icon={Clock}
          title={t('settings.timeOfDay')}
          value={formatTime(notifyTime)}
          onPress={chooseTime}
        />
        <Row
          icon={CalendarClock}
          title={t('settings.defaultReminders')}
          onPress={() => navigation.navigate('DefaultReminders')}
        />
        <SwitchRow
          icon={Repeat}
          title={t('settings.followUps')}
          subtitle={t('settings.followUpsHint')}
          isOn={followUpsOn}
          onChange={(isOn) => updateSettings({ followUpsOn: isOn })}
        />
        <Row
          icon={BellRing}
          title={t('settings.check.title')}
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      </RowGroup>
    </Section>
  );
}

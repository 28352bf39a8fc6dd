import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/layout/Section';
import { Row } from '../../components/Row';
import type { Reminder } from '../../domain/reminders/reminder';
import { useLocalTime } from '../../hooks/useLocalTime';
import { formatOffset } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import { RemindersBanner } from '../settings/RemindersBanner';

export function ReminderList({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { t } = useLocale();
  const { formatTimestamp } = useLocalTime();
  return (
    <Section title={t('settings.reminders')}>
      <RemindersBanner />
      <RowGroup>
        {reminders.length === 0 && <Row icon={BellOff} title={t('detail.noReminders')} />}
        {reminders.map(({ id, state, offsetDays, fireAt }) => (
          <Row
            key={id}
            icon={state === 'scheduled' ? Bell : Check}
            title={formatOffset(t, offsetDays)}
            value={formatTimestamp(fireAt)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

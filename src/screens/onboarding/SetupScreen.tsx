import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Footnote, Section } from '../../components/layout/Section';
import { Message } from '../../components/Message';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings, useUpdateSettings } from '../../hooks/appState';
import { usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n/useLocale';
import { CountryRow, LanguageRow } from '../settings/GeneralRows';

export function SetupScreen(): ReactNode {
  const { t } = useLocale();
  const { notificationsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const { requestPermission } = usePermission('notificationScheduler');

  async function finishOnboarding(): Promise<void> {
    if (notificationsOn) await requestPermission();
    await updateSettings({ onboarded: true });
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <Message
          icon={BellRing}
          tone="link"
          title={t('onboarding.setupTitle')}
          message={t('onboarding.setupMessage')}
        />
        <Section title={t('settings.general')}>
          <RowGroup>
            <LanguageRow />
            <CountryRow />
          </RowGroup>
          <Footnote>{t('settings.countryHint')}</Footnote>
        </Section>
        <Section title={t('settings.notifications')}>
          <RowGroup>
            <SwitchRow
              icon={Bell}
              title={t('settings.reminders')}
              isOn={notificationsOn}
              onChange={(isOn) => updateSettings({ notificationsOn: isOn })}
            />
          </RowGroup>
          <Footnote>
            {t(notificationsOn ? 'onboarding.permissionHint' : 'upcoming.remindersOff.message')}
          </Footnote>
        </Section>
      </ScrollContent>
      <Footer>
        <Button label={t('common.continue')} onPress={finishOnboarding} />
      </Footer>
    </Screen>
  );
}

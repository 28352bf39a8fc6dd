import { isEqual } from 'es-toolkit/predicate/isEqual';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { useDialogs } from '../../components/overlays/useDialogs';
import { SwitchRow } from '../../components/SwitchRow';
import { HEALTH_INSURANCE_OFFSETS } from '../../domain/contractPeriods';
import { getYear } from '../../domain/dates';
import { useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { useField } from './fields/useField';

export function HealthInsuranceRow(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { askQuestion } = useDialogs();
  const isEnabled = useField('isHealthInsuranceCH');
  const startDate = useField('startDate');
  const offsets = useField('reminderOffsets');

  async function enableAfterConfirmation(): Promise<void> {
    const isConfirmed = await askQuestion({
      icon: HeartPulse,
      tone: 'contract',
      title: t('review.health.title'),
      message: t('review.health.message'),
      answers: [{ value: true, label: t('review.health.confirm') }],
    });
    if (!isConfirmed) return;
    isEnabled.setValue(true);
    offsets.setValue(HEALTH_INSURANCE_OFFSETS);
    startDate.setValue(startDate.value ?? `${getYear(today)}-01-01`);
  }

  function disableAid(): void {
    isEnabled.setValue(false);
    if (isEqual(offsets.value, HEALTH_INSURANCE_OFFSETS)) offsets.setValue(null);
  }

  return (
    <SwitchRow
      title={t('fields.isHealthInsuranceCH')}
      isOn={isEnabled.value}
      onChange={(isOn) => (isOn ? enableAfterConfirmation() : disableAid())}
    />
  );
}

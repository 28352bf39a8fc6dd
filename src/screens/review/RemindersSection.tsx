import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { OffsetChips } from '../../components/fields/OffsetChips';
import { Section } from '../../components/layout/Section';
import { resolveReminders } from '../../domain/formDates';
import { useSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/Services';
import { SPACING } from '../../theme/metrics';
import { useField, useFormValue } from './fields/useField';

export function RemindersSection(): ReactNode {
  const { t } = useLocale();
  const { clock } = useServices();
  const settings = useSettings();
  const offsetsField = useField('reminderOffsets');
  const keepsOffsetsField = useField('keepsOffsets');
  const { type, hasNothingToRemind, offsets, notice } = useFormValue((values) => ({
    type: values.type,
    hasNothingToRemind:
      (values.type === 'bill' && values.isPaid) || (values.type === 'other' && !values.expiryDate),
    ...resolveReminders(values, settings, clock.getNow()),
  }));
  if (type === null || hasNothingToRemind) return null;

  function changeOffsets(newOffsets: number[]): void {
    offsetsField.setValue(newOffsets);
    keepsOffsetsField.setValue(true);
  }

  return (
    <Section title={t('review.remindBefore')}>
      <Card style={styles.card}>
        <OffsetChips type={type} offsets={offsets} onChange={changeOffsets} />
      </Card>
      {notice && (
        <Banner icon={BellRing} title={t('review.offsetsPast')} message={t(`review.${notice}`)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });

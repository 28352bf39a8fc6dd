import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getLastDay, getLastNoticeDate, hasNoticeDeadline } from '../../domain/contractPeriods';
import { previewContract } from '../../domain/formDates';
import { useToday } from '../../hooks/appState';
import { formatContractDates } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { useFormValue } from './fields/useField';

function DateLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={useStyles().line}>
      <Text variant="bodyMedium" color="contract">
        {label}
      </Text>
      <Text variant="bodyStrong" color="contract">
        {value}
      </Text>
    </View>
  );
}

/** The dates that follow from the terms. Renders nothing while a term is missing. */
export function ContractDates(): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { t, formatDate, formatNearDate } = locale;
  const today = useToday();
  const contract = useFormValue((values) => previewContract(values, today));
  if (!contract) return null;

  const { nextEnd, deadline } = formatContractDates(locale, contract);
  const hasDeadline = hasNoticeDeadline(contract);
  const noticeDate = formatNearDate(getLastNoticeDate(contract.cancelDeadline), 'long', today);
  const notes = [
    hasDeadline &&
      t(contract.cancelDeadline > today ? 'review.noticeBy' : 'review.noticePassed', {
        date: noticeDate,
      }),
    contract.isHealthInsuranceCH
      ? t('review.health.label')
      : t('review.lastDay', { date: formatDate(getLastDay(contract), 'long') }),
  ].filter((note) => note !== false);

  return (
    <View aria-live="polite" style={styles.card}>
      <DateLine label={t('fields.nextEnd')} value={nextEnd} />
      {hasDeadline && <DateLine label={t('fields.cancelDeadline')} value={deadline} />}
      <View>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="contract">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: tints.contract,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { joinParts } from '../../../components/lists/describeDocument';
import { listPrintedOptions, listTermOptions, type DateOption } from '../../../domain/dateOptions';
import { useToday } from '../../../hooks/appState';
import { useLocale } from '../../../i18n/useLocale';
import { SPACING } from '../../../theme/metrics';
import { useReview } from '../ReviewContext';
import { useField, useFormValue, useIsActiveField } from './useField';

export type DateFieldName =
  | 'docDate'
  | 'dueDate'
  | 'recurrenceEndDate'
  | 'purchaseDate'
  | 'overriddenEndDate'
  | 'startDate'
  | 'printedLastDay'
  | 'expiryDate';

/** These dates can precede the document date. All others follow it. */
const START_FIELDS: DateFieldName[] = ['docDate', 'purchaseDate', 'startDate'];

/** These are rarely needed, so they show chips only once the user has opened them. */
const SECONDARY_FIELDS: DateFieldName[] = [
  'recurrenceEndDate',
  'overriddenEndDate',
  'printedLastDay',
];

function useDateOptions(name: DateFieldName): DateOption[] {
  const today = useToday();
  const { printedDates, mode } = useReview();
  const [value, docDate] = useFormValue((values) => [values[name], values.docDate] as const);
  const isActive = useIsActiveField(name);

  const termOptions =
    name === 'dueDate' && mode === 'create' ? listTermOptions(docDate ?? today) : [];
  const offersPrintedDates = isActive || (value === null && !SECONDARY_FIELDS.includes(name));
  if (!offersPrintedDates) return termOptions;

  const excludedDates = termOptions.map(({ date }) => date);
  const printedOptions = listPrintedOptions(
    printedDates,
    excludedDates,
    START_FIELDS.includes(name) ? null : docDate,
  );
  return printedOptions.every(({ date }) => date === value)
    ? termOptions
    : [...termOptions, ...printedOptions];
}

export function DateChips({ name }: { name: DateFieldName }): ReactNode {
  const { t, formatNearDate } = useLocale();
  const today = useToday();
  const { value, setValue, activateField } = useField(name);
  const options = useDateOptions(name);
  if (options.length === 0) return null;
  return (
    <View style={styles.container}>
      <ChipGroup>
        {options.map(({ date, termDays }) => (
          <Chip
            key={date}
            label={joinParts(
              termDays === null ? null : t('common.days', { count: termDays }),
              formatNearDate(date, 'short', today),
            )}
            isSelected={date === value}
            onPress={() => {
              activateField();
              setValue(date);
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

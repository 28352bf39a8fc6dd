import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../../components/fields/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { IsoDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/appState';
import { useLocale } from '../../../i18n/useLocale';
import { SPACING } from '../../../theme/metrics';
import { DateChips, type DateFieldName } from './DateChips';
import { FieldAnchor } from './FieldAnchor';
import { useField, useIsActiveField } from './useField';

interface FormDateFieldProps {
  name: DateFieldName;
  /** `row` among other rows, `stacked` among text fields. */
  layout?: 'row' | 'stacked';
  isOptional?: boolean;
  /** Shown while the field is empty. Clearing the field returns to it. */
  computedDate?: IsoDate | null;
}

export function FormDateField({
  name,
  layout = 'stacked',
  isOptional = false,
  computedDate = null,
}: FormDateFieldProps): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { pickDateTime } = useDialogs();
  const { value, error, badge, setValue, activateField } = useField(name);
  const isActive = useIsActiveField(name);
  const label = t(`fields.${name}`);
  const date = value ?? computedDate;
  const placeholder = t(isOptional ? 'common.optional' : 'common.choose');
  const text = date
    ? formatDate(date, layout === 'row' ? 'short' : 'shortWithWeekday')
    : placeholder;
  const canClear = isOptional && value !== null;

  async function pickDate(): Promise<void> {
    activateField();
    const pickedDate = await pickDateTime({ title: label, mode: 'date', value: date ?? today });
    if (pickedDate && pickedDate !== date) setValue(pickedDate);
  }

  return (
    <FieldAnchor name={name}>
      <View style={styles.line}>
        <View style={styles.field}>
          {layout === 'row' ? (
            <Row
              title={label}
              value={text}
              error={error}
              badge={badge}
              accessory={canClear ? null : undefined}
              onPress={pickDate}
            />
          ) : (
            <Touchable
              accessibilityLabel={[label, badge?.label, text, error].filter(Boolean).join(', ')}
              feedback="highlight"
              onPress={pickDate}
            >
              <FieldFrame label={label} error={error} badge={badge} isFocused={isActive}>
                <Text
                  variant={date ? 'bodyMedium' : 'body'}
                  color={date ? 'text' : 'textSecondary'}
                >
                  {text}
                </Text>
              </FieldFrame>
            </Touchable>
          )}
        </View>
        {canClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              accessibilityLabel={t(computedDate ? 'review.resetDate' : 'review.clearDate', {
                label,
              })}
              onPress={() => setValue(null)}
            />
          </View>
        )}
      </View>
      <DateChips name={name} />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  clearButton: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});

import { xor } from 'es-toolkit/array/xor';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Section } from '../../components/layout/Section';
import { useOverlays, type CloseOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { Row } from '../../components/Row';
import { formatEndMonths } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import { useField } from './fields/useField';

const ALL_MONTHS = range(1, 13);

function EndMonthsSheet({
  initialMonths,
  close,
}: {
  initialMonths: number[];
  close: CloseOverlay<number[]>;
}): ReactNode {
  const { t, formatMonth } = useLocale();
  const [months, setMonths] = useState(initialMonths);
  return (
    <Sheet title={t('review.endMonths.title')} onDismiss={close}>
      <RowGroup>
        <ChoiceRow
          title={t('review.endMonths.monthly')}
          subtitle={t('review.endMonths.monthlyHint')}
          isChecked={months.length === 0}
          onPress={() => setMonths([])}
        />
        <ChoiceRow
          title={t('review.endMonths.anyMonth')}
          isChecked={months.length === ALL_MONTHS.length}
          onPress={() => setMonths(ALL_MONTHS)}
        />
      </RowGroup>
      <Section title={t('review.endMonths.chosenMonths')}>
        <ChipGroup>
          {ALL_MONTHS.map((month) => (
            <View key={month} style={styles.month}>
              <Chip
                role="checkbox"
                variant="surface"
                label={formatMonth(month, 'short')}
                accessibilityLabel={formatMonth(month, 'long')}
                isSelected={months.includes(month)}
                onPress={() => setMonths(xor(months, [month]))}
              />
            </View>
          ))}
        </ChipGroup>
      </Section>
      <Button
        label={t('common.done')}
        onPress={() => close(ALL_MONTHS.filter((month) => months.includes(month)))}
      />
    </Sheet>
  );
}

export function EndMonthsRow(): ReactNode {
  const locale = useLocale();
  const { openOverlay } = useOverlays();
  const { value, setValue } = useField('endMonths');

  async function chooseMonths(): Promise<void> {
    const months = await openOverlay<number[]>((close) => (
      <EndMonthsSheet initialMonths={value} close={close} />
    ));
    if (months) setValue(months);
  }

  return (
    <Row
      title={locale.t('fields.endMonths')}
      value={formatEndMonths(locale, value)}
      onPress={chooseMonths}
    />
  );
}

const styles = StyleSheet.create({ month: { flexGrow: 1, minWidth: '22%' } });

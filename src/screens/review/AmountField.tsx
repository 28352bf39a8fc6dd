import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { useDialogs } from '../../components/overlays/useDialogs';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  CURRENCIES,
  findNamedCurrency,
  parseAmount,
  toDecimalString,
  type Currency,
} from '../../domain/money';
import { useLocale } from '../../i18n/useLocale';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { TEXT_PRESETS } from '../../theme/typography';
import { FormTextField } from './fields/FormTextField';
import { useField } from './fields/useField';

/** Text that names a currency stays as it is, so that validation can compare the two. */
function formatAmountText(text: string): string {
  const result = parseAmount(text);
  return 'amount' in result && findNamedCurrency(text) === null
    ? toDecimalString(result.amount)
    : text;
}

function CurrencyButton(): ReactNode {
  const { t } = useLocale();
  const { chooseOption } = useDialogs();
  const { trigger } = useFormContext();
  const { value, setValue } = useField('currency');
  const getName = (currency: Currency): string =>
    currency === 'other' ? t('review.otherCurrency') : currency;

  async function chooseCurrency(): Promise<void> {
    const options = CURRENCIES.map((currency) => ({ value: currency, title: getName(currency) }));
    const choice = await chooseOption({
      title: t('fields.currency'),
      options,
      selectedValue: value,
    });
    if (!choice) return;
    setValue(choice);
    await trigger('amount');
  }

  return (
    <Touchable
      accessibilityLabel={`${t('fields.currency')}, ${getName(value)}`}
      onPress={chooseCurrency}
      style={styles.button}
    >
      <Text variant="bodyMedium">{getName(value)}</Text>
      <Icon icon={ChevronDown} color="textSecondary" size={14} />
    </Touchable>
  );
}

export function AmountField(): ReactNode {
  return (
    <FormTextField
      name="amount"
      placeholder="0.00"
      inputMode="decimal"
      prefix={<CurrencyButton />}
      formatText={formatAmountText}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: (TEXT_PRESETS.body.lineHeight - MIN_TOUCH_SIZE) / 2,
  },
});

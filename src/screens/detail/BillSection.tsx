import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Section } from '../../components/layout/Section';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCopy } from '../../components/useCopy';
import type { BillSeries } from '../../domain/billSeries';
import type { Bill } from '../../domain/document';
import { formatIban, formatReference } from '../../domain/paymentCodes';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { usePaymentCodeStyle } from '../../theme/windowSize';

/** Copies `value`. `text` is its form in groups, for an IBAN or reference. */
function CopyableField({
  label,
  value,
  text = value,
}: {
  label: string;
  value: string;
  text?: string;
}): ReactNode {
  const { t } = useLocale();
  const codeStyle = usePaymentCodeStyle();
  const { copyIcon, copyText } = useCopy(value);
  return (
    <Touchable
      accessibilityLabel={`${label}, ${text}`}
      accessibilityHint={t('common.copy')}
      feedback="highlight"
      onPress={copyText}
      style={styles.line}
    >
      <View style={styles.field}>
        <FieldFrame label={label}>
          <Text variant="bodyMedium" style={text !== value && codeStyle}>
            {text}
          </Text>
        </FieldFrame>
      </View>
      {copyIcon}
    </Touchable>
  );
}

export function BillSection({
  bill,
  series,
}: {
  bill: Bill;
  series: BillSeries | null;
}): ReactNode {
  const { t, formatDate } = useLocale();
  const { creditorName, iban, reference, referenceType, isPaidAutomatically } = bill.details;
  if (![creditorName, iban, reference, series, isPaidAutomatically].some(Boolean)) return null;
  return (
    <Section title={t('detail.payment')}>
      <RowGroup>
        {creditorName !== null && (
          <CopyableField label={t('fields.creditorName')} value={creditorName} />
        )}
        {iban !== null && (
          <CopyableField label={t('fields.iban')} value={iban} text={formatIban(iban)} />
        )}
        {reference !== null && (
          <CopyableField
            label={t(referenceType === 'QRR' ? 'fields.qrReference' : 'fields.reference')}
            value={reference}
            text={formatReference(reference)}
          />
        )}
        {series && (
          <Row
            title={t('fields.intervalMonths')}
            value={t(`review.interval.${series.intervalMonths}`)}
          />
        )}
        {series?.endDate && (
          <Row title={t('fields.recurrenceEndDate')} value={formatDate(series.endDate, 'short')} />
        )}
        {isPaidAutomatically && (
          <Row title={t('fields.isPaidAutomatically')} value={t('common.yes')} />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  field: { flex: 1, marginRight: -SPACING.lg },
});

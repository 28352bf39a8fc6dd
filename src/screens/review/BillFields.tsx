import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/layout/Section';
import { INTERVAL_MONTHS } from '../../domain/billSeries';
import {
  formatIban,
  formatReference,
  normalizeIban,
  normalizeReference,
} from '../../domain/paymentCodes';
import { useLocale } from '../../i18n/useLocale';
import { usePaymentCodeStyle } from '../../theme/windowSize';
import { AmountField } from './AmountField';
import { FormDateField } from './fields/FormDateField';
import { FormOptionRow, FormSwitchRow } from './fields/FormRows';
import { FormTextField } from './fields/FormTextField';
import { useFormValue } from './fields/useField';
import { useReview } from './ReviewContext';

function PaymentSection(): ReactNode {
  const { t } = useLocale();
  const { mode } = useReview();
  const { isRecurring, hasSlip, isPaid, isPaidAutomatically } = useFormValue((values) => ({
    isRecurring: values.intervalMonths !== null,
    hasSlip: values.reference.trim() !== '' || values.qrPayload !== null,
    isPaid: values.isPaid,
    isPaidAutomatically: values.isPaidAutomatically,
  }));

  return (
    <Section title={t('detail.payment')}>
      <RowGroup>
        {(isPaid || !isPaidAutomatically) && <FormSwitchRow name="isPaid" />}
        <FormOptionRow
          name="intervalMonths"
          options={[null, ...INTERVAL_MONTHS].map((value) => ({
            value,
            title: t(`review.interval.${value ?? 'never'}`),
          }))}
        />
        {isRecurring && <FormDateField name="recurrenceEndDate" layout="row" isOptional />}
        {isRecurring && hasSlip && (
          <FormOptionRow
            name="reusesPaymentSlip"
            options={[
              { value: true, title: t('common.yes'), subtitle: t('review.sameSlipHint') },
              { value: false, title: t('common.no'), subtitle: t('review.newSlipHint') },
            ]}
          />
        )}
        {(isRecurring || isPaidAutomatically) && (
          <FormSwitchRow name="isPaidAutomatically" subtitle={t('review.paidAutomaticallyHint')} />
        )}
        {isRecurring && mode === 'period' && (
          <FormSwitchRow name="appliesToLaterPeriods" subtitle={t('review.laterPeriodsHint')} />
        )}
      </RowGroup>
    </Section>
  );
}

export function BillFields(): ReactNode {
  const { t } = useLocale();
  const codeStyle = usePaymentCodeStyle();
  const codeProps = {
    placeholder: t('common.optional'),
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
    style: codeStyle,
  } as const;

  return (
    <>
      <RowGroup>
        <FormTextField name="title" placeholder={t('review.titleExample.bill')} />
        <AmountField />
        <FormDateField name="dueDate" />
        <FormTextField
          name="creditorName"
          placeholder={t('common.optional')}
          autoCapitalize="words"
        />
        <FormTextField
          name="iban"
          formatText={(text) => formatIban(normalizeIban(text))}
          {...codeProps}
        />
        <FormTextField
          name="reference"
          formatText={(text) => formatReference(normalizeReference(text))}
          {...codeProps}
        />
      </RowGroup>
      <PaymentSection />
    </>
  );
}

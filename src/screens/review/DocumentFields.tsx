import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/layout/Section';
import { MAX_WARRANTY_MONTHS } from '../../domain/document';
import { previewWarrantyEnd } from '../../domain/formDates';
import { useLocale } from '../../i18n/useLocale';
import { BillFields } from './BillFields';
import { ContractFields } from './ContractFields';
import { FormDateField } from './fields/FormDateField';
import { FormDurationRow, toMonthDurations } from './fields/FormRows';
import { FormTextField } from './fields/FormTextField';
import { useFormValue } from './fields/useField';
import { RemindersSection } from './RemindersSection';

function WarrantyFields(): ReactNode {
  const { t } = useLocale();
  const computedEnd = useFormValue((values) =>
    previewWarrantyEnd({ ...values, overriddenEndDate: null }),
  );
  return (
    <Section title={t('detail.terms')}>
      <RowGroup>
        <FormDateField name="purchaseDate" layout="row" />
        <FormDurationRow
          name="warrantyMonths"
          presets={toMonthDurations([6, 12, 24, 36, 60, 120])}
          maxCounts={{ months: MAX_WARRANTY_MONTHS }}
        />
        {computedEnd !== null && (
          <FormDateField
            name="overriddenEndDate"
            layout="row"
            isOptional
            computedDate={computedEnd}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** The fields that apply to the selected type. */
export function DocumentFields(): ReactNode {
  const { t } = useLocale();
  const type = useFormValue((values) => values.type);
  const issuerField = (
    <FormTextField name="issuer" placeholder={t('common.optional')} autoCapitalize="words" />
  );
  return (
    <>
      {type === 'bill' ? (
        <BillFields />
      ) : (
        <RowGroup>
          <FormTextField name="title" placeholder={t(`review.titleExample.${type ?? 'bill'}`)} />
          {issuerField}
          {type === 'other' && <FormDateField name="expiryDate" isOptional />}
        </RowGroup>
      )}
      {type === 'warranty' && <WarrantyFields />}
      {type === 'contract' && <ContractFields />}
      <RemindersSection />
      <Section title={t('detail.details')}>
        <RowGroup>
          {type === 'bill' && issuerField}
          <FormDateField name="docDate" isOptional />
          <FormTextField name="notes" placeholder={t('common.optional')} lineCount={3} />
        </RowGroup>
      </Section>
    </>
  );
}

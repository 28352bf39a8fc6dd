import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import type { Duration } from '../../components/fields/DurationSheet';
import { Section } from '../../components/layout/Section';
import { supportsHealthInsuranceAid } from '../../domain/countries';
import { MAX_NOTICE, MAX_TERM_MONTHS } from '../../domain/document';
import { RENEWAL_MODES } from '../../domain/documentForm';
import { useSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { ContractDates } from './ContractDates';
import { EndMonthsRow } from './EndMonthsRow';
import { FormDateField } from './fields/FormDateField';
import { FormDurationRow, FormOptionRow, toMonthDurations } from './fields/FormRows';
import { useField, useFormValue } from './fields/useField';
import { HealthInsuranceRow } from './HealthInsuranceRow';

const NOTICE_PRESETS: Duration[] = [
  ...toMonthDurations([0, 1, 2, 3, 6]),
  { count: 30, unit: 'days' },
  { count: 60, unit: 'days' },
];

export function ContractFields(): ReactNode {
  const { t } = useLocale();
  const { country } = useSettings();
  const noticeUnit = useField('noticeUnit');
  const { hasOwnTerms, hasLastDay, renewalMode } = useFormValue((values) => ({
    hasOwnTerms: !values.isHealthInsuranceCH,
    hasLastDay: values.printedLastDay !== null,
    renewalMode: values.isHealthInsuranceCH ? null : values.renewalMode,
  }));
  const renewalOptions = RENEWAL_MODES.map((value) => ({
    value,
    title: t(`review.renewal.${value}`),
    subtitle: t(`review.renewalHint.${value}`),
  }));

  return (
    <>
      <Section title={t('detail.terms')}>
        <RowGroup>
          <FormDateField name="startDate" layout="row" />
          {hasOwnTerms && !hasLastDay && (
            <FormDurationRow
              name="minTermMonths"
              presets={toMonthDurations([0, 1, 3, 6, 12, 24, 36, 60])}
              maxCounts={{ months: MAX_TERM_MONTHS }}
            />
          )}
          {hasOwnTerms && <FormDateField name="printedLastDay" layout="row" isOptional />}
          {hasOwnTerms && <FormOptionRow name="renewalMode" options={renewalOptions} />}
          {renewalMode === 'renews' && (
            <FormDurationRow
              name="renewalMonths"
              presets={toMonthDurations([3, 6, 12, 24])}
              minCount={1}
              maxCounts={{ months: MAX_TERM_MONTHS }}
            />
          )}
          {renewalMode === 'continues' && <EndMonthsRow />}
          {hasOwnTerms && (
            <FormDurationRow
              name="noticeValue"
              unit={noticeUnit.value}
              onUnitChange={noticeUnit.setValue}
              isOptional={renewalMode === 'ends'}
              presets={NOTICE_PRESETS}
              maxCounts={MAX_NOTICE}
            />
          )}
          {(supportsHealthInsuranceAid(country) || !hasOwnTerms) && <HealthInsuranceRow />}
        </RowGroup>
      </Section>
      <ContractDates />
    </>
  );
}

import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/layout/Section';
import { Row } from '../../components/Row';
import { hasNoticeDeadline } from '../../domain/contractPeriods';
import type { Contract } from '../../domain/document';
import { getRenewalMode } from '../../domain/documentForm';
import { formatContractDates, formatDuration, formatEndMonths } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';

export function ContractSection({ contract: { details } }: { contract: Contract }): ReactNode {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const {
    startDate,
    minTermMonths,
    printedLastDay,
    renewalMonths,
    endMonths,
    noticeValue,
    noticeUnit,
    contractNumber,
  } = details;
  const { nextEnd, deadline } = formatContractDates(locale, details);
  const renewalMode = getRenewalMode(renewalMonths);

  return (
    <Section title={t('detail.terms')}>
      <RowGroup>
        {hasNoticeDeadline(details) && <Row title={t('fields.cancelDeadline')} value={deadline} />}
        <Row title={t('fields.nextEnd')} value={nextEnd} />
        <Row title={t('fields.noticeValue')} value={formatDuration(t, noticeValue, noticeUnit)} />
        {renewalMode === 'renews' ? (
          <Row
            title={t('fields.renewalMonths')}
            value={formatDuration(t, renewalMonths, 'months')}
          />
        ) : (
          <Row title={t('detail.afterMinimumTerm')} value={t(`review.renewal.${renewalMode}`)} />
        )}
        {renewalMode === 'continues' && (
          <Row title={t('fields.endMonths')} value={formatEndMonths(locale, endMonths)} />
        )}
        {minTermMonths > 0 && (
          <Row
            title={t('fields.minTermMonths')}
            value={formatDuration(t, minTermMonths, 'months')}
          />
        )}
        {printedLastDay !== null && (
          <Row title={t('detail.minimumTermUntil')} value={formatDate(printedLastDay, 'short')} />
        )}
        <Row title={t('fields.startDate')} value={formatDate(startDate, 'short')} />
        {contractNumber !== null && (
          <Row title={t('letter.contractNumber')} value={contractNumber} />
        )}
      </RowGroup>
    </Section>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { selectBillMatch, type BillMatch } from '../../domain/billMatch';
import { normalizeIban, normalizeReference } from '../../domain/paymentCodes';
import { useToday } from '../../hooks/appState';
import { useRelatedBills } from '../../hooks/documentQueries';
import { useLocale } from '../../i18n/useLocale';
import { useFormValue } from './fields/useField';

interface MatchBannerProps {
  /** The bills of this draft: instalments of one letter can share a reference. */
  ownIds: string[];
  onUpdate?: (billId: string) => Promise<void>;
}

/** Says when a new bill matches a saved one. Nothing is merged unless the user chooses it. */
export function MatchBanner({ ownIds, onUpdate }: MatchBannerProps): ReactNode {
  const { t, formatNearDate } = useLocale();
  const today = useToday();
  const navigation = useNavigation();
  const [isDismissed, setIsDismissed] = useState(false);
  const { iban, reference, dueDate } = useFormValue((values) => ({
    iban: (values.type === 'bill' && normalizeIban(values.iban)) || null,
    reference: normalizeReference(values.reference.trim()) || null,
    dueDate: values.dueDate,
  }));
  const relatedBills = useRelatedBills(iban, reference).filter(
    ({ id, details }) => !ownIds.includes(details.seriesId ?? id),
  );
  const match = selectBillMatch(relatedBills, dueDate, today);
  if (!match || isDismissed) return null;

  function describeMatch({ kind, bill: { status, closedDate, details } }: BillMatch): string {
    const date = formatNearDate(
      (status === 'done' && closedDate) || details.dueDate,
      'long',
      today,
    );
    if (kind === 'period') return t('review.match.period', { date });
    return t(status === 'done' ? 'review.match.paid' : 'review.match.saved', { date });
  }

  const { kind, bill } = match;
  return (
    <Banner
      icon={kind === 'period' ? Repeat : CopyCheck}
      tone={kind === 'period' ? 'link' : 'warning'}
      title={describeMatch(match)}
      message={t(`review.match.${kind}Hint`, { title: bill.title })}
      actions={[
        ...(onUpdate
          ? [{ label: t(`review.match.${kind}Update`), onPress: () => onUpdate(bill.id) }]
          : []),
        {
          label: t('review.match.open'),
          onPress: () => navigation.dispatch(StackActions.push('Detail', { documentId: bill.id })),
        },
        { label: t('review.match.keepNew'), onPress: () => setIsDismissed(true) },
      ]}
    />
  );
}

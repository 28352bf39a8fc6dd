import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { reconsiderContract } from '../../actions/documents/changeStatus';
import { Banner } from '../../components/Banner';
import {
  calculateContractPeriod,
  getLastNoticeDate,
  isKeptAhead,
} from '../../domain/contractPeriods';
import type { Contract } from '../../domain/document';
import { useActionContext, useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';

export function KeptBanner({
  contract: { id, status, details },
}: {
  contract: Contract;
}): ReactNode {
  const { t, formatNearDate } = useLocale();
  const context = useActionContext();
  const today = useToday();
  if (status !== 'active' || !isKeptAhead(details, today)) return null;

  const noticeDate = getLastNoticeDate(calculateContractPeriod(details, today).cancelDeadline);
  return (
    <Banner
      icon={Repeat}
      tone="success"
      title={t('detail.kept.title')}
      message={t('detail.kept.message', { date: formatNearDate(noticeDate, 'long', today) })}
      actions={[{ label: t('detail.kept.action'), onPress: () => reconsiderContract(context, id) }]}
    />
  );
}

import { compact } from 'es-toolkit/array/compact';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import Repeat from 'lucide-react-native/icons/repeat';

import { useDialogs, type Option } from '../components/overlays/useDialogs';
import {
  calculateContractPeriod,
  findMissedPeriod,
  getLastDay,
  getLastNoticeDate,
  isKeptAhead,
  isRenewing,
} from '../domain/contractPeriods';
import type { Contract, ContractDetails, ContractPeriod } from '../domain/document';
import type { ContractDecision } from '../domain/statusTransitions';
import { useLocale } from '../i18n/useLocale';
import { useToday } from './appState';

/** Returns the function that asks what Mark done means for a contract. */
export function useContractDecision(): (
  contract: Contract,
) => Promise<ContractDecision | undefined> {
  const { t, formatDate, formatNearDate } = useLocale();
  const today = useToday();
  const { chooseOption } = useDialogs();

  function describeEnd(period: ContractPeriod): string {
    return t('status.decision.runsUntil', { date: formatDate(getLastDay(period), 'long') });
  }

  function describeKeeping(details: ContractDetails): string {
    if (!isRenewing(details)) return t('status.decision.movesToHistory');
    if (!isKeptAhead(details, today)) return t('status.decision.remindAgain');
    const date = formatDate(getLastNoticeDate(details.cancelDeadline), 'long');
    return t('status.decision.keptAgain', { date });
  }

  return ({ title, details }) => {
    const missedPeriod = findMissedPeriod(details, today);
    const options: (Option<ContractDecision> | null | false)[] = [
      {
        value: 'cancelled',
        icon: CircleX,
        tone: 'contract',
        title: t('lists.status.cancelled'),
        subtitle: describeEnd(calculateContractPeriod(details, today)),
      },
      missedPeriod && {
        value: 'cancelledEarlier',
        icon: CircleX,
        tone: 'contract',
        title: t('status.decision.cancelledEarlier', {
          date: formatNearDate(missedPeriod.cancelDeadline, 'short', today),
        }),
        subtitle: describeEnd(missedPeriod),
      },
      {
        value: 'kept',
        icon: Repeat,
        tone: 'success',
        title: t('lists.status.kept'),
        subtitle: describeKeeping(details),
      },
      isRenewing(details) && {
        value: 'keptWithoutReminders',
        icon: BellOff,
        tone: 'neutral',
        title: t('status.decision.keptWithoutReminders'),
        subtitle: t('status.decision.movesToHistory'),
      },
    ];
    return chooseOption({
      title: t('status.decision.title'),
      message: title,
      options: compact(options),
      dismissLabel: t('common.notYet'),
    });
  };
}

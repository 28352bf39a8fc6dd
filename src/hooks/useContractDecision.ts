import BellOff from 'lucide-react-native/icons/bell-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import Repeat from 'lucide-react-native/icons/repeat';

import { useDialogs, type Option } from '../components/overlays/useDialogs';
import { getLastDay, isRenewing } from '../domain/contractPeriods';
import type { Contract } from '../domain/document';
import type { ContractDecision } from '../domain/statusTransitions';
import { useLocale } from '../i18n/useLocale';

/** Returns the function that asks what Mark done means for a contract. */
export function useContractDecision(): (
  contract: Contract,
) => Promise<ContractDecision | undefined> {
  const { t, formatDate } = useLocale();
  const { chooseOption } = useDialogs();

  return ({ title, details }) => {
    const options: Option<ContractDecision>[] = [
      {
        value: 'cancelled',
        icon: CircleX,
        tone: 'contract',
        title: t('lists.status.cancelled'),
        subtitle: t('status.decision.runsUntil', { date: formatDate(getLastDay(details), 'long') }),
      },
      {
        value: 'kept',
        icon: Repeat,
        tone: 'success',
        title: t('lists.status.kept'),
        subtitle: t(
          isRenewing(details) ? 'status.decision.remindAgain' : 'status.decision.movesToHistory',
        ),
      },
    ];
    if (isRenewing(details)) {
      options.push({
        value: 'keptWithoutReminders',
        icon: BellOff,
        tone: 'neutral',
        title: t('status.decision.keptWithoutReminders'),
        subtitle: t('status.decision.movesToHistory'),
      });
    }
    return chooseOption({
      title: t('status.decision.title'),
      message: title,
      options,
      dismissLabel: t('common.notYet'),
    });
  };
}

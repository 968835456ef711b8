import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { dismissDropped, useDroppedCommands } from '../../../data/command-queue';
import { useUser } from '../../../data/session-state';
import { useMoney } from '../../../shell/use-money';
import type { Alert } from '../notifications/alert-bar';
import { describeRefusal } from './queue-notices';

/** What became of each refused Delivered. It shows on any screen, since Deliveries may have gone. */
export function useRefusedDeliveries(): Alert[] {
  const { t } = useTranslation();
  const money = useMoney();
  const { id: userId } = useUser();

  return useDroppedCommands().flatMap((dropped): Alert[] => {
    const { key, command, orderNumber: number, isReported } = dropped;
    if (command.type !== 'deliver') return [];
    const action = { label: t('board.gotIt'), onPress: () => dismissDropped(key) };
    // Release 0.1.0 queued no amount.
    const amount = command.cash ? money(command.cash) : null;
    if (!isReported) {
      const advice = amount ? ` ${t('rider.cashUnrecorded', { amount })}` : '';
      const message = describeRefusal(dropped, t) + advice;
      const title = t('errors.commandDropped', { number });
      return [{ kind: key, tone: 'danger', title, message, action }];
    }
    // The kitchen taps Delivered for whoever carries the food.
    const whose = (command.seen?.riderId ?? userId) === userId ? 'cash' : 'ridersCash';
    const cash = amount ? t(`rider.reported.${whose}`, { amount }) : t('rider.reported.anyCash');
    const message = [t('rider.reported.message'), ...(command.cash === 0 ? [] : [cash])].join(' ');
    const title = t('rider.reported.title', { number });
    return [{ kind: key, tone: 'warning', icon: Banknote, title, message, action }];
  });
}

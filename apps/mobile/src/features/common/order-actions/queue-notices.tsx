import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import {
  dismissDropped,
  type DroppedCommand,
  useDroppedCommands,
} from '../../../data/command-queue';
import { useIsOnline } from '../../../data/connection';
import { useCachedOrder } from '../../../data/orders';
import { Banner } from '../../../ui/banner';
import { useCash } from '../cash/use-cash';

/** Whether commands are getting through, and any that the server turned down. */
export function QueueNotices() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [dropped] = useDroppedCommands();

  return (
    <>
      {!isOnline && (
        <Banner
          tone="danger"
          icon={WifiOff}
          title={t('board.reconnecting')}
          message={t('board.reconnectingMessage')}
        />
      )}
      {dropped && <DroppedNotice dropped={dropped} />}
    </>
  );
}

/** A rider may have no sight of the order, but it is in their own cash. */
function useIsCashNoted(orderId: string): boolean {
  const order = useCachedOrder(orderId);
  const held = useCash().data?.flatMap(({ holders }) => holders.flatMap(({ orders }) => orders));
  const isHeld = held?.some(({ id, isStray }) => id === orderId && isStray) ?? false;
  return isHeld || order?.hasStrayCash === true;
}

function DroppedNotice({ dropped }: { dropped: DroppedCommand }) {
  const { t } = useTranslation();
  const { key, orderId, orderNumber, code } = dropped;
  const isCashNoted = useIsCashNoted(orderId);
  const reason = t(code === 'not-found' ? 'board.outOfSight' : `errors.problem.${code}`);

  return (
    <Banner
      tone="danger"
      title={t('errors.commandDropped', { number: orderNumber })}
      message={isCashNoted ? t('board.strayCashNoted') : reason}
      action={{ label: t('board.dismiss'), onPress: () => dismissDropped(key) }}
    />
  );
}

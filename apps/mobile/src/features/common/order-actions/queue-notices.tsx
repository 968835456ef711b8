import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { dismissDropped, useDroppedCommands } from '../../../data/command-queue';
import { useIsOnline } from '../../../data/connection';
import { useBoardOrders } from '../../../data/orders';
import { useWorkplace } from '../../../data/workplace';
import { Banner } from '../../../ui/banner';

/** Whether commands are getting through, and any that the server turned down. */
export function QueueNotices() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [dropped] = useDroppedCommands();
  const orders = useBoardOrders(useWorkplace().restaurantId).data;
  const isCashNoted = dropped && orders?.find(({ id }) => id === dropped.orderId)?.hasStrayCash;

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
      {dropped && (
        <Banner
          tone="danger"
          title={t('errors.commandDropped', { number: dropped.orderNumber })}
          message={isCashNoted ? t('board.strayCashNoted') : t(`errors.problem.${dropped.code}`)}
          action={{ label: t('board.dismiss'), onPress: () => dismissDropped(dropped.key) }}
        />
      )}
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { kitchenQuery } from '../../../data/kitchen';
import { useBoardOrders } from '../../../data/orders';
import { useWorkplace } from '../../../data/workplace';
import { isSoundBlocked, onSoundBlockedChange, unblockSound } from '../../../platform/sound';
import { Banner } from '../../../ui/banner';
import { useIsWide } from '../../../ui/use-breakpoint';
import { NotificationPrompt } from '../../common/notifications/notification-prompt';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { ChecklistNotice } from '../../owner/getting-started/checklist-notice';
import { RushNotices } from '../rush/rush-notices';
import { ToolChips } from './board-tools';

export function BoardNotices() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { restaurantId, isOwner } = useWorkplace();
  const hasHadOrders = useQuery(kitchenQuery(restaurantId)).data?.hasHadOrders;
  const isMuted = useSyncExternalStore(onSoundBlockedChange, isSoundBlocked);

  return (
    <>
      {isWide && <Banner tone="neutral" icon={ReceiptText} message={t('board.receipts')} />}
      <QueueNotices />
      {isMuted && (
        <Banner
          tone="danger"
          icon={VolumeOff}
          message={t('board.soundOff')}
          action={{ label: t('board.soundOn'), onPress: unblockSound }}
        />
      )}
      <RushNotices />
      {isOwner && hasHadOrders === false && <FirstOrderNotice restaurantId={restaurantId} />}
      <NotificationPrompt isAtWork />
      {isWide && <ToolChips />}
    </>
  );
}

/** Apart, so that the other notices do not follow every order. */
function FirstOrderNotice({ restaurantId }: { restaurantId: string }) {
  return useBoardOrders(restaurantId).data?.length === 0 ? <ChecklistNotice /> : null;
}

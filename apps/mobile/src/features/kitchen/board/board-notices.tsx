import { useQuery } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { kitchenQuery } from '../../../data/kitchen';
import { useBoardOrders } from '../../../data/orders';
import { useWorkplace } from '../../../data/workplace';
import { isSoundBlocked, onSoundBlockedChange, unblockSound } from '../../../platform/sound';
import { Banner } from '../../../ui/banner';
import { useIsWide } from '../../../ui/use-breakpoint';
import { NotificationPrompt } from '../../common/notifications/notification-prompt';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { useBoard } from '../../common/order-actions/use-board';
import { RushNotices } from '../rush/rush-notices';
import { ToolChips } from './board-tools';

export interface BoardSlots {
  /** Shown to the owner until the restaurant has had an order. */
  gettingStarted: ReactNode;
  /** What the owner is asked, while no order waits for an answer. */
  ownerQuestion: ReactNode;
}

export function BoardNotices({ gettingStarted, ownerQuestion }: BoardSlots) {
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
      {isOwner && hasHadOrders === false && <WhileBoardIsEmpty>{gettingStarted}</WhileBoardIsEmpty>}
      {isOwner && <WhileNothingRings>{ownerQuestion}</WhileNothingRings>}
      <NotificationPrompt isAtWork />
      {isWide && <ToolChips />}
    </>
  );
}

/** Apart, so that the other notices do not follow every order. */
function WhileBoardIsEmpty({ children }: { children: ReactNode }) {
  const { restaurantId } = useWorkplace();
  return useBoardOrders(restaurantId).data?.length === 0 ? children : null;
}

function WhileNothingRings({ children }: { children: ReactNode }) {
  const board = useBoard().data;
  return board && board.new.length + board.payments.length === 0 ? children : null;
}

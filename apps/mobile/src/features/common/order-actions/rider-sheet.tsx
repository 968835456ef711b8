import type { Order, Rider } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import Bike from 'lucide-react-native/icons/bike';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { actorOf } from '../../../data/sight';
import { ridersQuery } from '../../../data/staff';
import { QueryView } from '../../../shell/query-view';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { act, closeOrderSheet } from './order-sheet';

/** Who carries an order, and so holds its cash. With `isLeaving`, the answer also marks it out. */
export function RiderSheet({ order, isLeaving }: { order: Order; isLeaving: boolean }) {
  const { t } = useTranslation();
  const riders = useQuery(ridersQuery(order.restaurantId));
  const isRider = actorOf(order, useUser()).roles.includes('rider');
  const title = t(isLeaving ? 'board.carrierTitle' : 'board.riderTitle', { number: order.number });

  function choose(rider?: Rider) {
    if (rider) act(order, { type: 'assign', riderId: rider.userId, riderName: rider.name });
    if (isLeaving) act(order, { type: 'dispatch' });
  }

  return (
    <Sheet title={title} isOpen onClose={closeOrderSheet}>
      <QueryView query={riders}>
        {(loaded) => (
          <ListCard>
            {[...loaded]
              .sort((a, b) => Number(a.isOwner) - Number(b.isOwner))
              .map((rider) => (
                <ListRow
                  key={rider.userId}
                  icon={Bike}
                  isCommitting
                  tone={rider.userId === order.riderId ? 'success' : 'neutral'}
                  title={rider.name}
                  subtitle={rider.isOwner ? t('board.owner') : undefined}
                  onPress={() => choose(rider)}
                />
              ))}
          </ListCard>
        )}
      </QueryView>
      {/* A rider who marks an order out takes it, and is on the list above. */}
      {isLeaving && !isRider && (
        <ListCard>
          <ListRow
            icon={UserRound}
            isCommitting
            title={t('board.otherCarrier')}
            subtitle={t('board.otherCarrierHint')}
            onPress={() => choose()}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

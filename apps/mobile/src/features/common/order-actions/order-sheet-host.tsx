import type { Order, Rider } from '@food-delivery/contract';
import { kitchenMinutes } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import Bike from 'lucide-react-native/icons/bike';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { menuQuery } from '../../../data/menu';
import { useWorkplace } from '../../../data/workplace';
import { type QueryState, QueryView } from '../../../shell/query-view';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { AcceptSheet } from './accept-sheet';
import { IdCheckSheet } from './id-check-sheet';
import { act, closeOrderSheet } from './order-sheet';
import { OtherActions } from './other-actions';
import { OvertakenSheet } from './overtaken-sheet';
import { ReasonSheet } from './reason-sheet';
import { useOpenQuestion } from './use-open-question';
import { VoidSheet } from './void-sheet';

const FALLBACK_PREP_MINUTES = 20;

/** Loads the riders and the usual prep time ahead, so that both questions can be asked offline. */
export function OrderSheetHost() {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const open = useOpenQuestion(restaurantId);
  const { data: menu } = useQuery(menuQuery(restaurantId));
  const riders = useQuery({
    queryKey: ['riders', restaurantId],
    queryFn: async () => (await api.listRiders({ params: { restaurantId } })).items,
  });

  const { refetch } = riders;
  const isPickingRider = open?.kind === 'assign';
  useEffect(() => {
    if (isPickingRider) void refetch();
  }, [isPickingRider, refetch]);

  if (!open) return null;
  const { kind, order, isOvertaken } = open;
  if (isOvertaken) return <OvertakenSheet order={order} />;
  switch (kind) {
    case 'accept':
      return (
        <AcceptSheet
          order={order}
          usualMinutes={menu ? kitchenMinutes(menu.restaurant) : FALLBACK_PREP_MINUTES}
        />
      );
    case 'assign':
      return <RiderSheet order={order} riders={riders} />;
    case 'checkId':
      return <IdCheckSheet order={order} />;
    case 'void':
      return <VoidSheet order={order} />;
    case 'more':
      return (
        <Sheet title={t('board.order', { number: order.number })} isOpen onClose={closeOrderSheet}>
          <OtherActions order={order} />
        </Sheet>
      );
    default:
      return <ReasonSheet order={order} type={kind} />;
  }
}

function RiderSheet({ order, riders }: { order: Order; riders: QueryState<Rider[]> }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('board.riderTitle', { number: order.number })} isOpen onClose={closeOrderSheet}>
      <QueryView query={riders}>
        {(loaded) => (
          <ListCard>
            {[...loaded]
              .sort((a, b) => Number(a.isOwner) - Number(b.isOwner))
              .map(({ userId: riderId, name: riderName, isOwner }) => (
                <ListRow
                  key={riderId}
                  icon={Bike}
                  isCommitting
                  tone={riderId === order.riderId ? 'success' : 'neutral'}
                  title={riderName}
                  subtitle={isOwner ? t('board.owner') : undefined}
                  onPress={() => act(order, { type: 'assign', riderId, riderName })}
                />
              ))}
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}

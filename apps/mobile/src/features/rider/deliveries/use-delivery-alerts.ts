import { isCarriedBy } from '@food-delivery/domain';
import Bike from 'lucide-react-native/icons/bike';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useUser } from '../../../data/session-state';
import { playOnce } from '../../../platform/sound';
import { navigateWhenReady } from '../../../shell/navigation-ref';
import type { Alert } from '../../common/notifications/alert-bar';
import { type DeliveryNews, newsBetween } from './delivery-news';
import { type Delivery, useQueuedDeliveries } from './use-deliveries';

const LOOKS = {
  cancelled: { tone: 'danger', icon: CircleX, words: 'board.cancelledNews' },
  withdrawn: { tone: 'danger', icon: CircleX, words: 'rider.withdrawnNews' },
  reported: { tone: 'danger', icon: Bike, words: 'rider.reportedNews' },
  assigned: { tone: 'info', icon: Bike, words: 'rider.assignedNews' },
} as const;
const KINDS = ['cancelled', 'withdrawn', 'reported', 'assigned'] as const;

const useUnread = create<{ news: DeliveryNews[] }>(() => ({ news: [] }));

/** The latest news of an order replaces the earlier. */
function add(fresh: DeliveryNews[]) {
  const isCurrent = (item: DeliveryNews) => !fresh.some(({ orderId }) => orderId === item.orderId);
  useUnread.setState(({ news }) => ({ news: [...news.filter(isCurrent), ...fresh] }));
  playOnce(fresh.every(({ kind }) => kind === 'assigned') ? 'notice' : 'cancelled');
}

/** Word that an order was taken away is wrong once its rider has taken it again, and a report's once it is answered. */
function dropOutdated(deliveries: Delivery[], userId: string) {
  function isOutdated({ kind, orderId }: DeliveryNews) {
    const own = deliveries.find(({ shown }) => shown.id === orderId && isCarriedBy(userId, shown));
    if (kind === 'reported') return !own?.shown.roadReports.length;
    return kind === 'withdrawn' && own !== undefined;
  }
  const { news } = useUnread.getState();
  if (news.some(isOutdated)) useUnread.setState({ news: news.filter((item) => !isOutdated(item)) });
}

function heed(kind: DeliveryNews['kind']) {
  useUnread.setState(({ news }) => ({ news: news.filter((item) => item.kind !== kind) }));
  if (kind === 'assigned') navigateWhenReady('Kitchen', { screen: 'Deliveries' });
}

/** Orders given to this person, taken from them, cancelled or reported delivered. Each sounds once and stays until heeded. */
export function useDeliveryAlerts(): Alert[] {
  const { t } = useTranslation();
  const { id: userId, memberships } = useUser();
  const deliveries = useQueuedDeliveries().data;
  const seen = useRef(deliveries);

  useEffect(() => {
    const fresh = seen.current && deliveries ? newsBetween(seen.current, deliveries, userId) : [];
    seen.current = deliveries;
    if (fresh.length > 0) add(fresh);
    dropOutdated(deliveries ?? [], userId);
  }, [deliveries, userId]);
  useEffect(() => () => useUnread.setState({ news: [] }), []);

  // Setting off with a delivery shows that its rider has heard.
  const isUnheeded = ({ orderId, wasOut }: DeliveryNews) =>
    deliveries?.some(
      ({ shown }) =>
        shown.id === orderId && isCarriedBy(userId, shown) && wasOut === (shown.status === 'out'),
    );
  const unread = useUnread().news.filter((item) => item.kind !== 'assigned' || isUnheeded(item));
  // Each restaurant counts its orders from one.
  const nameOf = ({ number, restaurantName }: DeliveryNews) =>
    memberships.length > 1 ? `${number} (${restaurantName})` : number;

  return KINDS.flatMap((kind) => {
    const numbers = unread.filter((item) => item.kind === kind).map(nameOf);
    if (numbers.length === 0) return [];
    const { words, ...look } = LOOKS[kind];
    const message = t(words, { count: numbers.length, numbers: numbers.join(', ') });
    const label = t(kind === 'assigned' ? 'board.view' : 'board.gotIt');
    return { kind, ...look, message, action: { label, onPress: () => heed(kind) } };
  });
}

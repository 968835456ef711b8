import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { useRidingPlaces } from '../../../data/workplace';
import { sharesInBackground } from '../../../platform/location-sharing';
import { QueryView } from '../../../shell/query-view';
import { useAwakeWhileFocused } from '../../../shell/use-awake-while-focused';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { Fact } from '../../../ui/fact';
import { Header } from '../../../ui/header';
import { PinnedList } from '../../../ui/pinned-list';
import { Screen } from '../../../ui/screen';
import { space } from '../../../ui/tokens';
import { useIsWide } from '../../../ui/use-breakpoint';
import { useCashTotal } from '../../common/cash/use-cash';
import { NotificationPrompt } from '../../common/notifications/notification-prompt';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { DeliveryCard } from './delivery-card';
import { beginSharing, useSharing } from './location-sharer';
import { ordersOut } from './report-position';
import { RiderAction } from './rider-action';
import { useDeliveries } from './use-deliveries';

/** The list's and the card's padding. */
const ABOVE_RULER = space.xl;

export function DeliveriesScreen() {
  const { t } = useTranslation();
  const places = useRidingPlaces().map(({ restaurantName }) => restaurantName);
  const isWide = useIsWide();
  const query = useDeliveries();
  useAwakeWhileFocused(ordersOut.use(({ orderIds }) => orderIds.length > 0) && !sharesInBackground);
  const notices = (
    <>
      <QueueNotices />
      <SharingNotice />
      {query.data?.length === 0 && <CashHeld />}
      <NotificationPrompt isAtWork />
    </>
  );

  return (
    <Screen
      isFixed
      width="wide"
      header={<Header title={t('rider.title')} subtitle={places.join(' · ')} />}
      banner={notices}
    >
      <QueryView query={query}>
        {(orders) =>
          orders[0] ? (
            <PinnedList
              items={orders}
              columns={isWide ? 2 : 1}
              pinned={<RiderAction order={orders[0]} isPinned />}
              footOf={(height) => height + ABOVE_RULER}
            >
              {(order, ruler) => <DeliveryCard key={order.id} order={order} ruler={ruler} />}
            </PinnedList>
          ) : (
            <EmptyState
              icon={Bike}
              title={t('rider.emptyTitle')}
              message={t('rider.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CashHeld() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const held = useCashTotal(useUser().id);
  if (held === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon={Banknote}
      message={t('cash.toHandOver', { amount: money(held) })}
      action={{ label: t('board.view'), onPress: () => navigation.navigate('Cash') }}
    />
  );
}

function SharingNotice() {
  const { t } = useTranslation();
  const isRiding = ordersOut.use(({ orderIds }) => orderIds.length > 0);
  const state = useSharing((sharing) => sharing.state);
  if (!isRiding || !state) return null;
  if (state === 'started')
    return (
      <Fact
        icon={LocateFixed}
        tone="info"
        label={t(sharesInBackground ? 'rider.sharing' : 'rider.keepOpen')}
      />
    );
  return (
    <Banner
      tone="warning"
      message={t(`rider.${state}`)}
      action={{ label: t('common.retry'), onPress: () => void beginSharing() }}
    />
  );
}

import Bike from 'lucide-react-native/icons/bike';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../data/workplace';
import { sharesInBackground } from '../../platform/location-sharing';
import { QueryView } from '../../shell/query-view';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { useIsWide } from '../../ui/use-breakpoint';
import { QueueNotices } from '../board/queue-notices';
import { NotificationPrompt } from '../notifications/notification-prompt';
import { DeliveryCard } from './delivery-card';
import { beginSharing, useSharing } from './location-sharer';
import { ordersOut } from './report-position';
import { useDeliveries } from './use-deliveries';

export function DeliveriesScreen() {
  const { t } = useTranslation();
  const { restaurantName } = useWorkplace();
  const isWide = useIsWide();
  const notices = (
    <>
      <QueueNotices />
      <SharingNotice />
      <NotificationPrompt />
    </>
  );

  return (
    <Screen
      isFixed
      width="wide"
      header={<Header title={t('rider.title')} subtitle={restaurantName} />}
      banner={notices}
    >
      <QueryView query={useDeliveries()}>
        {(orders) => (
          <LongList
            items={orders}
            keyOf={({ id }) => id}
            columns={isWide ? 2 : 1}
            empty={
              <EmptyState
                icon={Bike}
                title={t('rider.emptyTitle')}
                message={t('rider.emptyMessage')}
              />
            }
          >
            {(order) => <DeliveryCard key={order.id} order={order} />}
          </LongList>
        )}
      </QueryView>
    </Screen>
  );
}

function SharingNotice() {
  const { t } = useTranslation();
  const isRiding = ordersOut.use(({ orderIds }) => orderIds.length > 0);
  const state = useSharing((sharing) => sharing.state);
  if (!isRiding || !state) return null;
  if (state === 'started')
    return (
      <Banner
        icon={LocateFixed}
        message={t(sharesInBackground ? 'rider.sharing' : 'rider.keepOpen')}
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

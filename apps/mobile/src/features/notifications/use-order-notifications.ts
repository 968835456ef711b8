import { type NotificationKind, topics } from '@food-delivery/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveTopic } from '../../data/live';
import { useUser } from '../../data/session-state';
import { navigateWhenReady } from '../../navigation/navigation-ref';
import type { NotificationTap } from '../../platform/notification-tap';
import { onNotificationTap, showNotification } from '../../platform/notifications';
import { showToast } from '../../platform/toast';

const FOR_CUSTOMERS: NotificationKind[] = [
  'order-status',
  'order-delayed',
  'payment-refused',
  'refund-sent',
];
const isForCustomer = (kind: NotificationKind) => FOR_CUSTOMERS.includes(kind);

function open({ kind, orderId }: NotificationTap) {
  if (kind === 'auto-paused') navigateWhenReady('Kitchen', { screen: 'Board' });
  else if (kind === 'delivery-assigned') navigateWhenReady('Kitchen', { screen: 'Deliveries' });
  else navigateWhenReady(isForCustomer(kind) ? 'Tracking' : 'OrderDetail', { orderId });
}

/** Shows the person's notifications as they come, and opens the order of one that is tapped. */
export function useOrderNotifications(): void {
  const { t } = useTranslation();

  useLiveTopic(topics.user(useUser().id), (message) => {
    if (message.type !== 'notification') return;
    const { kind, orderId, orderNumber: number, status, restaurantName: name } = message;
    const words = { number, name, status: t(`common.status.${status}`) };
    const title = t(`notifications.${kind}.title`, words);
    // The restaurant's side has sounds and banners of its own.
    if (isForCustomer(kind)) showToast({ kind: 'info', title });
    void showNotification({ kind, orderId, title, body: t(`notifications.${kind}.body`, words) });
  });

  useEffect(() => onNotificationTap(open), []);
}

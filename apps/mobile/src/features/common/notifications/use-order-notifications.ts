import { type NotificationKind, topics, wordNotice } from '@food-delivery/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/connection';
import { useLiveTopic } from '../../../data/live';
import { useServerInfo } from '../../../data/server-info';
import { useSession, useUser } from '../../../data/session-state';
import { currentLanguage } from '../../../i18n/language';
import { onForegroundChange } from '../../../platform/foreground';
import type { NotificationTap } from '../../../platform/notification-tap';
import { onNotificationTap, showNotification } from '../../../platform/notifications';
import { showToast } from '../../../platform/toast';
import { navigateWhenReady } from '../../../shell/navigation-ref';
import { isPushedTo, registerForPush } from './push-registration';

const FOR_CUSTOMERS: NotificationKind[] = [
  'order-status',
  'order-delayed',
  'payment-refused',
  'refund-sent',
];
const isForCustomer = (kind: NotificationKind) => FOR_CUSTOMERS.includes(kind);

function open({ kind, orderId }: NotificationTap) {
  const isCook = useSession.getState().user?.memberships.some(({ isKitchen }) => isKitchen);
  const isForRider = kind === 'delivery-assigned' || kind === 'delivery-withdrawn';
  if (isForCustomer(kind)) navigateWhenReady('Tracking', { orderId });
  else if (isForRider || !isCook) navigateWhenReady('Kitchen', { screen: 'Deliveries' });
  else if (kind === 'auto-paused') navigateWhenReady('Kitchen', { screen: 'Board' });
  else navigateWhenReady('OrderDetail', { orderId });
}

/** Shows the person's notifications as they come, and opens the order of one that is tapped. */
export function useOrderNotifications(): void {
  const { id: userId } = useUser();
  const { language } = useTranslation().i18n;
  const canPush = useServerInfo()?.canPush ?? false;
  const isOnline = useIsOnline();

  // Again in a new language, since the server words a push.
  useEffect(() => {
    if (!isOnline) return;
    void registerForPush(canPush);
    // The person may have been to the system's settings to allow notifications.
    return onForegroundChange((isInFront) => {
      if (isInFront && !isPushedTo(userId)) void registerForPush(canPush);
    });
  }, [userId, language, canPush, isOnline]);

  useLiveTopic(topics.user(userId), (message) => {
    if (message.type !== 'notification') return;
    const { kind, orderId } = message;
    const { title, body } = wordNotice(currentLanguage(), kind, message);
    // The restaurant's side has sounds and banners of its own.
    if (isForCustomer(kind)) showToast({ kind: 'info', title });
    if (!isPushedTo(userId)) void showNotification({ kind, orderId, title, body });
  });

  useEffect(() => onNotificationTap(open), []);
}

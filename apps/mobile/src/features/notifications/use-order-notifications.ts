import { topics } from '@food-delivery/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveTopic } from '../../data/live';
import { useUser } from '../../data/session-state';
import { navigateWhenReady } from '../../navigation/navigation-ref';
import { onNotificationTap, showNotification } from '../../platform/notifications';
import { showToast } from '../../platform/toast';

/** Shows the person's notifications as they come, and opens the order of one that is tapped. */
export function useOrderNotifications(): void {
  const { t } = useTranslation();

  useLiveTopic(topics.user(useUser().id), (message) => {
    if (message.type !== 'notification') return;
    const { kind, orderId, status, restaurantName: name } = message;
    const isNew = kind === 'order-new';
    const title = isNew
      ? t('notifications.newOrder')
      : t('notifications.status', { status: t(`common.status.${status}`) });
    if (!isNew) showToast({ kind: 'info', title });
    void showNotification({
      kind,
      orderId,
      title,
      body: isNew ? t('notifications.newOrderBody', { name }) : name,
    });
  });

  useEffect(
    () =>
      onNotificationTap(({ kind, orderId }) =>
        navigateWhenReady(kind === 'order-new' ? 'OrderDetail' : 'Tracking', { orderId }),
      ),
    [],
  );
}

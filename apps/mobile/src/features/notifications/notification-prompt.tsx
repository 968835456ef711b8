import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { i18n } from '../../i18n';
import {
  devicePushToken,
  notificationPermission,
  prepareNotifications,
  requestNotificationPermission,
} from '../../platform/notifications';
import { storage } from '../../platform/storage';
import { Banner } from '../../ui/banner';

const HAS_ASKED = 'asked-for-notifications';

async function registerDevice() {
  const device = await devicePushToken();
  if (device) await api.registerDevice({ body: device });
}

async function askOnce() {
  await prepareNotifications({
    newOrderChannelName: i18n.t('notifications.newOrderChannel'),
    statusChannelName: i18n.t('notifications.statusChannel'),
  });
  let permission = await notificationPermission();
  if (permission === 'undetermined' && !storage.get(HAS_ASKED)) {
    storage.set(HAS_ASKED, 'yes');
    permission = await requestNotificationPermission();
  }
  // A failure costs nothing while the app is open, and the next start tries again.
  if (permission === 'granted') registerDevice().catch(() => undefined);
  return permission;
}

/** Asks once by itself. Some browsers ask only after a tap, so a button stays until it is answered. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: askOnce,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
  if (permission !== 'undetermined') return null;

  const onPress = () => void requestNotificationPermission().then(() => refetch());
  return (
    <Banner
      icon={Bell}
      message={t('notifications.ask')}
      action={{ label: t('notifications.allow'), onPress }}
    />
  );
}

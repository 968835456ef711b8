import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../../data/server-info';
import { storedWord } from '../../../data/stored';
import { isInAppBrowser } from '../../../platform/in-app-browser';
import {
  notificationPermission,
  requestNotificationPermission,
} from '../../../platform/notifications';
import { Banner } from '../../../ui/banner';
import { prepareChannels, registerForPush } from './push-registration';

const hasAsked = storedWord('asked-for-notifications', ['yes']);

async function askOnce() {
  await prepareChannels();
  let permission = await notificationPermission();
  if (permission === 'undetermined' && !hasAsked.read()) {
    hasAsked.write('yes');
    permission = await requestNotificationPermission();
  }

  return permission;
}

/** Asks once by itself. Some browsers ask only after a tap, so a button stays until it is answered. */
export function NotificationPrompt({ isAtWork = false }) {
  const { t } = useTranslation();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: askOnce,
    staleTime: Infinity,
    // The answer can be changed in the device's settings.
    refetchOnWindowFocus: 'always',
    meta: { dependsOn: [], isTransient: true },
  });
  const canPush = useServerInfo()?.canPush ?? false;
  useEffect(() => {
    if (permission === 'granted') void registerForPush(canPush);
  }, [permission, canPush]);

  if (permission === 'denied' && isAtWork && canPush)
    return <Banner tone="warning" icon={Bell} message={t('notifications.blocked')} />;
  if (permission === 'unsupported' && isInAppBrowser)
    return <Banner icon={Bell} message={t('notifications.inAppBrowser')} />;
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

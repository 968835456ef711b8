import { api } from '../../../data/api';
import { currentUserId } from '../../../data/session-state';
import { i18n } from '../../../i18n';
import { currentLanguage } from '../../../i18n/language';
import {
  devicePushToken,
  notificationPermission,
  prepareNotifications,
} from '../../../platform/notifications';

let pushedUserId: string | undefined;

/** Whether this device gets the server's pushes, and so must not show the same news itself. */
export const isPushedTo = (userId: string) => pushedUserId === userId;

export const prepareChannels = () =>
  prepareNotifications({
    newOrderChannelName: i18n.t('notifications.newOrderChannel'),
    statusChannelName: i18n.t('notifications.statusChannel'),
  });

/** A failure costs nothing while the app is open, and the next return to it tries again. */
export async function registerForPush(canPush: boolean): Promise<void> {
  const userId = currentUserId();
  try {
    await prepareChannels();
    const device = (await notificationPermission()) === 'granted' && (await devicePushToken());
    if (!device) return;
    await api.registerDevice({ body: { ...device, language: currentLanguage() } });
    pushedUserId = canPush ? userId : undefined;
  } catch {
    pushedUserId = undefined;
  }
}

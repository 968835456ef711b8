import type { TFunction } from 'i18next';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import {
  dismissDropped,
  type DroppedCommand,
  useDroppedCommands,
} from '../../../data/command-queue';
import { useIsOnline } from '../../../data/connection';
import { Banner } from '../../../ui/banner';

/** Whether commands are getting through, and any that the server turned down. */
export function QueueNotices() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A refused Delivered has an alert of its own.
  const dropped = useDroppedCommands().find(({ command }) => command.type !== 'deliver');

  return (
    <>
      {!isOnline && (
        <Banner
          tone="danger"
          icon={WifiOff}
          title={t('board.reconnecting')}
          message={t('board.reconnectingMessage')}
        />
      )}
      {dropped && (
        <Banner
          tone="danger"
          title={t('errors.commandDropped', { number: dropped.orderNumber })}
          message={describeRefusal(dropped, t)}
          action={{ label: t('board.dismiss'), onPress: () => dismissDropped(dropped.key) }}
        />
      )}
    </>
  );
}

export const describeRefusal = ({ code }: DroppedCommand, t: TFunction) =>
  t(code === 'not-found' ? 'board.outOfSight' : `errors.problem.${code}`);

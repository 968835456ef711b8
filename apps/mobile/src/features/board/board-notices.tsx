import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { dishesOf, menuQuery } from '../../data/menu';
import { useWorkplace } from '../../data/workplace';
import { isSoundBlocked, onSoundBlockedChange, unblockSound } from '../../platform/sound';
import { Banner } from '../../ui/banner';
import { NotificationPrompt } from '../notifications/notification-prompt';
import { RushNotices } from '../rush/rush-notices';
import { BoardTools } from './board-tools';
import { QueueNotices } from './queue-notices';

export function BoardNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restaurantId, isOwner } = useWorkplace();
  const { data: menu } = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() });
  const isMuted = useSyncExternalStore(onSoundBlockedChange, isSoundBlocked);

  return (
    <>
      <Banner tone="neutral" icon={ReceiptText} message={t('board.receipts')} />
      <QueueNotices />
      {isMuted && (
        <Banner
          tone="danger"
          icon={VolumeOff}
          message={t('board.soundOff')}
          action={{ label: t('board.soundOn'), onPress: unblockSound }}
        />
      )}
      <RushNotices />
      {isOwner && menu && dishesOf(menu).length === 0 && (
        <Banner
          message={t('board.noMenu')}
          action={{
            label: t('board.openMenu'),
            onPress: () => navigation.navigate('Kitchen', { screen: 'Menu' }),
          }}
        />
      )}
      <NotificationPrompt />
      <BoardTools />
    </>
  );
}

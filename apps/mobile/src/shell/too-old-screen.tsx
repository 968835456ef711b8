import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../data/api';
import { checkConnection } from '../data/connection';
import { useIsMember, useKitchens } from '../data/workplace';
import { playOnce } from '../platform/sound';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { toastError } from './toast-error';
import { moveToNewBuild, useNewBuild } from './use-new-build';

/** The upgrade may be taken back, and then the app carries on by itself. */
const ASK_AGAIN_MS = 30_000;

/** In place of the whole app, while the server refuses it. What is on the device stays there. */
export function TooOldScreen() {
  const { t } = useTranslation();
  const { isAvailable } = useNewBuild(() => true);
  const isMember = useIsMember();
  const isKitchen = useKitchens().length > 0;

  // No order or delivery will be announced here, and whoever waits for one may not be looking.
  useEffect(() => {
    if (isMember) playOnce(isKitchen ? 'ring' : 'notice');
  }, [isMember, isKitchen]);

  useEffect(() => {
    const timer = setInterval(checkConnection, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, []);

  const [label, act] = isAvailable
    ? [t('update.action'), moveToNewBuild]
    : [t('common.retry'), () => api.getHealth()];
  return (
    <Screen>
      <EmptyState
        icon={RefreshCw}
        title={t('update.tooOld')}
        message={t(isAvailable ? 'update.kept' : 'update.install')}
        action={{ label, onPress: () => void act().catch(toastError) }}
      />
    </Screen>
  );
}

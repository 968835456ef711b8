import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMember, useKitchens } from '../data/workplace';
import { cart } from '../features/common/cart/cart';
import { confirmDiscarding } from '../forms/use-leave-guard';
import { hasMovedHere } from '../platform/builds';
import { isSoundBlocked, onSoundBlockedChange, unblockSound } from '../platform/sound';
import { navigationRef, useScreenName } from '../shell/navigation-ref';
import type { RootParams } from '../shell/routes';
import { toastError } from '../shell/toast-error';
import { moveToNewBuild, useNewBuild } from '../shell/use-new-build';
import { Banner } from '../ui/banner';
import { Stack } from '../ui/stack';
import { space } from '../ui/tokens';
import { hasUnfinishedWork } from '../ui/unfinished-work';

/** These come back from their address as they were. The others are steps of something begun. */
const RESTING_SCREENS = new Set<string>([
  'SignIn',
  'Ordering',
  'Restaurant',
  'Link',
  'Tracking',
  'Privacy',
] satisfies (keyof RootParams)[]);

const isAtRest = () =>
  cart.read().inDoubt === null &&
  navigationRef.isReady() &&
  navigationRef.getRootState()?.routes.every(({ name }) => RESTING_SCREENS.has(name)) === true;

async function update() {
  if (!hasUnfinishedWork() || (await confirmDiscarding())) await moveToNewBuild();
}

/**
 * Moves a tab to the server's new build, or offers to. A member's tab is never reloaded for them:
 * a browser is then silent until the next touch, and a rider's position would stop.
 */
export function UpdateNotice() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isMember = useIsMember();
  const isKitchen = useKitchens().length > 0;
  const { isOverdue } = useNewBuild(() => !isMember && isAtRest());
  const isMuted = useSyncExternalStore(onSoundBlockedChange, isSoundBlocked);
  // The board says so itself.
  const isOffBoard = (useScreenName() ?? 'Board') !== 'Board';
  const wasSilenced = isMember && isMuted && isOffBoard && hasMovedHere();
  if (!isOverdue && !wasSilenced) return null;

  return (
    <Stack padding="sm" style={{ paddingTop: top + space.sm }}>
      {wasSilenced ? (
        <Banner
          tone="danger"
          icon={VolumeOff}
          message={t(isKitchen ? 'board.soundOff' : 'rider.soundOff')}
          action={{ label: t('board.soundOn'), onPress: unblockSound }}
        />
      ) : (
        <Banner
          icon={RefreshCw}
          message={t('update.ready')}
          action={{ label: t('update.action'), onPress: () => void update().catch(toastError) }}
        />
      )}
    </Stack>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateWhenReady, navigationRef } from '../../navigation/navigation-ref';
import { startRinging, stopRinging } from '../../platform/sound';
import { useNow } from '../../shell/use-now';
import { Banner } from '../../ui/banner';
import { Stack } from '../../ui/stack';
import { space } from '../../ui/tokens';
import { useBoard } from './use-board';

const onRouteChange = (listener: () => void) => navigationRef.addListener('state', listener);
const routeName = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;

/** The ringing follows from the board itself, so it stops on every device when the last is answered. */
export function NewOrderAlarm() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const now = useNow(5).toISOString();
  const count = useBoard().data?.new.filter(({ expiresAt }) => (expiresAt ?? '') > now).length ?? 0;
  const screen: string | undefined = useSyncExternalStore(onRouteChange, routeName);
  const isRinging = count > 0;

  useEffect(() => {
    if (!isRinging) return;
    startRinging();
    return stopRinging;
  }, [isRinging]);

  if (!isRinging || screen === 'Board' || screen === 'OrderDetail') return null;
  const action = {
    label: t('board.view'),
    onPress: () => navigateWhenReady('Kitchen', { screen: 'Board' }),
  };
  return (
    <Stack padding="sm" style={{ paddingTop: top + space.sm }}>
      <Banner
        tone="danger"
        icon={BellRing}
        message={t('board.ringing', { count })}
        action={action}
      />
    </Stack>
  );
}

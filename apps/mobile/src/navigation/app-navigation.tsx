import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSession } from '../data/session-state';
import { useBackgroundSync } from '../data/use-background-sync';
import { useIsResuming } from '../data/use-is-resuming';
import { navigationRef } from '../shell/navigation-ref';
import { useScheme } from '../ui/color-scheme';
import { unsettleControls } from '../ui/steady-press';
import { useTheme } from '../ui/theme';
import { usePreloadedOrdering } from './lazy-parts';
import { linking } from './linking';
import { RootNavigator } from './root-navigator';
import { SignedInDuties } from './signed-in-duties';
import { UpdateNotice } from './update-notice';

export function AppNavigation() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const userId = useSession((state) => state.user?.id);
  useBackgroundSync();
  usePreloadedOrdering();
  if (useIsResuming()) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onStateChange={unsettleControls}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <View style={{ backgroundColor: colors.ground }}>
        {userId && <SignedInDuties key={userId} />}
        <UpdateNotice />
      </View>
      {/* Its own provider, so that a screen under the alarm's bar adds no second gap for the notch. */}
      <SafeAreaProvider>
        <RootNavigator />
      </SafeAreaProvider>
    </NavigationContainer>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useBackgroundSync } from '../data/use-background-sync';
import { useTheme } from '../ui/theme';
import { linking } from './linking';
import { RootNavigator } from './root-navigator';

export function AppNavigation() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useBackgroundSync();

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

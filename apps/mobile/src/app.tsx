import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './data/query-client';
import './i18n';
import { AppNavigation } from './navigation/app-navigation';
import { ToastHost } from './platform/toast';
import { CrashScreen } from './shell/crash-screen';
import { DialogHost } from './ui/dialog-host';
import { TapShield } from './ui/tap-shield';

export function App() {
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <AppNavigation />
        </ErrorBoundary>
      </PersistQueryClientProvider>
      <TapShield />
      <DialogHost />
      <ToastHost />
      <StatusBar style="auto" />
    </SafeAreaProvider>
  );
}

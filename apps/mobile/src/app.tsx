import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useConnection } from './data/connection';
import { persistOptions, queryClient } from './data/query-client';
import { reportPosition } from './features/rider/deliveries/report-position';
import './i18n';
import { AppNavigation } from './navigation/app-navigation';
import { setLocationHandler } from './platform/location-sharing';
// From the start, so that the tap on Sign in is the gesture that lets a browser ring.
import './platform/sound';
import { CrashScreen } from './shell/crash-screen';
import { TooOldScreen } from './shell/too-old-screen';
import { SchemeProvider } from './ui/color-scheme';
import { DialogHost } from './ui/dialog-host';
import { Toasts } from './ui/toasts';

// A phone may wake the app with no screen, only to hand it a rider's position.
setLocationHandler(reportPosition);

export function App() {
  const isTooOld = useConnection((state) => state.isTooOld);
  return (
    <SchemeProvider>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            {isTooOld ? <TooOldScreen /> : <AppNavigation />}
          </ErrorBoundary>
        </PersistQueryClientProvider>
        <DialogHost />
        <Toasts />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </SchemeProvider>
  );
}

import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../ui/error-state';
import { Screen } from '../ui/screen';

/** In place of a blank screen. The cart and the queue are on disk, so starting over loses nothing. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState message={t('errors.unexpected')} onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}

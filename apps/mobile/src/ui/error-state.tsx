import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** What happened, in words that a customer understands. */
  message: string;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title={title ?? t('common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../data/connection';
import { Banner } from '../ui/banner';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('errors.offline.title')}
      message={t('errors.offline.message')}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useGoBack } from '../../../shell/use-go-back';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { AccountDetails } from './account-details';

export function AccountScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  return (
    <Screen
      header={<Header title={t('profile.title')} onBack={goBack} />}
      banner={<OfflineBanner />}
    >
      <AccountDetails />
    </Screen>
  );
}

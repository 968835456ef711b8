import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/use-go-back';
import { OfflineBanner } from '../../shell/offline-banner';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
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

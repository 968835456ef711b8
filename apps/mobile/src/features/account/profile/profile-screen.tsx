import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { useWorkplaceIfAny } from '../../../data/workplace';
import { openKitchen } from '../../../shell/navigation-ref';
import { OfflineBanner } from '../../../shell/offline-banner';
import { Header } from '../../../ui/header';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { AccountDetails } from './account-details';

export function ProfileScreen({ addresses }: { addresses: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstPlace] = useUser().memberships;
  const workplace = useWorkplaceIfAny() ?? firstPlace;

  return (
    <Screen header={<Header title={t('profile.title')} />} banner={<OfflineBanner />}>
      <AccountDetails>
        {addresses}
        <ListCard>
          {workplace ? (
            <ListRow
              icon={Store}
              title={t('profile.toKitchen', { name: workplace.restaurantName })}
              onPress={openKitchen}
            />
          ) : (
            <ListRow
              icon={Store}
              title={t('profile.openRestaurant')}
              onPress={() => navigation.navigate('Setup')}
            />
          )}
        </ListCard>
      </AccountDetails>
    </Screen>
  );
}

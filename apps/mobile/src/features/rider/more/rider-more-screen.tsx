import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { OfflineBanner } from '../../../shell/offline-banner';
import { Header } from '../../../ui/header';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { CashRow } from '../../common/cash/cash-row';
import { PersonalRows } from '../../common/identity/personal-rows';

/** For a member who works in no kitchen. */
export function RiderMoreScreen() {
  const { t } = useTranslation();
  const { memberships } = useUser();

  return (
    <Screen header={<Header title={t('more.title')} />} banner={<OfflineBanner />}>
      <ListCard>
        <CashRow />
      </ListCard>
      <PersonalRows />
      <Section title={t('rider.places')}>
        <ListCard>
          {memberships.map(({ restaurantId, restaurantName, isRider }) => (
            <ListRow
              key={restaurantId}
              icon={Store}
              title={restaurantName}
              subtitle={t(isRider ? 'staff.isRider' : 'rider.noJob')}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

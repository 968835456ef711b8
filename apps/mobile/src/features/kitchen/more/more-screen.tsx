import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../../data/connection';
import { menuQuery } from '../../../data/menu';
import { useUser } from '../../../data/session-state';
import { chooseWorkplace, useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Header } from '../../../ui/header';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Select } from '../../../ui/select';
import { Stack } from '../../../ui/stack';
import { SwitchRow } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { OpenState } from '../../common/restaurant/open-state';
import { useKitchen } from '../rush/use-kitchen';
import { ClosingUp } from './closing-up';
import { RunningTheRestaurant } from './running-the-restaurant';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, memberships } = useUser();
  const { restaurantId, restaurantName } = useWorkplace();
  const restaurant = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() }).data
    ?.restaurant;
  const { kitchen, pause } = useKitchen();
  const workplaces = memberships.map((place) => ({
    value: place.restaurantId,
    label: place.restaurantName,
  }));

  const daily = (
    <>
      {' '}
      <Card>
        <Row gap="md">
          <Picture uri={pictureUri(restaurant?.logoUrl ?? null)} name={restaurantName} size="md" />
          <Stack gap="xs" fills>
            <Text variant="heading">{restaurantName}</Text>
            {restaurant && <OpenState restaurant={restaurant} />}
          </Stack>
        </Row>
        {kitchen && (
          <SwitchRow
            label={t('more.pause')}
            hint={t('more.pauseHint')}
            isChecked={kitchen.isPaused}
            onChange={(isPaused) => pause({ isPaused })}
          />
        )}
      </Card>
      {workplaces.length > 1 && (
        <Select
          label={t('more.workplace')}
          options={workplaces}
          value={restaurantId}
          onChange={chooseWorkplace}
        />
      )}
      <ClosingUp />
    </>
  );
  const occasional = (
    <>
      <RunningTheRestaurant />{' '}
      <ListCard>
        <ListRow
          icon={ShoppingBag}
          title={t('more.orderFood')}
          onPress={() => navigation.reset({ routes: [{ name: 'Ordering' }] })}
        />
        <ListRow
          icon={UserRound}
          title={t('profile.title')}
          subtitle={name}
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
      <Text variant="small" tone="muted">
        {t('profile.notice')}
      </Text>
    </>
  );

  return (
    <Screen width="wide" header={<Header title={t('more.title')} />} banner={<OfflineBanner />}>
      <Columns main={daily} side={occasional} />
    </Screen>
  );
}

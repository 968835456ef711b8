import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { pictureUri } from '../../../data/connection';
import { menuQuery } from '../../../data/menu';
import { chooseWorkplace, useKitchens, useWorkplace } from '../../../data/workplace';
import { OfflineBanner } from '../../../shell/offline-banner';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Header } from '../../../ui/header';
import { Picture } from '../../../ui/picture';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Select } from '../../../ui/select';
import { Stack } from '../../../ui/stack';
import { SwitchRow } from '../../../ui/switch';
import { Text } from '../../../ui/text';
import { PersonalRows } from '../../common/identity/personal-rows';
import { OpenState } from '../../common/restaurant/open-state';
import { useKitchen } from '../rush/use-kitchen';
import { ClosingUp } from './closing-up';
import { RunningTheRestaurant } from './running-the-restaurant';

export function MoreScreen() {
  const { t } = useTranslation();
  const { restaurantId, restaurantName } = useWorkplace();
  const restaurant = useQuery({ ...menuQuery(restaurantId), enabled: useIsFocused() }).data
    ?.restaurant;
  const { kitchen, pause } = useKitchen();
  const workplaces = useKitchens().map((place) => ({
    value: place.restaurantId,
    label: place.restaurantName,
  }));

  const daily = (
    <>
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
      <RunningTheRestaurant />
      <PersonalRows />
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

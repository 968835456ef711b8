import type { NearbyRestaurant } from '@food-delivery/contract';
import { foldText, matchesSearch } from '@food-delivery/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../data/server-info';
import { OfflineBanner } from '../../shell/offline-banner';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { EmptyState } from '../../ui/empty-state';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { useBreakpoint } from '../../ui/use-breakpoint';
import { useCartBar } from '../cart/use-cart-bar';
import { ActiveOrders } from './active-orders';
import { AddressBar } from './address-bar';
import { NearbyView } from './nearby-view';
import { RestaurantCard } from './restaurant-card';

const COLUMNS = { phone: 1, tablet: 2, desktop: 3 };

export function HomeScreen() {
  return (
    <Screen
      isFixed
      width="wide"
      header={<AddressBar />}
      banner={<OfflineBanner />}
      footer={useCartBar()}
    >
      <NearbyView>{(restaurants) => <Restaurants restaurants={restaurants} />}</NearbyView>
    </Screen>
  );
}

/** The whole list is on the device, so searching it is instant and works offline. */
function Restaurants({ restaurants }: { restaurants: NearbyRestaurant[] }) {
  const { t } = useTranslation();
  const isDemo = useServerInfo()?.isDemo;
  const columns = COLUMNS[useBreakpoint()];
  const [filter, setFilter] = useState<{ q: string; cuisine?: string }>({ q: '' });
  const cuisines = [
    ...new Map(restaurants.map(({ cuisine }) => [foldText(cuisine), cuisine])).values(),
  ].sort();

  if (restaurants.length === 0)
    return <EmptyState icon={Store} title={t('home.noneTitle')} message={t('home.noneMessage')} />;

  return (
    <LongList
      items={restaurants.filter((restaurant) => matchesSearch(restaurant, filter))}
      keyOf={({ id }) => id}
      columns={columns}
      header={
        <>
          <ActiveOrders />
          <SearchField
            label={t('home.search')}
            value={filter.q}
            onChangeText={(q) => setFilter({ ...filter, q })}
          />
          <ChipRow label={t('home.cuisines')}>
            {[undefined, ...cuisines].map((cuisine) => (
              <Chip
                key={cuisine ?? ''}
                label={cuisine ?? t('home.all')}
                isSelected={cuisine === filter.cuisine}
                onPress={() => setFilter({ ...filter, cuisine })}
              />
            ))}
          </ChipRow>
          {isDemo && (
            <Text variant="small" tone="muted">
              {t('home.demo')}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t('home.noMatchTitle')}
          action={{ label: t('home.showAll'), onPress: () => setFilter({ q: '' }) }}
        />
      }
    >
      {(restaurant) => <RestaurantCard restaurant={restaurant} />}
    </LongList>
  );
}

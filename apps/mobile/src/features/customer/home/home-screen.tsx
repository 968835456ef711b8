import type { Address } from '@food-delivery/contract';
import { compareRestaurants, findByWords, hasCuisine, searchedTextOf } from '@food-delivery/domain';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../../data/server-info';
import { OfflineBanner } from '../../../shell/offline-banner';
import { QueryView } from '../../../shell/query-view';
import { useSettled } from '../../../shell/use-settled';
import { EmptyState } from '../../../ui/empty-state';
import { HeartToggle } from '../../../ui/heart-toggle';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useBreakpoint } from '../../../ui/use-breakpoint';
import { cart } from '../../common/cart/cart';
import { useCartBar } from '../../common/cart/use-cart-bar';
import { useFavouriteIds } from '../restaurant/use-favourites';
import { ActiveOrders } from './active-orders';
import { AddressBar } from './address-bar';
import { AddressGate, PADDED_SKELETON } from './address-gate';
import { type FilterProps, NO_FILTER } from './home-filter';
import { HomeFilters } from './home-filters';
import { OrderAgain } from './order-again';
import { RestaurantCard } from './restaurant-card';
import { useNearby } from './use-nearby';

const COLUMNS = { phone: 1, tablet: 2, desktop: 3 };

export function HomeScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const favourites = (
    <HeartToggle
      label={t('home.favourites')}
      isChecked={filter.isFavourite === true}
      onChange={(isFavourite) => setFilter({ ...filter, isFavourite })}
    />
  );

  return (
    <Screen
      isFixed
      width="wide"
      header={<AddressBar>{favourites}</AddressBar>}
      banner={<OfflineBanner />}
      footer={useCartBar()}
    >
      <AddressGate>
        {(address) => <Restaurants address={address} filter={filter} onChange={setFilter} />}
      </AddressGate>
    </Screen>
  );
}

/** Names and cuisines are searched on the device, at once and offline. The server's finds follow. */
function Restaurants({ address, filter: wanted, onChange }: FilterProps & { address: Address }) {
  const { t } = useTranslation();
  const columns = COLUMNS[useBreakpoint()];
  const fulfilment = cart.use((state) => state.fulfilment);
  const favouriteIds = useFavouriteIds();
  const isDemo = useServerInfo()?.isDemo;
  const q = wanted.q.trim();
  const asked = useSettled(q);
  const all = useNearby(address, { fulfilment });
  const search = useNearby(address, { fulfilment, q: asked });
  // A cuisine filters only while its chip is there to turn it off.
  const hasChip = all.data?.some((restaurant) => hasCuisine(restaurant, wanted.cuisine));
  const filter = hasChip ? wanted : { ...wanted, cuisine: undefined };

  const isBrowsing = !q && !filter.cuisine && !filter.isFavourite;
  const isAnswered = asked === q && !search.isPlaceholderData;
  const matches =
    q && isAnswered && search.data ? search.data : findByWords(all.data ?? [], q, searchedTextOf);
  const shown = matches
    .filter(
      (restaurant) =>
        hasCuisine(restaurant, filter.cuisine) &&
        (!filter.isFavourite || favouriteIds.includes(restaurant.id)),
    )
    .sort(compareRestaurants(filter.sort));

  function emptyState() {
    const showAll = { label: t('home.showAll'), onPress: () => onChange(NO_FILTER) };
    if (q && (asked !== q || search.isFetching)) return PADDED_SKELETON;
    if (all.data?.length === 0)
      return (
        <EmptyState
          icon={Store}
          title={t(fulfilment === 'pickup' ? 'pickup.none' : 'home.noneTitle')}
          message={t('home.noneMessage')}
        />
      );
    if (q && !(isAnswered && search.data))
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('home.notSearchedTitle')}
          message={t('home.notSearchedMessage')}
          action={
            search.isPaused
              ? showAll
              : { label: t('common.retry'), onPress: () => void search.refetch() }
          }
        />
      );
    return (
      <EmptyState
        icon={filter.isFavourite ? Heart : SearchX}
        title={t('home.noMatchTitle')}
        message={filter.isFavourite ? t('home.favouritesHint') : undefined}
        action={showAll}
      />
    );
  }

  return (
    <LongList
      items={shown}
      keyOf={({ id }) => id}
      columns={columns}
      header={
        <>
          <HomeFilters restaurants={all.data ?? []} filter={filter} onChange={onChange} />
          <ActiveOrders />
          {isBrowsing && <OrderAgain />}
          {isBrowsing && isDemo && (
            <Text variant="small" tone="muted">
              {t('home.demo')}
            </Text>
          )}
        </>
      }
      empty={
        <QueryView query={all} skeleton={PADDED_SKELETON}>
          {emptyState}
        </QueryView>
      }
    >
      {(restaurant) => <RestaurantCard restaurant={restaurant} />}
    </LongList>
  );
}

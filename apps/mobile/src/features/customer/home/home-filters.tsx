import type { NearbyRestaurant } from '@food-delivery/contract';
import { foldText, RESTAURANT_SORTS, type RestaurantSort } from '@food-delivery/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { RadioGroup } from '../../../ui/radio-group';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { cart } from '../../common/cart/cart';
import type { FilterProps } from './home-filter';

interface HomeFiltersProps extends FilterProps {
  restaurants: NearbyRestaurant[];
}

export function HomeFilters({ restaurants, filter, onChange }: HomeFiltersProps) {
  const { t } = useTranslation();
  const isPickup = cart.use(({ fulfilment }) => fulfilment === 'pickup');
  const [isSorting, setIsSorting] = useState(false);
  const cuisines = [
    ...new Map(restaurants.map(({ cuisine }) => [foldText(cuisine), cuisine])).values(),
  ].sort();
  const sorts = RESTAURANT_SORTS.map((value) => ({ value, label: t(`home.sort.${value}`) }));

  const isChosen = (cuisine: string) => foldText(cuisine) === foldText(filter.cuisine ?? '');

  function sortBy(sort: RestaurantSort) {
    setIsSorting(false);
    onChange({ ...filter, sort });
  }

  return (
    <Stack gap="xs">
      <SearchField
        label={t('home.search')}
        value={filter.q}
        maxLength={80}
        onChangeText={(q) => onChange({ ...filter, q })}
      />
      <ChipRow label={t('home.filters')}>
        <Chip
          icon={ArrowUpDown}
          label={t(`home.sort.${filter.sort}`)}
          onPress={() => setIsSorting(true)}
        />
        <Chip
          role="checkbox"
          icon={ShoppingBag}
          label={t('pickup.way.pickup')}
          isSelected={isPickup}
          onPress={() => cart.update(() => ({ fulfilment: isPickup ? 'delivery' : 'pickup' }))}
        />
        {cuisines.map((cuisine) => (
          <Chip
            key={cuisine}
            role="checkbox"
            label={cuisine}
            isSelected={isChosen(cuisine)}
            onPress={() =>
              onChange({ ...filter, cuisine: isChosen(cuisine) ? undefined : cuisine })
            }
          />
        ))}
      </ChipRow>
      <Sheet title={t('home.sortTitle')} isOpen={isSorting} onClose={() => setIsSorting(false)}>
        <RadioGroup
          label={t('home.sortTitle')}
          options={sorts}
          value={filter.sort}
          onChange={sortBy}
        />
      </Sheet>
    </Stack>
  );
}

import type { Place } from '@food-delivery/contract';
import type { Point } from '@food-delivery/domain';
import Building2 from 'lucide-react-native/icons/building-2';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../../ui/banner';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { SearchField } from '../../../ui/search-field';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { usePlaceIndex } from './use-place-index';

const ICONS = { street: Signpost, landmark: Landmark, barangay: MapPin, city: Building2 };

const whereIs = ({ name, area, city }: Place) =>
  [...new Set([area, city])].filter((part) => part && part !== name);

/** `Rizal Street, Poblacion, San Isidro`. */
export const addressLineOf = (place: Place) => [place.name, ...whereIs(place)].join(', ');

export function PlaceSearch({
  near: { lat, lng },
  onPick,
}: {
  near: Point;
  onPick: (place: Place) => void;
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const { data: index, isError, refetch } = usePlaceIndex();
  const places = useMemo(() => index?.search(query, { lat, lng }) ?? [], [index, query, lat, lng]);
  const isSearching = typed.trim().length > 1;

  const pick = useCallback(
    (place: Place) => {
      Keyboard.dismiss();
      setTyped('');
      onPick(place);
    },
    [onPick],
  );

  const absence = index ? t('map.noResults') : t('map.searching');
  return (
    <Stack gap="sm">
      <SearchField label={t('map.search')} value={typed} onChangeText={setTyped} maxLength={100} />
      {isSearching && places.length > 0 && (
        <ListCard>
          {places.map((place, rank) => (
            <Result key={rank} place={place} onPick={pick} />
          ))}
        </ListCard>
      )}
      {isSearching && isError && !index ? (
        <Banner
          tone="warning"
          message={t('map.searchFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      ) : (
        isSearching && (
          <Text variant="small" tone="muted">
            {places.length > 0 ? index?.credit : absence}
          </Text>
        )
      )}
    </Stack>
  );
}

/** Memoised, since a letter is drawn before its results, and most letters leave them as they were. */
const Result = memo(function Result({
  place,
  onPick,
}: {
  place: Place;
  onPick: (place: Place) => void;
}) {
  return (
    <ListRow
      icon={ICONS[place.kind]}
      title={place.name}
      subtitle={whereIs(place).join(', ')}
      onPress={() => onPick(place)}
    />
  );
});

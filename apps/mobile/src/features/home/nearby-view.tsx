import { type Address, everyPage, type NearbyRestaurant } from '@food-delivery/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { QueryView } from '../../shell/query-view';
import { EmptyState } from '../../ui/empty-state';
import { SkeletonList } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { useAddresses, useDeliveryAddress } from '../addresses/use-addresses';

const REFRESH_MS = 60_000;

interface NearbyViewProps {
  children: (restaurants: NearbyRestaurant[]) => ReactNode;
}

const skeleton = (
  <Stack padding="lg">
    <SkeletonList />
  </Stack>
);

/** The restaurants that deliver to the chosen address, or the way to add an address. */
export function NearbyView({ children }: NearbyViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addresses = useAddresses();
  const address = useDeliveryAddress();
  if (address) return <Nearby address={address}>{children}</Nearby>;

  const action = {
    label: t('addresses.addAnother'),
    onPress: () => navigation.navigate('AddressEdit'),
  };
  return (
    <QueryView query={addresses} skeleton={skeleton}>
      {() => (
        <EmptyState
          icon={MapPinPlus}
          title={t('addresses.add')}
          message={t('addresses.addMessage')}
          action={action}
        />
      )}
    </QueryView>
  );
}

function Nearby({ address: { lat, lng }, children }: NearbyViewProps & { address: Address }) {
  const query = useQuery({
    queryKey: ['nearby', lat, lng],
    queryFn: () =>
      everyPage((cursor) => api.listRestaurants({ query: { lat, lng, cursor, limit: 200 } })),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
  return (
    <QueryView query={query} skeleton={skeleton}>
      {children}
    </QueryView>
  );
}

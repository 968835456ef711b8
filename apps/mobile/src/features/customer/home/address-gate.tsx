import type { Address } from '@food-delivery/contract';
import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView } from '../../../shell/query-view';
import { EmptyState } from '../../../ui/empty-state';
import { SkeletonList } from '../../../ui/skeleton';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/tokens';
import { useAddresses, useDeliveryAddress } from '../addresses/use-addresses';
import { ActiveOrders } from './active-orders';

export const PADDED_SKELETON = (
  <Stack padding="lg">
    <SkeletonList />
  </Stack>
);

/** Gives its children the chosen address, or shows the way to add one, under any order for pickup. */
export function AddressGate({ children }: { children: (address: Address) => ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addresses = useAddresses();
  const address = useDeliveryAddress();

  if (address) return children(address);
  const action = {
    label: t('addresses.addAnother'),
    onPress: () => navigation.navigate('AddressEdit'),
  };
  return (
    <QueryView query={addresses} skeleton={PADDED_SKELETON}>
      {() => (
        <ScrollView contentContainerStyle={styles.page}>
          <ActiveOrders />
          <EmptyState
            icon={MapPinPlus}
            title={t('addresses.add')}
            message={t('addresses.addMessage')}
            action={action}
          />
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, paddingHorizontal: space.lg } });

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../ui/field-error';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { AddressSheet } from '../addresses/address-sheet';
import { useDeliveryAddress } from '../addresses/use-addresses';

export function DeliveryAddress({ isOutOfRange }: { isOutOfRange: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useDeliveryAddress();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Section title={t('addresses.deliverTo')}>
      <ListCard>
        <ListRow
          icon={MapPin}
          tone="accent"
          title={address?.label ?? t('addresses.add')}
          subtitle={address?.line}
          onPress={() => (address ? setIsChoosing(true) : navigation.navigate('AddressEdit'))}
        />
      </ListCard>
      {isOutOfRange && <FieldError message={t('checkout.tooFar')} />}
      <AddressSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </Section>
  );
}

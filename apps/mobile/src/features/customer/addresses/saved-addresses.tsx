import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useAddresses } from './use-addresses';

export function SavedAddresses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: addresses = [] } = useAddresses();

  return (
    <Section title={t('addresses.title')}>
      <ListCard>
        {addresses.map(({ id, label, line }) => (
          <ListRow
            key={id}
            icon={MapPin}
            title={label}
            subtitle={line}
            onPress={() => navigation.navigate('AddressEdit', { addressId: id })}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accent"
          title={t('addresses.addAnother')}
          onPress={() => navigation.navigate('AddressEdit')}
        />
      </ListCard>
    </Section>
  );
}

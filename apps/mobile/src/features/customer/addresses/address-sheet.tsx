import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { RadioGroup } from '../../../ui/radio-group';
import { Sheet } from '../../../ui/sheet';
import { chooseAddress, useAddresses, useDeliveryAddress } from './use-addresses';

export function AddressSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: addresses = [] } = useAddresses();
  const chosen = useDeliveryAddress();

  function add() {
    onClose();
    navigation.navigate('AddressEdit');
  }

  return (
    <Sheet
      title={t('addresses.deliverTo')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button label={t('addresses.addAnother')} icon={Plus} variant="secondary" onPress={add} />
      }
    >
      <RadioGroup
        label={t('addresses.title')}
        options={addresses.map(({ id, label, line }) => ({ value: id, label, hint: line }))}
        value={chosen?.id}
        onChange={(id) => {
          chooseAddress(id);
          onClose();
        }}
      />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { ListRow } from '../../../ui/list-row';
import { useCashTotal } from './use-cash';

export function CashRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const held = useCashTotal();

  return (
    <ListRow
      icon={Banknote}
      title={t('cash.title')}
      subtitle={held > 0 ? t('cash.toHandOver', { amount: money(held) }) : undefined}
      onPress={() => navigation.navigate('Cash')}
    />
  );
}

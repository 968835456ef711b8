import { sumOf } from '@food-delivery/domain';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../data/workplace';
import { useMoney } from '../../../shell/use-money';
import { Count } from '../../../ui/count';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useCashHolders } from '../../common/cash/use-cash';
import { useUnsettledCount } from '../../common/order-actions/use-unsettled';

/** What is gone through at the end of a day. */
export function ClosingUp() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { isOwner } = useWorkplace();
  const held = sumOf(useCashHolders().data?.map(({ amount }) => amount) ?? []);
  const unsettled = useUnsettledCount();

  return (
    <Section title={t('more.closingUp')}>
      <ListCard>
        <ListRow
          icon={Banknote}
          title={t('cash.title')}
          subtitle={held > 0 ? t('cash.toHandOver', { amount: money(held) }) : undefined}
          onPress={() => navigation.navigate('Cash')}
        />
        {isOwner && (
          <ListRow
            icon={Scale}
            title={t('settle.title')}
            trailing={unsettled > 0 && <Count value={unsettled} />}
            onPress={() => navigation.navigate('Settle')}
          />
        )}
        <ListRow
          icon={ReceiptText}
          title={t('receipts.title')}
          onPress={() => navigation.navigate('Receipts')}
        />
        <ListRow
          icon={Search}
          title={t('pastOrders.title')}
          onPress={() => navigation.navigate('PastOrders')}
        />
      </ListCard>
    </Section>
  );
}

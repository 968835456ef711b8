import { lacksReceipt } from '@food-delivery/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useOrderSearch } from '../../../data/orders';
import { useWorkplace } from '../../../data/workplace';
import { Count } from '../../../ui/count';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { CashRow } from '../../common/cash/cash-row';
import { useUnsettledCount } from '../../common/order-actions/use-unsettled';

/** What is gone through at the end of a day. */
export function ClosingUp() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restaurantId, isOwner } = useWorkplace();
  const receipts = useOrderSearch(restaurantId, { needs: 'receipt' }, { enabled: useIsFocused() });
  const toIssue = receipts.data?.filter(lacksReceipt).length ?? 0;
  const unsettled = useUnsettledCount();

  return (
    <Section title={t('more.closingUp')}>
      <ListCard>
        {isOwner && (
          <ListRow
            icon={ListChecks}
            title={t('closing.title')}
            subtitle={t('closing.hint')}
            onPress={() => navigation.navigate('Closing')}
          />
        )}
        <CashRow />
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
          trailing={toIssue > 0 && <Count value={toIssue} hasMore={receipts.hasNextPage} />}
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

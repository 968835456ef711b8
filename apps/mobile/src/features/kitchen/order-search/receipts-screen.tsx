import type { Order } from '@food-delivery/contract';
import { lacksReceipt, ORDER_COMMANDS } from '@food-delivery/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';
import { useContractForm } from '../../../forms/use-contract-form';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { QueueNotices } from '../../common/order-actions/queue-notices';
import { FoundOrders } from './found-orders';
import { recordReceipt } from './record-receipt';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');

  return (
    <Screen
      isFixed
      header={<Header title={t('receipts.title')} onBack={goBack} />}
      banner={<QueueNotices />}
    >
      <FoundOrders
        filter={{ needs: 'receipt' }}
        isListed={lacksReceipt}
        empty={
          <EmptyState
            icon={ReceiptText}
            tone="success"
            title={t('receipts.emptyTitle')}
            message={t('receipts.emptyMessage')}
          />
        }
      >
        {(order) => <QuickEntry order={order} />}
      </FoundOrders>
    </Screen>
  );
}

function QuickEntry({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { control, submitWith, isSubmitting } = useContractForm(
    ORDER_COMMANDS.recordReceipt.route.body,
    {
      receiptIssued: true,
      receiptNumber: order.receiptNumber,
    },
  );
  const submit = submitWith((receipt) => recordReceipt(order, receipt));

  return (
    <Row align="flex-end">
      <Stack fills>
        <FormTextField
          control={control}
          name="receiptNumber"
          label={t('orderDetail.receiptNumber')}
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      </Stack>
      <Button
        label={t('receipts.issued')}
        aria-label={t('board.actionOn', { action: t('receipts.issued'), number: order.number })}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Row>
  );
}

import type { Order } from '@food-delivery/contract';
import { isLostSale } from '@food-delivery/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../data/server-info';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';

const TONES = {
  cashDue: 'warning',
  collected: 'success',
  pending: 'warning',
  paid: 'success',
  nothingPaid: 'neutral',
  refundDue: 'warning',
  refunded: 'info',
} as const;

function stateOf({
  status,
  paymentMethod,
  paymentStatus,
  refundStatus,
}: Order): keyof typeof TONES {
  if (isLostSale(status)) {
    if (refundStatus === null) return 'nothingPaid';
    return refundStatus === 'due' ? 'refundDue' : 'refunded';
  }
  if (paymentStatus === 'paid' || paymentStatus === 'collected') return paymentStatus;
  return paymentMethod === 'cod' ? 'cashDue' : 'pending';
}

export function PaymentState({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isTest = useServerInfo()?.payments === 'test' && order.paymentMethod === 'online';
  const state = stateOf(order);
  const strayRefund = isLostSale(order.status) ? null : order.refundStatus;

  return (
    <Row wraps>
      <Badge
        label={t(`orderRecord.payment.${state}`)}
        tone={TONES[state]}
        icon={order.paymentMethod === 'cod' ? Banknote : CreditCard}
      />
      {strayRefund && (
        <Badge
          tone="info"
          label={t(
            `orderRecord.payment.${strayRefund === 'due' ? 'strayRefundDue' : 'strayRefunded'}`,
          )}
        />
      )}
      {isTest && <Badge label={t('orderRecord.payment.test')} />}
    </Row>
  );
}

import type { Order } from '@food-delivery/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Fact } from '../../../ui/fact';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { IdClaim } from '../../common/order-display/id-claim';
import { OrderLines } from '../../common/order-display/order-lines';
import { OrderTotals } from '../../common/order-display/order-totals';
import { PaymentState } from '../../common/order-display/payment-state';

export function CustomerRecord({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { addressSnapshot: address, note } = order;

  return (
    <Section title={t('orderRecord.title')} subtitle={formatDateTime(order.placedAt)}>
      <Card gap="lg">
        <OrderLines order={order} />
        <IdClaim order={order} />
        <Divider />
        <OrderTotals order={order} />
        <PaymentState order={order} />
        <Divider />
        {address && (
          <Fact icon={MapPin} label={[address.line, address.notes].filter(Boolean).join(' · ')} />
        )}
        {note ? <Fact icon={MessageSquareText} label={note} /> : null}
      </Card>
      <Text variant="small" tone="muted">
        {t('orderRecord.notice')}
      </Text>
    </Section>
  );
}

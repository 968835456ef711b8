import { isCooking, lacksReceipt } from '@food-delivery/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { ShownOrder } from '../../../data/pending-orders';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/row';
import { describeAction } from './describe-action';
import { StageBadge } from './stage-badge';

export function OrderBadges({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wraps>
      <StageBadge order={order} />
      {order.fulfilment === 'pickup' &&
        order.status !== 'ready' &&
        order.status !== 'delivered' && (
          <Badge tone="info" isSolid icon={ShoppingBag} label={t('pickup.way.pickup')} />
        )}
      {lacksReceipt(order) && (
        <Badge tone="warning" isSolid icon={TriangleAlert} label={t('board.noReceipt')} />
      )}
      {order.cancelReason === 'failed-delivery' && (
        <Badge tone="danger" label={describeAction('failDelivery', order, t)} />
      )}
      {order.delayMinutes > 0 && isCooking(order.status) && (
        <Badge tone="warning" label={t('board.delayed', { count: order.delayMinutes })} />
      )}
      {order.isPending && <Badge icon={CloudUpload} label={t('board.queued')} />}
    </Row>
  );
}

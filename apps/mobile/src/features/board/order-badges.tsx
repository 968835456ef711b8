import { lacksReceipt } from '@food-delivery/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { ShownOrder } from '../../data/pending-orders';
import { Badge, StatusBadge } from '../../ui/badge';
import { Row } from '../../ui/row';

export function OrderBadges({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wraps>
      <StatusBadge status={order.status} />
      {lacksReceipt(order) && (
        <Badge tone="warning" isSolid icon={TriangleAlert} label={t('board.noReceipt')} />
      )}
      {order.isPending && <Badge icon={CloudUpload} label={t('board.queued')} />}
    </Row>
  );
}

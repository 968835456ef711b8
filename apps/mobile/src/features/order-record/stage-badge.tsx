import type { Order } from '@food-delivery/contract';
import { awaitsPayment, type Fulfilment, type OrderStatus, stageOf } from '@food-delivery/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../../ui/badge';

export function describeStatus(status: OrderStatus, fulfilment: Fulfilment, t: TFunction): string {
  const isWordedApart = fulfilment === 'pickup' && (status === 'ready' || status === 'delivered');
  return isWordedApart ? t(`pickup.status.${status}`) : t(`common.status.${status}`);
}

export function describeStage(order: Order, t: TFunction): string {
  const stage = stageOf(order);
  return stage === 'unpaid' || stage === 'claimed'
    ? t(`tracking.${stage}`)
    : describeStatus(stage, order.fulfilment, t);
}

export function StageBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  return awaitsPayment(order) ? (
    <Badge tone="warning" label={describeStage(order, t)} />
  ) : (
    <StatusBadge status={order.status} label={describeStage(order, t)} />
  );
}

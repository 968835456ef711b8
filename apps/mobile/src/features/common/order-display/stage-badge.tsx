import type { Order } from '@food-delivery/contract';
import { awaitsPayment, stageOf } from '@food-delivery/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { describeStatus } from '../../../i18n/language';
import { Badge, StatusBadge } from '../../../ui/badge';

export function describeStage(order: Order, t: TFunction): string {
  const stage = stageOf(order);
  return stage === 'unpaid' || stage === 'claimed'
    ? t(`tracking.${stage}`)
    : describeStatus(stage, order.fulfilment);
}

export function StageBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  return awaitsPayment(order) ? (
    <Badge tone="warning" label={describeStage(order, t)} />
  ) : (
    <StatusBadge status={order.status} label={describeStage(order, t)} />
  );
}

import type { Order } from '@food-delivery/contract';
import { awaitsPayment, type OrderStatus, stageOf } from '@food-delivery/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { describeStatus } from '../../../i18n/language';
import { Badge, StatusBadge } from '../../../ui/badge';

/** A voided order keeps its status, but must not look like a delivery that went well. */
export const hueOf = ({ status, voidedAt }: Order): OrderStatus =>
  voidedAt ? 'cancelled' : status;

export function describeStage(order: Order, t: TFunction): string {
  if (order.voidedAt) return t('settle.voided');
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
    <StatusBadge status={hueOf(order)} label={describeStage(order, t)} />
  );
}

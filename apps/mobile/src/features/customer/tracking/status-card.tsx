import type { Order, RiderLocation } from '@food-delivery/contract';
import { awaitsIdCheck, awaitsPayment, isCooking, stageOf } from '@food-delivery/domain';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../i18n/format-time';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { OrderProgress } from '../../common/order-display/order-progress';
import { describeStage, hueOf } from '../../common/order-display/stage-badge';
import { ArrivalTime } from './arrival-time';
import { MoneyNews } from './money-news';

function detailOf(order: Order, t: TFunction): string {
  const stage = stageOf(order);
  if (stage === 'rejected') return t('tracking.rejected', { reason: order.rejectReason });
  if (stage === 'cancelled')
    return t(`tracking.cancelled.${order.cancelReason ?? 'customer'}`, {
      reason: order.cancelNote,
    });
  if (order.voidedAt) return t('tracking.voided');
  if (stage === 'ready' && order.fulfilment === 'pickup')
    return t('pickup.come', { number: order.number });
  if (stage === 'out' && order.riderName)
    return t('tracking.outWithRider', { name: order.riderName });
  if ((stage === 'unpaid' || stage === 'claimed' || stage === 'placed') && order.expiresAt) {
    const deadline = t(`tracking.cancelsAt.${stage}`, { time: formatTime(order.expiresAt) });
    return `${t(`tracking.detail.${stage}`)} ${deadline}`;
  }
  return t(`tracking.detail.${stage}`);
}

interface StatusCardProps {
  order: Order;
  rider: RiderLocation | null;
  children: ReactNode;
}

/** Where the order stands and when it arrives, large enough to read at a glance. */
export function StatusCard({ order, rider, children }: StatusCardProps) {
  const { t } = useTranslation();
  const isUnderWay = order.closedAt === null && !awaitsPayment(order);

  return (
    <Card status={isUnderWay ? undefined : hueOf(order)}>
      <Stack gap="xs" aria-live="polite">
        <Text variant={awaitsPayment(order) ? 'title' : 'display'} headingLevel={2}>
          {describeStage(order, t)}
        </Text>
        <Text tone="muted">{detailOf(order, t)}</Text>
      </Stack>
      {isUnderWay && <OrderProgress order={order} />}
      {order.closedAt === null && <ArrivalTime order={order} rider={rider} />}
      {order.delayMinutes > 0 && isCooking(order.status) && (
        <Banner
          tone="warning"
          icon={Clock}
          message={t('tracking.delayed', { count: order.delayMinutes })}
        />
      )}
      <MoneyNews order={order} />
      {isUnderWay && awaitsIdCheck(order) && (
        <Banner icon={IdCardIcon} message={t('idDiscount.haveIdReady')} />
      )}
      {children}
    </Card>
  );
}

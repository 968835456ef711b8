import type { Order } from '@food-delivery/contract';
import { ACTIVE_STATUSES, isLostSale, type OrderStatus } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../i18n/format-time';
import { describeStatus } from '../../../i18n/language';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Timeline, type TimelineStep } from '../../../ui/timeline';
import { stepsOf } from '../../common/order-display/order-progress';

function stepState({ status, timeline }: Order, step: OrderStatus): TimelineStep['state'] {
  if (!timeline[step]) return 'upcoming';
  if (step !== status || step === 'delivered') return 'done';
  return isLostSale(step) ? 'stopped' : 'current';
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const path: OrderStatus[] = isLostSale(order.status)
    ? [...ACTIVE_STATUSES.filter((status) => order.timeline[status]), order.status]
    : stepsOf(order);
  const steps = path.map((status): TimelineStep => {
    const reachedAt = order.timeline[status];
    return {
      label: describeStatus(status, order.fulfilment),
      state: stepState(order, status),
      time: reachedAt && formatTime(reachedAt),
    };
  });
  if (order.voidedAt)
    steps.push({ label: t('settle.voided'), state: 'stopped', time: formatTime(order.voidedAt) });

  return (
    <Section title={t('tracking.progress')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}

import type { Order } from '@food-delivery/contract';
import { ACTIVE_STATUSES, type OrderStatus } from '@food-delivery/domain';
import { StepBar } from '../../../ui/step-bar';

/** The statuses that an order passes through when all goes well. */
export const stepsOf = ({ fulfilment }: Order): OrderStatus[] => [
  ...ACTIVE_STATUSES.filter((status) => status !== 'out' || fulfilment === 'delivery'),
  'delivered',
];

export function OrderProgress({ order }: { order: Order }) {
  return <StepBar steps={stepsOf(order)} status={order.status} />;
}

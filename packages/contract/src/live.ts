import type { Fulfilment, OrderStatus } from '@food-delivery/domain';
import { label, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import type { ProblemCode } from './core/problems';
import type { HintType } from './core/subjects';
import type { RiderLocation } from './endpoints/delivery';
import type { MenuChange } from './menu-change';

export const LIVE_PATH = '/live';

export const clientMessage = shape({
  type: oneOf(['auth', 'subscribe', 'unsubscribe', 'ping']),
  token: label(2_000).optional(),
  topic: label(60).optional(),
});
export type ClientMessage = InferType<typeof clientMessage>;

export const NOTIFICATION_KINDS = [
  'order-new',
  'payment-claimed',
  'payment-refused',
  'transfer-to-settle',
  'refund-sent',
  'order-status',
  'order-delayed',
  'order-cancelled',
  'delivery-assigned',
  'delivery-withdrawn',
  'delivery-reported',
  'auto-paused',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** These must be answered within minutes, and so ring. Both names are also known to the phone's build. */
export function alertOf(kind: NotificationKind) {
  const isUrgent = kind === 'order-new' || kind === 'payment-claimed';
  return isUrgent
    ? { channelId: 'order-new', sound: 'new_order.wav' }
    : { channelId: 'order-status', sound: 'default' };
}

export interface OrderNotice {
  orderId: string;
  orderNumber: string;
  status: OrderStatus;
  fulfilment: Fulfilment;
  restaurantName: string;
}

/** What a public topic adds to its messages, so that its listeners do not all ask at once. */
export interface CrowdAdvice {
  /** Wait a random part of this long before refetching. */
  spreadMs?: number;
  /** In `subscribed`: nothing has happened for this long, so a reply asked for since then is current. */
  quietMs?: number;
}

/** What is published on a topic. Events are hints to refetch: the database is the truth. */
export type LiveEvent =
  | { type: 'order'; orderId: string; status: OrderStatus; version: number }
  /** On the town's topics, `restaurantId` says that only that restaurant's own entry has changed. */
  | { type: HintType; restaurantId?: string }
  | MenuChange
  | ({ type: 'rider' } & RiderLocation)
  | ({ type: 'notification'; kind: NotificationKind } & OrderNotice);

export type ServerMessage =
  | (LiveEvent & CrowdAdvice & { topic: string })
  | { type: 'authenticated' }
  | ({ type: 'subscribed'; topic: string } & CrowdAdvice)
  | { type: 'error'; code: ProblemCode; topic?: string }
  /** The server's time, by which a phone with a wrong clock still counts down truly. */
  | { type: 'pong'; now: string }
  /** Events may have been missed, or the person's rights have changed: refetch everything. */
  | { type: 'resync' };

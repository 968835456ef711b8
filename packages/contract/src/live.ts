import type { Fulfilment, OrderStatus } from '@food-delivery/domain';
import { label, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import type { ProblemCode } from './core/problems';
import type { RiderLocation } from './endpoints/delivery';

export const LIVE_PATH = '/live';

export const topics = {
  /** Every order of a restaurant, for its kitchen. */
  board: (restaurantId: string) => `order:${restaurantId}`,
  /** The orders that come on offer at a restaurant or go off it, for its riders. */
  offers: (restaurantId: string) => `offers:${restaurantId}`,
  /** The rider's position, for the order's customer and the kitchen. */
  rider: (orderId: string) => `rider:${orderId}`,
  /** The orders that a person placed or carries, the cash they hand over, and their notifications. */
  user: (userId: string) => `user:${userId}`,
};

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
  'refund-sent',
  'order-status',
  'order-delayed',
  'order-cancelled',
  'delivery-assigned',
  'delivery-withdrawn',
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

/** What is published on a topic. Events are hints to refetch: the database is the truth. */
export type LiveEvent =
  | { type: 'order'; orderId: string; status: OrderStatus; version: number }
  /** The restaurant was paused, resumed or made busy, or something sold out. */
  | { type: 'kitchen' }
  /** Someone joined or left the restaurant, or a switch of theirs was set. */
  | { type: 'staff' }
  /** Cash was handed over, or a customer said where a refund goes. */
  | { type: 'money' }
  | ({ type: 'rider' } & RiderLocation)
  | ({ type: 'notification'; kind: NotificationKind } & OrderNotice);

export type ServerMessage =
  | (LiveEvent & { topic: string })
  | { type: 'authenticated' }
  | { type: 'subscribed'; topic: string }
  | { type: 'error'; code: ProblemCode; topic?: string }
  /** The server's time, by which a phone with a wrong clock still counts down truly. */
  | { type: 'pong'; now: string }
  /** Events may have been missed, or the person's rights have changed: refetch everything. */
  | { type: 'resync' };

import { randomUUID } from 'node:crypto';
import type { Client, endpoints, Order } from '@food-delivery/contract';
import type { PaymentProviderName, RoutedCommand } from '@food-delivery/domain';
import type { Dice } from '../../dice';
import type { Witness } from '../witness';
import { insist } from '../patience';
import type { Network } from '../phone/network';
import type { Phone } from '../phone/phone';

/** What everyone shares for one evening. */
export interface Scene {
  payments: PaymentProviderName;
  witness: Witness;
  network: Network;
  /** Checkouts that were placed or are in doubt, and how many there may be by now. */
  orders: { begun: number; placed: number; allowed: number };
  /** Doors that riders have come to, in all. */
  doorCount: number;
  isOver: boolean;
}

export interface Person {
  phone: Phone;
  dice: Dice;
}

/** Leaves a command in the app's queue, and returns its key. */
export function queue({ phone }: Person, order: Order, command: RoutedCommand) {
  phone.countTap();
  return phone.app().giveCommand(order, command);
}

type Api = Client<typeof endpoints>;
type Keyed = Parameters<Api['switchToCash']>[0];

/** Sends one request about an order, under one key, until it is decided. Undefined is a refusal. */
export function sendOnce<Reply>(
  { phone }: Person,
  orderId: string,
  send: (api: Api, input: Keyed) => Promise<Reply>,
  idempotencyKey: string = randomUUID(),
) {
  phone.countTap();
  return insist(() => send(phone.app().api, { params: { orderId }, idempotencyKey }));
}

import {
  assertAsSeen,
  invalidField,
  membershipOf,
  type OrderMoney,
  type OrderRefundInput,
  problem,
  refundSight,
} from '@food-delivery/contract';
import {
  type Actor,
  amountIn,
  confirmedCash,
  type Move,
  type REFUND_PAYERS,
  type StoredOrder,
  takeFrom,
} from '@food-delivery/domain';
import type { Tx } from '../../../infra/transaction';
import { commandOrder } from '../../orders';
import { findUser } from '../../people';
import { listMoves } from '../ledger/movement-store';
import { collectorsOf } from '../ledger/shares';
import { nameAccount } from '../transfers/name-account';
import { refreshWaitingClaims } from '../transfers/repeats';
import { refundByHand } from './automatic-refunds';
import { readOrderMoney } from './order-money';

const REFUND = { kind: 'refund', to: 'customer' } as const;

/** Records all or part of what is due as paid, from wherever the owner says. */
export async function refundOrder(
  tx: Tx,
  order: StoredOrder,
  owner: Actor,
  input: OrderRefundInput,
): Promise<StoredOrder> {
  if (!owner.roles.includes('owner')) throw problem('forbidden');
  const money = await readOrderMoney(tx.db, order);
  assertAsSeen(refundSight, money, { seen: input.seen });
  if (input.amount > money.refundByHand) throw invalidField('amount', 'more-than-due');

  const move = { ...REFUND, amount: input.amount, ...(await sourceOf(tx, order, money, input)) };
  const after = await commandOrder(tx, order, { type: 'refund', moves: [move] }, owner);
  const references = [...money.claims.map(({ reference }) => reference), input.reference ?? ''];
  await refreshWaitingClaims(tx, order, references);
  return after;
}

async function sourceOf(
  { db }: Tx,
  { restaurantId }: StoredOrder,
  { claims, collectors }: OrderMoney,
  { paidFrom, reference, accountId, holderId = '' }: OrderRefundInput,
): Promise<Pick<Move, 'from' | 'account' | 'reference' | 'holderId'>> {
  if (paidFrom === 'till') return { from: 'till' };
  if (paidFrom === 'account') {
    const account = await nameAccount(db, restaurantId, accountId, claims.at(-1)?.account);
    return { from: 'account', account, reference };
  }
  const holder = await findUser(db, holderId);
  const isMember = holder && membershipOf(holder, restaurantId);
  if (!isMember && !collectors.some(({ userId }) => userId === holderId))
    throw invalidField('holderId', 'unknown');
  return { from: 'pocket', holderId };
}

/**
 * Follows the owner's word that an order's cash was returned. If they do not say who paid, only cash
 * that is in the till can have come from there. Any other stays a refund due.
 */
export async function returnCash(
  tx: Tx,
  order: StoredOrder,
  owner: Actor,
  returnedBy: (typeof REFUND_PAYERS)[number] | undefined,
): Promise<StoredOrder> {
  if (order.moneyOutcome !== 'returned') return order;
  const earlier = await listMoves(tx.db, { orderId: order.id });
  const amount = Math.min(confirmedCash(order), refundByHand(order, earlier));
  const payer = returnedBy ?? (amountIn('till', earlier) >= amount ? 'till' : 'nobody-yet');
  if (amount === 0 || payer === 'nobody-yet') return order;

  const moves: Move[] =
    payer === 'till'
      ? [{ ...REFUND, from: 'till', amount }]
      : takeFrom(collectorsOf(order, earlier), amount).map((share) => ({
          ...REFUND,
          ...share,
          from: 'pocket',
        }));
  return commandOrder(tx, order, { type: 'refund', moves }, owner);
}

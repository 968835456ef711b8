import { id, integer, oneOf, pageQuery, shape, text } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { seenOf } from '../core/seen';

export const cashHolder = shape({
  userId: out.text,
  name: out.text,
  /** Below zero, the restaurant owes this person, who handed over cash that they never took. */
  amount: out.money,
  orderCount: out.integer,
  /** The newest hundred. */
  orders: out.list(
    shape({
      id: out.text,
      number: out.text,
      amount: out.money,
      collectedAt: out.time,
      /** Taken for an order that had been cancelled. */
      isStray: out.flag,
    }),
  ),
});
export type CashHolder = InferType<typeof cashHolder>;

export const handover = shape({
  id: out.text,
  /** Null once that person has deleted their account. */
  holderName: out.text.nullable(),
  orderCount: out.integer,
  received: out.money,
  /** What was missing. It is the sum of the next three. */
  shortfall: out.money,
  repaid: out.money,
  forgiven: out.money,
  owed: out.money,
  note: out.text,
  at: out.time,
});
export type Handover = InferType<typeof handover>;

const sum = integer(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

export const handoverInput = shape({
  holderId: id(),
  /** What the owner saw that this person holds. If they now hold another amount, it is refused. */
  expected: sum,
  /** Where the restaurant owes this person, it is `expected`: below zero, and paid from the till. */
  received: sum,
  note: text(200).default(''),
});
export type HandoverInput = InferType<typeof handoverInput>;

export const shortfallInput = shape({
  outcome: oneOf(['repaid', 'forgiven']),
  amount: integer(1, Number.MAX_SAFE_INTEGER),
  /** What the owner saw was still owed. If that has changed, it is refused. */
  owed: sum.optional(),
});
export type ShortfallInput = InferType<typeof shortfallInput>;

export const recountInput = shape({
  received: integer(0, Number.MAX_SAFE_INTEGER),
  seen: seenOf({ received: sum }),
});
export type RecountInput = InferType<typeof recountInput>;

export const cashEndpoints = defineEndpoints({
  listCashHolders: {
    summary:
      "Who holds the restaurant's cash, order by order. All but the owner see only their own",
    method: 'GET',
    path: '/restaurants/:restaurantId/cash',
    access: 'staff',
    output: page(cashHolder),
  },
  listHandovers: {
    summary: 'Past hand-overs, newest first',
    method: 'GET',
    path: '/restaurants/:restaurantId/handovers',
    access: 'owner',
    query: shape(pageQuery),
    output: page(handover),
  },
  confirmHandover: {
    summary: 'Take over all the cash that one person holds, and record any shortfall',
    method: 'POST',
    path: '/restaurants/:restaurantId/handovers',
    touches: ['money'],
    access: 'owner',
    idempotent: true,
    body: handoverInput,
    output: handover,
    status: 201,
  },
  listShortfalls: {
    summary:
      'Hand-overs whose shortfall is still owed, or was settled in the past week. All but the owner see only their own',
    method: 'GET',
    path: '/restaurants/:restaurantId/shortfalls',
    access: 'staff',
    query: shape(pageQuery),
    output: page(handover),
  },
  settleShortfall: {
    summary: "Record that all or part of a hand-over's shortfall was repaid, or is forgiven",
    method: 'POST',
    path: '/restaurants/:restaurantId/handovers/:handoverId/shortfall',
    touches: ['money'],
    access: 'owner',
    idempotent: true,
    body: shortfallInput,
    output: handover,
  },
  correctHandover: {
    summary: 'Put right the amount that a hand-over received; its shortfall follows',
    method: 'PUT',
    path: '/restaurants/:restaurantId/handovers/:handoverId/received',
    touches: ['money'],
    access: 'owner',
    body: recountInput,
    output: handover,
  },
});

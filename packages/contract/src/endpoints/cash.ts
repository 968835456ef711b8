import { id, integer, pageQuery, shape, text } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';

const cashHolder = shape({
  userId: out.text,
  name: out.text,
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

const handover = shape({
  id: out.text,
  /** Null once that person has deleted their account. */
  holderName: out.text.nullable(),
  orderCount: out.integer,
  received: out.money,
  shortfall: out.money,
  note: out.text,
  at: out.time,
});
export type Handover = InferType<typeof handover>;

const sum = integer(0, Number.MAX_SAFE_INTEGER);

export const handoverInput = shape({
  holderId: id(),
  /** What the owner saw that this person holds. If they now hold another amount, it is refused. */
  expected: sum,
  received: sum,
  note: text(200).default(''),
});
export type HandoverInput = InferType<typeof handoverInput>;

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
});

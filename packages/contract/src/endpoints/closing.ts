import { ORDER_STATUSES, PAYMENT_PROVIDERS } from '@food-delivery/domain';
import { localDate, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { cashHolder, handover } from './cash';
import { movement } from './ledger';
import { listedOrder } from './reports';

const tally = shape({ orderCount: out.integer, amount: out.money });

/** The sales, the till and the wallets are that day's. All the rest is as it stands now. */
const closing = shape({
  date: out.text,
  today: out.text,
  sales: tally,
  /** What the day added to the till, beyond any float. `expected` is the first three less the last. */
  till: shape({
    /** By the owner, whose own cash needs no hand-over. */
    collected: out.money,
    handedOver: out.money,
    repaid: out.money,
    refunded: out.money,
    expected: out.money,
  }),
  wallets: out.list(
    shape({
      /** Empty where the customer did not say which they paid, and for a provider's payments. */
      account: out.text,
      provider: out.oneOfOrNull(PAYMENT_PROVIDERS),
      received: out.money,
      sent: out.money,
      /** Oldest first, to tick against the wallet's own history. */
      movements: out.list(movement),
    }),
  ),
  holders: out.list(cashHolder),
  /** The newest fifty that are still owed. */
  shortfalls: out.list(handover),
  refundsDue: tally,
  /** Delivered orders that were not paid in full. */
  unpaid: tally,
  /** Every order on the list to settle, those of the two above among them. */
  toSettleCount: out.integer,
  openOrderCount: out.integer,
  /** The oldest of them. */
  openOrders: out.list(shape({ ...listedOrder, status: oneOf(ORDER_STATUSES) })),
  missingReceiptCount: out.integer,
  /** That day's orders whose receipt number is also on another order. */
  repeatedReceipts: out.list(shape({ ...listedOrder, receiptNumber: out.text })),
  /** Nothing above waits for anyone. The server cannot know if the till and the wallets were checked. */
  isDone: out.flag,
});
export type Closing = InferType<typeof closing>;

export const closingEndpoints = defineEndpoints({
  getClosing: {
    summary: "Close the day: where a local day's money should be, and what is still open",
    method: 'GET',
    path: '/restaurants/:restaurantId/closing',
    access: 'owner',
    query: shape({ date: localDate().optional() }),
    output: closing,
  },
});

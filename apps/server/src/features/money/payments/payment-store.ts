import type { PaymentEvent } from '@food-delivery/contract';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';

export type Payment = Selectable<Tables['payments']>;

/** Oldest first. */
export function listPayments(db: Db, orderId: string): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
}

export function findPayment(
  db: Db,
  which: { id: string } | { externalId: string },
): Promise<Payment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where((row) => row.and(which))
    .executeTakeFirst();
}

export function insertPayment(db: Db, payment: Insertable<Tables['payments']>): Promise<Payment> {
  return db.insertInto('payments').values(payment).returningAll().executeTakeFirstOrThrow();
}

/** Of two requests that asked the provider at once, the first answer stands for both. */
export function saveInvoice(
  db: Db,
  id: string,
  invoiceId: string,
  invoiceUrl: string,
): Promise<Payment> {
  return db
    .updateTable('payments')
    .set((row) => ({
      invoiceId: row.fn.coalesce('invoiceId', row.val(invoiceId)),
      invoiceUrl: row.fn.coalesce('invoiceUrl', row.val(invoiceUrl)),
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

interface Move {
  from: Payment['status'][];
  to: Payment['status'];
}

/** No report undoes `paid`. A failed attempt can still become paid, because money did arrive. */
export const PAYMENT_MOVES: Record<PaymentEvent['status'], Move> = {
  PAID: { from: ['pending', 'failed'], to: 'paid' },
  EXPIRED: { from: ['pending'], to: 'failed' },
};

/** False when the payment is not in one of the states that it may leave. */
export async function movePayment(db: Db, id: string, { from, to }: Move): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('payments')
    .set({ status: to })
    .where('id', '=', id)
    .where('status', 'in', from)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

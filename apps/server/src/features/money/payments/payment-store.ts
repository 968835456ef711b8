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

export function findPaymentById(db: Db, id: string): Promise<Payment> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findPayment(db: Db, externalId: string): Promise<Payment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('externalId', '=', externalId)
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

/** False when the payment is not in one of the states that it may leave. */
export async function movePayment(
  db: Db,
  id: string,
  { from, to }: { from: Payment['status'][]; to: Payment['status'] },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('payments')
    .set({ status: to })
    .where('id', '=', id)
    .where('status', 'in', from)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

import type { PaymentProviderName } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';

export type PaymentsToRefund = { orderId: string } | { id: string };

/** Returns only the refunds that are new. */
export function insertRefunds(db: Db, which: PaymentsToRefund, now: Date) {
  const paid = db
    .selectFrom('payments')
    .select(['id', 'orderId', 'restaurantId', 'amount'])
    .select((row) => row.cast(row.val(now), 'timestamptz').as('createdAt'))
    .where((row) => row.and({ ...which, status: 'paid' }));
  return db
    .insertInto('refunds')
    .columns(['paymentId', 'orderId', 'restaurantId', 'amount', 'createdAt'])
    .expression(paid)
    .onConflict((conflict) => conflict.doNothing())
    .returning([
      'paymentId',
      sql<PaymentProviderName>`(select provider from payments where id = payment_id)`.as(
        'provider',
      ),
    ])
    .execute();
}

const selectOpen = (db: Db) => db.selectFrom('refunds').where('completedAt', 'is', null);

export function findOpenRefund(db: Db, paymentId: string) {
  return selectOpen(db)
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select(['refunds.orderId', 'invoiceId'])
    .where('paymentId', '=', paymentId)
    .executeTakeFirst();
}

export async function hasOpenRefund(db: Db, orderId: string): Promise<boolean> {
  const open = await selectOpen(db).select('paymentId').where('orderId', '=', orderId).execute();
  return open.length > 0;
}

/** False when it was closed already. */
export async function closeRefund(db: Db, paymentId: string, completedAt: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('refunds')
    .set({ completedAt })
    .where('paymentId', '=', paymentId)
    .where('completedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

/** For money that turns out never to have arrived. */
export async function withdrawRefund(db: Db, paymentId: string): Promise<void> {
  await db.deleteFrom('refunds').where('paymentId', '=', paymentId).execute();
}

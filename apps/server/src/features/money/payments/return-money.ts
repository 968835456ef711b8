import { SYSTEM } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import { jobRunner } from '../../../infra/outbox/job-runner';
import { transact } from '../../../infra/transaction';
import { commandOrder, lockOrder } from '../../orders';
import { refundJob } from './open-refunds';
import { closeRefund, findOpenRefund, hasOpenRefund } from './refund-store';

/** An order shows as refunded only once all of its money has gone back. */
export const refundRunner = jobRunner(refundJob, async ({ paymentId }, services) => {
  const refund = await findOpenRefund(services.db, paymentId);
  if (!refund) return;
  if (!services.payments.refund || !refund.invoiceId)
    throw new Error('No provider knows this payment');
  await services.payments.refund(refund.invoiceId);

  await transact(services, async (tx) => {
    const order = found(await lockOrder(tx.db, refund.orderId));
    const isLast =
      (await closeRefund(tx.db, paymentId, tx.now)) && !(await hasOpenRefund(tx.db, order.id));
    if (isLast) await commandOrder(tx, order, { type: 'completeRefund' }, SYSTEM);
  });
});

import { paymentEndpoints, problem } from '@food-delivery/contract';
import { isByHand } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import { implement } from '../../../infra/http/routes';
import { transact } from '../../../infra/transaction';
import { findOrder, partyTo } from '../../orders';
import { openInvoice } from './open-invoice';
import { findPayment } from './payment-store';
import { settlePayment } from './settle-payment';

export const paymentRoutes = implement(paymentEndpoints, {
  async payOrder({ caller, params: { orderId } }, services) {
    const { roles } = partyTo(found(await findOrder(services.db, orderId)), caller);
    if (!roles.includes('customer')) throw problem('forbidden');
    return openInvoice(services, orderId);
  },

  async reportPayment({ body }, services) {
    const payment = found(await findPayment(services.db, { externalId: body.external_id }));
    // Only someone who has looked in the restaurant's wallet can say that a transfer arrived.
    if (isByHand(payment.provider)) throw problem('forbidden');
    await transact(services, (tx) => settlePayment(tx, payment, body.status));
    return { received: true };
  },
});

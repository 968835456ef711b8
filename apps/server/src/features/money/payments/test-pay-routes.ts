import type { PaymentEvent } from '@food-delivery/contract';
import { formatMoney, stageOf } from '@food-delivery/domain';
import type { FastifyInstance } from 'fastify';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import { transact } from '../../../infra/transaction';
import { findOrder } from '../../orders';
import { findPayment } from './payment-store';
import { settlePayment } from './settle-payment';
import { testPayPage } from './test-pay-page';
import { testPayPath } from './test-provider';

interface PayRequest {
  Params: { externalId: string };
  /** `from=phone` when the phone app opened the page, which must then lead back into that app. */
  Querystring: { from?: string };
  Body: URLSearchParams | undefined;
}

const PATH = testPayPath(':externalId(^[\\w-]+$)');
const hidden = { schema: { hide: true } };

/** The test provider's own page. Its unguessable address is its only key; no token reaches it. */
export async function registerTestPayPage(app: FastifyInstance, services: Services): Promise<void> {
  const { db, installation } = services;

  async function findTestPayment(externalId: string) {
    const payment = await findPayment(db, { externalId });
    return found(payment?.provider === 'test' ? payment : undefined);
  }

  await app.register((scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, text, done) => done(null, new URLSearchParams(text)),
    );

    scope.get<PayRequest>(PATH, hidden, async ({ params, query }, reply) => {
      const payment = await findTestPayment(params.externalId);
      const order = found(await findOrder(db, payment.orderId));
      const isStale = payment.status === 'pending' && stageOf(order) !== 'unpaid';
      const page = testPayPage({
        restaurantName: order.restaurantSnapshot.name,
        orderNumber: order.number,
        amount: formatMoney(payment.amount, installation.currency),
        state: isStale ? 'stale' : payment.status,
        orderUrl: `${query.from === 'phone' ? 'fooddelivery:/' : ''}/app/orders/${order.id}`,
      });
      return reply.header('cache-control', 'no-store').type('text/html; charset=utf-8').send(page);
    });

    scope.post<PayRequest>(PATH, hidden, async ({ params, query, body }, reply) => {
      const payment = await findTestPayment(params.externalId);
      const { externalId, orderId } = payment;
      const status: PaymentEvent['status'] = body?.get('status') === 'PAID' ? 'PAID' : 'EXPIRED';
      await transact(services, (tx) => settlePayment(tx, payment, status));
      // A form may not redirect to an app's scheme, so a phone gets the page again, with its link.
      const next =
        query.from === 'phone' ? `${testPayPath(externalId)}?from=phone` : `/app/orders/${orderId}`;
      return reply.redirect(next, 303);
    });
    return Promise.resolve();
  });
}

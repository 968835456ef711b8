import type { Invoice } from '@food-delivery/contract';
import { newCustomer } from './people';
import { openShop } from './shop';
import type { TestServer } from './test-server';

export const PAYMENT_SETTINGS = { PAYMENTS: 'test', PAYMENT_WEBHOOK_TOKEN: 'the-webhook-token' };

export const reportPayment = (server: TestServer, { external_id }: Invoice, status: string) =>
  server.anonymous
    .post('/payments/webhook')
    .set('x-callback-token', PAYMENT_SETTINGS.PAYMENT_WEBHOOK_TOKEN)
    .send({ external_id, status });

/** An online order of 299.00 at a restaurant of its own, not yet paid. */
export async function placeOnlineOrder(server: TestServer, restaurant: object = {}) {
  const shop = await openShop(server, restaurant);
  const customer = await newCustomer(server);
  const cart = shop.cart(customer, { paymentMethod: 'online' });
  const { body: order } = await customer.post('/orders', cart).expect(201);
  const path = `/orders/${order.id}`;

  return {
    shop,
    customer,
    order,
    path,
    invoice: order.invoice as Invoice,
    report: (status: string) => reportPayment(server, order.invoice, status).expect(200),
    current: async () => (await customer.get(path).expect(200)).body,
    board: async () => (await shop.owner.get(`${shop.path}/orders`).expect(200)).body.items,
  };
}

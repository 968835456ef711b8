import { checkoutEndpoints, problemTitle } from '@food-delivery/contract';
import { MINUTE, secondsAfter } from '../../infra/clock';
import { implement } from '../../infra/http/routes';
import { invoiceOfCheckout } from '../money';
import { writeOrderOnce } from '../orders';
import { placeOrder } from './place-order';
import { priceCart } from './price-cart';

const QUOTE_SECONDS = 10 * MINUTE;

export const checkoutRoutes = implement(checkoutEndpoints, {
  async quoteCart({ caller, body }, services) {
    const customer = { customerId: caller.id, shouldHold: false };
    const { priced, promotion } = await priceCart(services, body, customer);
    const problems = priced.problems.map((found) => ({
      ...found,
      title: problemTitle(found.code),
    }));
    const validUntil = secondsAfter(services.clock.now(), QUOTE_SECONDS).toISOString();
    return { ...priced, problems, promotion, validUntil };
  },

  async placeOrder(call, services) {
    const order = await writeOrderOnce(call, services, (tx) =>
      placeOrder(tx, call.caller.id, call.body),
    );
    return { ...order, invoice: await invoiceOfCheckout(services, order) };
  },
});

import { label, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

export const WEBHOOK_TOKEN_HEADER = 'x-callback-token';

/** One attempt to pay, in a payment provider's terms. On screen it is only ever a "payment". */
export const invoice = shape({ id: out.text, external_id: out.text, invoice_url: out.text });
export type Invoice = InferType<typeof invoice>;

const paymentEvent = shape({ external_id: label(100), status: oneOf(['PAID', 'EXPIRED']) });
export type PaymentEvent = InferType<typeof paymentEvent>;

export const paymentEndpoints = defineEndpoints({
  payOrder: {
    summary: "An unpaid order's open attempt to pay, or a new one if the last has failed",
    method: 'POST',
    path: '/orders/:orderId/pay',
    touches: [],
    access: 'order-party',
    output: invoice,
  },
  reportPayment: {
    summary: "The provider's report on an attempt. Repeats and late reports are safe",
    method: 'POST',
    path: '/payments/webhook',
    touches: ['orders', 'ownOrders'],
    access: 'payment-provider',
    body: paymentEvent,
    output: shape({ received: out.flag }),
  },
});

import { randomUUID } from 'node:crypto';
import type { PaymentProvider } from '../../../infra/payment-provider';

/** The customer sends money straight to the restaurant, from a page of the app itself. */
export function createTransferProvider(publicUrl: string): PaymentProvider {
  return {
    name: 'transfer',
    createInvoice: (orderId) =>
      Promise.resolve({
        id: randomUUID(),
        invoice_url: `${publicUrl}/app/orders/${orderId}/pay`,
        status: 'PENDING',
      }),
  };
}

import { randomUUID } from 'node:crypto';
import type { PaymentProvider } from '../../../infra/payment-provider';

export const testPayPath = (externalId: string) => `/pay/${externalId}`;

/** Moves no money. Its invoices are pages on this server, and its refunds succeed at once. */
export function createTestProvider(publicUrl: string): PaymentProvider {
  return {
    name: 'test',
    createInvoice: (_orderId, _amount, externalId) =>
      Promise.resolve({
        id: randomUUID(),
        invoice_url: publicUrl + testPayPath(externalId),
        status: 'PENDING',
      }),
    refund: () => Promise.resolve(),
  };
}

import type { Centavos } from '@food-delivery/domain';

/** Never called inside a transaction: a provider may fail or hang. */
export interface PaymentProvider {
  /** The provider names `externalId` when it reports on this attempt to the webhook. */
  createInvoice: (
    orderId: string,
    amount: Centavos,
    externalId: string,
  ) => Promise<{ id: string; invoice_url: string; status: 'PENDING' }>;
  /** May be called again for the same invoice after a crash, and must return the money only once. */
  refund: (invoiceId: string) => Promise<void>;
}

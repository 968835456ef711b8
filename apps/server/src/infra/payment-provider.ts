import type { Centavos, PaymentProviderName } from '@food-delivery/domain';

/** Never called inside a transaction: a provider may fail or hang. */
export interface PaymentProvider {
  name: PaymentProviderName;
  /** The provider names `externalId` when it reports on this attempt to the webhook. */
  createInvoice: (
    orderId: string,
    amount: Centavos,
    externalId: string,
  ) => Promise<{ id: string; invoice_url: string; status: 'PENDING' }>;
  /**
   * May be called again for the same invoice after a crash, and must return the money only once.
   * Absent where only a person can send money back.
   */
  refund?: (invoiceId: string) => Promise<void>;
}

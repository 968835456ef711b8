import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface PaymentTables {
  /** One row for each attempt to pay. */
  payments: {
    id: Generated<string>;
    orderId: string;
    restaurantId: string;
    externalId: string;
    amount: number;
    status: 'pending' | 'failed' | 'paid';
    /** Null until the provider has answered. */
    invoiceId: string | null;
    invoiceUrl: string | null;
    createdAt: Timestamp;
  };
  /** Keyed by its payment, so that no payment is refunded twice. */
  refunds: {
    paymentId: string;
    orderId: string;
    restaurantId: string;
    amount: number;
    createdAt: Timestamp;
    completedAt: Timestamp | null;
  };
}

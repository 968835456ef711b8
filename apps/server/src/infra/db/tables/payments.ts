import type { Claim } from '@food-delivery/contract';
import type { PaymentProviderName } from '@food-delivery/domain';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface PaymentTables {
  /** One row for each attempt to pay. */
  payments: {
    id: Generated<string>;
    orderId: string;
    restaurantId: string;
    provider: PaymentProviderName;
    externalId: string;
    amount: number;
    status: 'pending' | 'failed' | 'paid';
    /** Null until the provider has answered. */
    invoiceId: string | null;
    invoiceUrl: string | null;
    createdAt: Timestamp;
  };
  /** A transfer attempt that its customer says they have paid. It has that payment's id. */
  claims: Omit<Claim, 'refundReference' | 'createdAt'> & {
    orderId: string;
    restaurantId: string;
    referenceKey: string;
    refundReference: Generated<string>;
    createdAt: Timestamp;
  };
}

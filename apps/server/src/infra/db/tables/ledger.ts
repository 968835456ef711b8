import type { MovementKind, PaymentProviderName, Place } from '@food-delivery/domain';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface LedgerTables {
  /** Rows are only added. Deleting an account blanks its names here, and changes no amount. */
  movements: {
    id: Generated<number>;
    restaurantId: string;
    orderId: string;
    /** The order's, by which reports count. */
    placedAt: Timestamp;
    at: Timestamp;
    /** The same, except that a correction has the time of what it corrects. */
    countsAt: Timestamp;
    amount: number;
    kind: MovementKind;
    fromPlace: Place;
    toPlace: Place;
    isExtra: boolean;
    provider: PaymentProviderName | null;
    account: string;
    reference: string;
    referenceKey: string;
    paymentId: string | null;
    handoverId: string | null;
    holderId: string | null;
    recordedBy: string | null;
  };
  /** The sum of each pocket's movements for an order, while it is not zero. */
  heldCash: {
    restaurantId: string;
    holderId: string;
    orderId: string;
    amount: number;
    collectedAt: Timestamp;
  };
  /** Its amounts are the sums of its movements. */
  handovers: {
    id: Generated<string>;
    restaurantId: string;
    holderId: string | null;
    orderCount: number;
    note: string;
    at: Timestamp;
  };
}

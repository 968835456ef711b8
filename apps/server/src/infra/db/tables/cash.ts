import type { MoneyOutcome } from '@food-delivery/domain';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface CashTables {
  handovers: {
    id: Generated<string>;
    restaurantId: string;
    holderId: string | null;
    received: number;
    note: string;
    at: Timestamp;
  };
  /** The cash taken for one order, and where it is now. */
  cashRecords: {
    orderId: string;
    restaurantId: string;
    holderId: string | null;
    amount: number;
    outcome: MoneyOutcome;
    isHeld: boolean;
    handoverId: string | null;
    /** This order's share of its hand-over's shortfall. */
    shortfall: Generated<number>;
    /** The order's, by which reports count. */
    placedAt: Timestamp;
    collectedAt: Timestamp;
  };
}

import type { OrderEvent } from '@food-delivery/contract';
import type { BillChange, RoadReport, StoredOrder } from '@food-delivery/domain';
import type { ColumnType, Generated } from 'kysely';
import type { JsonList, Timestamp } from './columns';

export interface OrderTables {
  /** The lines of each order that counts as a sale, in a form that is quick to add up. */
  soldLines: {
    orderId: string;
    restaurantId: string;
    placedAt: string;
    itemId: string;
    qty: number;
    sales: number;
  };
  orderNumbers: { restaurantId: string; day: string; number: number };
  /** A row is the whole order, so that reading one needs no join. */
  orders: Omit<StoredOrder, 'lines' | 'roadReports'> & {
    lines: JsonList<StoredOrder['lines'][number]>;
    roadReports: JsonList<RoadReport>;
  };
  orderEvents: Omit<OrderEvent, 'actorName' | 'billChanges'> & {
    orderId: string;
    restaurantId: string;
    actorId: string | null;
    /** Who lost the order by this event, or whose delivery it reports. */
    riderId: string | null;
    billChanges: ColumnType<BillChange[] | null, string | null | undefined, never>;
  };
  blocks: {
    id: Generated<string>;
    restaurantId: string;
    customerId: string;
    orderId: string;
    createdAt: Timestamp;
  };
  riderLocations: {
    orderId: string;
    restaurantId: string;
    riderId: string;
    lat: number;
    lng: number;
    at: Timestamp;
  };
}

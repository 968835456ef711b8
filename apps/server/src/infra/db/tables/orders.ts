import type { Order, OrderEvent } from '@food-delivery/contract';
import type { OrderLine } from '@food-delivery/domain';
import type { Generated } from 'kysely';
import type { JsonList, Timestamp } from './columns';

export interface OrderTables {
  orderNumbers: { restaurantId: string; day: string; number: number };
  /** A row is the order as the API gives it, so that reading one needs no join. */
  orders: Omit<Order, 'id' | 'lines'> & { id: Generated<string>; lines: JsonList<OrderLine> };
  orderEvents: Omit<OrderEvent, 'actorName'> & {
    orderId: string;
    restaurantId: string;
    actorId: string | null;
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

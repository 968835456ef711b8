import type { Point } from './distance';
import type { Centavos } from './money';
import type { OrderState } from './order';
import type { OrderLine } from './order-line';

/** The whole of an order, as the server keeps it. Each person is sent a view of it. */
export interface StoredOrder extends OrderState {
  id: string;
  number: string;
  version: number;
  restaurantId: string;
  restaurantSnapshot: Point & {
    name: string;
    phone: string;
    addressLine: string;
    logoUrl: string | null;
  };
  customerId: string | null;
  customerName: string;
  customerPhone: string;
  addressSnapshot: (Point & { label: string; line: string; notes: string }) | null;
  distanceKm: number;
  note: string;
  lines: (OrderLine & { id: string })[];
  subtotal: Centavos;
  deliveryFee: Centavos;
  promoId: string | null;
  promoCode: string;
  changeFor: Centavos | null;
  placedAt: string;
  updatedAt: string;
}

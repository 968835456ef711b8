import type { Client, endpoints, Order, OrderRequest } from '@food-delivery/contract';
import type { RoutedCommand } from '@food-delivery/domain';

/** The kitchen's board, a rider's Deliveries, and a customer's own orders. */
export type ListName = 'board' | 'deliveries' | 'mine';

/** What a headless app is given in place of a device. */
export interface Handset {
  serverUrl: string;
  read: (key: string) => string | undefined;
  write: (key: string, value: string | undefined) => void;
  keys: () => string[];
  /** Hears the server's orders as the screen has them, each time that they change. */
  onShow: (list: ListName, orders: Order[]) => void;
}

/** The app without its drawing: what a person sees, and what they can tap. */
export interface HeadlessApp {
  api: Client<typeof endpoints>;
  signIn: (email: string, password: string) => Promise<unknown>;
  /** A list as it is on screen, with queued commands applied. */
  orders: (list: ListName) => Order[];
  /** Every copy of an order that the app holds, on screen or not. */
  cachedOrders: () => Order[];
  /** Whether a command is queued or a checkout is in doubt. */
  isWaiting: () => boolean;
  checkOut: (request: OrderRequest) => Promise<unknown>;
  /** Returns the command's idempotency key. */
  giveCommand: (order: Order, command: RoutedCommand) => string;
  close: () => void;
}

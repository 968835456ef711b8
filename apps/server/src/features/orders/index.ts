export { anonymiseOrders, listUnsettledOrders } from './anonymise-store';
export { freeDeliveries } from './free-deliveries';
export { withOrder } from './give-command';
export {
  countWaitingOrders,
  findOrder,
  findOrders,
  hasAnsweredSince,
  listEvents,
} from './order-list-store';
export { lockOrder, lockOverdueOrder } from './order-store';
export { orderRoutes, orderSearchRoutes } from './routes';
export { commandOrder, createOrder, deadlineFrom } from './write-order';

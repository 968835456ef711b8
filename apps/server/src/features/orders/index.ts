export { expiryRoutine } from './expire-orders';
export { freeDeliveries } from './free-deliveries';
export { countWaitingOrders, findOrder } from './order-list-store';
export { lockOrder } from './order-store';
export { orderRoutes } from './routes';
export { commandOrder, createOrder, deadlineFrom } from './write-order';
export { anonymiseOrders, listUnsettledOrders } from './anonymise-store';

export { anonymiseOrders, listUnsettledOrders } from './anonymise-store';
export { freeDeliveries } from './free-deliveries';
export { countWaitingOrders, findOrder, hasAnsweredSince } from './order-list-store';
export { lockOrder, lockOverdueOrder } from './order-store';
export { orderRoutes, orderSearchRoutes } from './routes';
export { commandOrder, createOrder, deadlineFrom } from './write-order';

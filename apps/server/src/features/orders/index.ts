export { anonymiseOrders, listUnsettledOrders } from './anonymise-store';
export { expiryRoutine } from './expire-orders';
export { freeDeliveries } from './free-deliveries';
export { withOrder } from './give-command';
export { countWaitingOrders, findOrder, findOrders, listEvents } from './order-list-store';
export { lockOrder } from './order-store';
export { rateOrder, ratingRoutes } from './rating-routes';
export { orderRoutes, orderSearchRoutes } from './routes';
export { commandOrder, createOrder, deadlineFrom } from './write-order';

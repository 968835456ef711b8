export { createOrder } from './write-order';
export { expiryRoutine } from './expire-orders';
export { freeDeliveries } from './free-deliveries';
export { countWaitingOrders, findOrder } from './order-list-store';
export { orderRoutes } from './routes';

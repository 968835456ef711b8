export { followRiderPosition } from './follow-rider-position';
export { freeDeliveries } from './free-deliveries';
export { deliveryCommandHandlers } from './late-delivery';
export { deliveryRoutes } from './routes';

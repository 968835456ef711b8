export { followRiderPosition } from './follow-rider-position';
export { freeDeliveries } from './free-deliveries';
export { deliveryRoutes } from './routes';

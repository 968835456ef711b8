export { deleteRiderLocation } from './location-store';
export { deliveryRoutes } from './routes';

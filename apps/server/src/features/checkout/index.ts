export { placeOrder } from './place-order';
export { checkoutRoutes } from './routes';

export { checkoutRoutes } from './routes';
export { placeOrder } from './place-order';

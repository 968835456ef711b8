export { rateOrder, ratingRoutes } from './routes';

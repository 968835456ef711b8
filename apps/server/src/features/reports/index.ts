export { reportRoutes } from './routes';
export { followSale } from './sold-line-store';

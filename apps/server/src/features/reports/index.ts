export { closingRoutes, ledgerRoutes, reportRoutes } from './routes';
export { followSale } from './sold-line-store';

export { claimPayment } from './claim-payment';
export { transferRoutes } from './routes';

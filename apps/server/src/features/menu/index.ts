export { findItems } from './item-store';
export { menuRoutes } from './routes';

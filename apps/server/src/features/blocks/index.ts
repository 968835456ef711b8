export { isBlocked } from './block-store';
export { blockRoutes } from './routes';

export { deletionRoutes } from './routes';

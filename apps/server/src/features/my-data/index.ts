export { myDataRoutes } from './routes';

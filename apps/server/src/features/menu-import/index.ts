export { menuImportRoutes } from './routes';

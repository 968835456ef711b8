export { deletionRoutes } from './deletion-routes';
export { myDataRoutes } from './my-data-routes';

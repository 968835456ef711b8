export { systemRoutes } from './routes';
export { describeServer } from './describe-server';

export { describeServer } from './describe-server';
export { systemRoutes } from './routes';
export { serveMetrics } from './serve-metrics';

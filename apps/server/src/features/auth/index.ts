export { identifyRequest } from './identify';
export { authRoutes } from './routes';
export { forgetExpiredSessions } from './session-store';

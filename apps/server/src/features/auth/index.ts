export { identifyRequest } from './identify';
export { authRoutes } from './routes';
export { forgetExpiredSessions } from './session-store';
export { hashPassword } from './passwords';
export { handOverSession } from './session-transport';
export { startSession } from './sessions';

export { deleteCodeOf, deleteExpiredCodes } from './code-store';
export { credentialRoutes } from './credential-routes';

export { identifyRequest } from './identify';
export { hashPassword } from './passwords';
export { deleteExpiredResetLinks } from './reset-link-store';
export { issueResetToken, RESET_LINK_HOURS } from './reset-links';
export { authRoutes } from './routes';
export { forgetExpiredSessions } from './session-store';
export { handOverSession } from './session-transport';
export { startSession } from './sessions';
export { withProof } from './with-proof';

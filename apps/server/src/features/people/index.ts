export { findAddress } from './accounts/address-store';
export { accountRoutes } from './accounts/routes';
export { saveAddress } from './accounts/save-address';
export {
  deleteUser,
  findCaller,
  findCredentials,
  findUser,
  insertUser,
  lockUser,
  updateUser,
} from './accounts/user-store';
export { deleteCodeOf, deleteExpiredCodes } from './sign-in/code-store';
export { credentialRoutes } from './sign-in/credential-routes';
export { notificationRoutes } from './sign-in/device-routes';
export { identifyRequest } from './sign-in/identify';
export { hashPassword } from './sign-in/passwords';
export { deleteExpiredResetLinks } from './sign-in/reset-link-store';
export { issueResetToken, RESET_LINK_HOURS } from './sign-in/reset-links';
export { authRoutes } from './sign-in/routes';
export { forgetExpiredSessions } from './sign-in/session-store';
export { handOverSession } from './sign-in/session-transport';
export { startSession } from './sign-in/sessions';
export { withProof } from './sign-in/with-proof';

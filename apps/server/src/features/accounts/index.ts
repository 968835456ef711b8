export { findAddress } from './address-store';
export { accountRoutes } from './routes';
export {
  deleteUser,
  findCaller,
  findCredentials,
  findUser,
  insertUser,
  lockUser,
  updateUser,
} from './user-store';
export { saveAddress } from './save-address';

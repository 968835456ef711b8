export { addOwner } from './members';
export { staffRoutes } from './routes';

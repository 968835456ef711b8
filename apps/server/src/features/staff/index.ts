export { addOwner } from './members';
export { staffRoutes } from './routes';
export { acceptInvite, invite } from './invites';

export { addOwner, removeEveryone } from './members';
export { staffRoutes } from './routes';
export { acceptInvite, invite } from './invites';
export { deleteMembershipsOf } from './staff-store';

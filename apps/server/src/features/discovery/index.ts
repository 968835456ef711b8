export { registerAppLinks } from './links/app-links';
export { registerLinkPages } from './links/routes';
export { discoveryRoutes } from './routes';

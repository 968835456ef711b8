export { registerAppLinks } from './app-links';
export { registerLinkPages } from './routes';

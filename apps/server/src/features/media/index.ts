export { mediaRoutes } from './routes';
export { savePhoto } from './save-photo';

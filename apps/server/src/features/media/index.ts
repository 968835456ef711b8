export { openPhoto } from './open-photo';
export { mediaRoutes } from './routes';
export { savePhoto } from './save-photo';
export { photoCleanUp } from './unused-photo-store';

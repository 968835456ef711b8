export { openPhoto } from './open-photo';
export { mediaRoutes } from './routes';
export { savePhoto } from './save-photo';
export { deleteUnusedPhotos, photoCleanUp } from './unused-photo-store';

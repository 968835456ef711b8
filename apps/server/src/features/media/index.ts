export { photoAsPng } from './photo-as-png';
export { mediaRoutes } from './routes';
export { savePhoto } from './save-photo';
export { photoCleanUp } from './unused-photo-store';

export { nameAreaAt } from './area-store';
export { ImportError } from './import-limits';
export { mapRoutes } from './map/routes';
export { listSources, type MapShape, replaceSource } from './place-store';
export { readExtract } from './read-extract';
export { readPlaceList } from './read-place-list';
export { placeRoutes } from './routes';
export { readTowns } from './towns';

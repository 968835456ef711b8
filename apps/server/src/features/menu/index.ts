export { createCategory } from './edit-categories';
export { createItem } from './edit-items';
export { menuImportRoutes } from './import/routes';
export { type StoredMenu, storedMenuOf } from './menu-cache';
export { readMenu } from './read-menu';
export { menuRoutes } from './routes';
export { itemAt } from './sold-out';

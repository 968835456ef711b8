export { findItems } from './item-store';
export { menuRoutes } from './routes';
export { createCategory } from './edit-categories';
export { createItem } from './edit-items';
export { readMenu } from './read-menu';
export { itemAt } from './sold-out';

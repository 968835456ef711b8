export { type StoredMenu, storedMenuOf } from './menu-cache';
export { menuRoutes } from './routes';
export { createCategory } from './edit-categories';
export { createItem } from './edit-items';
export { readMenu } from './read-menu';
export { itemAt } from './sold-out';
export { resolveOptionGroups } from './option-groups';
export { loadWholeMenu, saveToMenu, type StoredDish, type WholeMenu } from './whole-menu-store';

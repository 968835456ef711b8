export { followSale, listTopItems } from './sold-line-store';

export { findRestaurant, lockRestaurant } from './restaurant-store';
export { restaurantRoutes } from './routes';
export { viewRestaurant } from './view-restaurant';
export { closeRestaurant, registerRestaurant } from './edit-restaurant';

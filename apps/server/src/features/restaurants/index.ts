export { findRestaurant, lockRestaurant, type RestaurantRow } from './restaurant-store';
export { restaurantRoutes } from './routes';
export { viewRestaurant } from './view-restaurant';
export { registerRestaurant } from './edit-restaurant';

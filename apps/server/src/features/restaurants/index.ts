export { findRestaurant, lockRestaurant, type RestaurantRow } from './restaurant-store';
export { restaurantRoutes } from './routes';
export { viewRestaurant } from './view-restaurant';
export { closeRestaurant, registerRestaurant } from './edit-restaurant';

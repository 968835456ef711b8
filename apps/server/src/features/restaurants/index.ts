export { closeRestaurant, registerRestaurant } from './edit-restaurant';
export { announceKitchenChange, changeKitchen } from './kitchen';
export { findRestaurant, lockRestaurant, type RestaurantRow } from './restaurant-store';
export { kitchenRoutes, restaurantRoutes } from './routes';
export { viewRestaurant } from './view-restaurant';

export { closeRestaurant, registerRestaurant } from './edit-restaurant';
export { announceKitchenChange, changeKitchen } from './kitchen';
export { listRestaurantsNear } from './nearby-store';
export { describeAccount, onlinePaymentOf, setPaymentAccounts } from './payment-accounts';
export {
  addStars,
  findRestaurant,
  findRestaurantBySlug,
  lockMenu,
  holdRestaurant,
  listRestaurantsWithOwners,
  lockRestaurant,
  type RestaurantRow,
  stopCheckouts,
  updateRestaurant,
} from './restaurant-store';
export { kitchenRoutes, paymentAccountRoutes, restaurantRoutes } from './routes';
export { availabilityOf, ratingOf, viewRestaurant } from './view-restaurant';

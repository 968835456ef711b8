export { closeRestaurant, registerRestaurant } from './edit-restaurant';
export { announceKitchenChange, changeKitchen } from './kitchen';
export { describeAccount, onlinePaymentOf, setPaymentAccounts } from './payment-accounts';
export {
  findRestaurant,
  listRestaurantsWithOwners,
  lockRestaurant,
  type RestaurantRow,
  updateRestaurant,
} from './restaurant-store';
export { kitchenRoutes, paymentAccountRoutes, restaurantRoutes } from './routes';
export { availabilityOf, viewRestaurant } from './view-restaurant';

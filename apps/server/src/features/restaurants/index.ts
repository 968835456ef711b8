export { isBlocked } from './blocks/block-store';
export { blockRoutes } from './blocks/routes';
export { acceptInvite, invite } from './members/invites';
export { staffRoutes } from './members/routes';
export { deleteMembershipsOf } from './members/staff-store';
export { listDeals, usesLeft } from './profile/deal-store';
export { closeRestaurant, registerRestaurant } from './profile/edit-restaurant';
export { followRating } from './profile/follow-rating';
export { changeRush } from './profile/kitchen';
export { listRestaurantsNear } from './profile/nearby-store';
export { describeAccount, onlinePaymentOf, setPaymentAccounts } from './profile/payment-accounts';
export {
  findRestaurant,
  findRestaurantBySlug,
  holdRestaurant,
  listRestaurantsWithOwners,
  lockMenu,
  lockRestaurant,
  type RestaurantRow,
  stopCheckouts,
  updateRestaurant,
} from './profile/restaurant-store';
export { kitchenRoutes, paymentAccountRoutes, restaurantRoutes } from './profile/routes';
export { availabilityOf, ratingOf, timelyPartsOf, viewRestaurant } from './profile/view-restaurant';

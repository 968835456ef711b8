export { anonymiseOrders, listUnsettledOrders } from './anonymise-store';
export { type CommandHandlers, commandRoutes } from './command-routes';
export { expiryRoutine } from './expire-orders';
export { followPhone } from './follow-phone';
export { giveCommand, lockAsParty, withOrder, writeOrderOnce } from './give-command';
export {
  countWaitingOrders,
  findOrder,
  findOrders,
  listEvents,
  newestFirst,
} from './order-list-store';
export { publishChange, publishNewOrder } from './order-news';
export { notifyOfChange, notifyOfNewOrder } from './order-notices';
export { partyTo } from './order-party';
export { lockOrder } from './order-store';
export { orderRoutes, orderSearchRoutes } from './routes';
export { showOrder, showOrderPage } from './show-orders';
export { commandOrder, createOrder } from './write-order';

export const topics = {
  /** Every order of a restaurant, for its kitchen. */
  board: (restaurantId: string) => `order:${restaurantId}`,
  /** The orders that come on offer at a restaurant or go off it, for its riders. */
  offers: (restaurantId: string) => `offers:${restaurantId}`,
  /** What only a restaurant's owner may read. */
  owner: (restaurantId: string) => `owner:${restaurantId}`,
  /** The rider's position, for the order's customer and the kitchen. */
  rider: (orderId: string) => `rider:${orderId}`,
  /** A person's own orders, money, account and notifications. */
  user: (userId: string) => `user:${userId}`,
  /** A restaurant and its menu, for anyone. */
  restaurant: (restaurantId: string) => `restaurant:${restaurantId}`,
  /** That a restaurant's invites may have changed, for whoever has one open. It names nobody. */
  invites: (restaurantId: string) => `invites:${restaurantId}`,
  /** The list of restaurants, for anyone. */
  town: () => 'town',
  /** Every menu at once, for anyone who is searching them. */
  dishes: () => 'dishes',
};

/** These need no token, and may have thousands of listeners. */
export const isPublicTopic = (topic: string) =>
  /^(town|dishes|(restaurant|invites):[\da-f-]{36})$/.test(topic);

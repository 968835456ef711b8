export const notifications = {
  newOrderChannel: 'New orders',
  statusChannel: 'Order updates',

  ask: 'Get an alert when an order changes.',
  allow: 'Allow',
} as const;

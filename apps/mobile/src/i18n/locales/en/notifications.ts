export const notifications = {
  newOrderChannel: 'New orders',
  statusChannel: 'Order updates',
  newOrder: 'New order',
  newOrderBody: 'An order is waiting at {{name}}.',
  status: 'Order update: {{status}}',
  ask: 'Get an alert when an order changes.',
  allow: 'Allow',
} as const;

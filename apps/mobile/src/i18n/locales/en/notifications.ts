export const notifications = {
  newOrderChannel: 'New orders',
  statusChannel: 'Order updates',

  ask: 'Get an alert when an order changes.',
  allow: 'Allow',
  inAppBrowser: 'This browser can’t alert you. Keep this page open to see when an order changes.',
  blocked:
    'Notifications are blocked, so you could miss an order. Allow them in this device’s settings.',
} as const;

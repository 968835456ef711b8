export const notifications = {
  newOrderChannel: 'New orders',
  statusChannel: 'Order updates',
  'order-new': { title: 'New order', body: 'An order is waiting at {{name}}.' },
  'payment-claimed': {
    title: 'Payment to confirm',
    body: 'Check your wallet for order {{number}} at {{name}}.',
  },
  'payment-refused': {
    title: 'Your transfer wasn’t found',
    body: 'Check its reference number, or pay {{name}} in cash.',
  },
  'refund-sent': { title: 'Your refund was sent', body: '{{name}}' },
  'order-status': { title: 'Order update: {{status}}', body: '{{name}}' },
  'order-delayed': {
    title: 'Your order will take a little longer',
    body: 'See the new time from {{name}}.',
  },
  'order-cancelled': { title: 'Order {{number}} was cancelled', body: '{{name}}' },
  'delivery-assigned': { title: 'Order {{number}} is yours to deliver', body: '{{name}}' },
  'auto-paused': {
    title: '{{name}} is paused',
    body: 'Two orders in a row went unanswered. Tap to resume.',
  },
  ask: 'Get an alert when an order changes.',
  allow: 'Allow',
} as const;

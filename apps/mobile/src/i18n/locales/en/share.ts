export const share = {
  title: 'Your link and poster',
  intro: 'It opens your menu in any browser. Customers need an account only at checkout.',
  link: 'Link',
  message: 'Order from {{name}}',
  print: 'Print poster',
  scan: 'Scan to order',
  poster: 'We deliver. No app to install.',
  posterWithPickup: 'Delivery or pickup. No app to install.',
} as const;

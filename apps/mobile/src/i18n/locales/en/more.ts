export const more = {
  title: 'More',
  pause: 'Pause orders',
  pauseHint: 'Customers can see the menu, but can’t order',
  workplace: 'Restaurant',
  orderFood: 'Order food',
  closingUp: 'Closing up',
  customers: 'Customers',
  restaurant: 'Your restaurant',
} as const;

export const cart = {
  viewWithCount_one: 'View cart · {{count}} item',
  viewWithCount_other: 'View cart · {{count}} items',
  clearTitle: 'Clear your cart?',
  clearMessage: 'It has items from {{current}}. An order can come from only one restaurant.',
  clear: 'Clear cart',
  keep: 'Keep cart',
  replaced: 'This cart has taken the place of your earlier one from {{name}}.',
  removed: '{{name}} removed',
  locked: 'Your order is still being sent. The cart is locked until we have the answer.',
  notPlaced: 'Your order was not placed',
  tooMany: 'A cart holds at most {{count}} of one item',
  full: 'A cart holds at most {{count}} different items',
} as const;

export const pastOrders = {
  title: 'Past orders',
  search: 'Order number, customer or phone',
  status: 'Status',
  byDate: 'By date',
  noMatch: 'No order matches',
  noMatchMessage: 'Try part of the name, other dates or another status.',
  emptyMessage: 'Every order that you take can be found here later.',
} as const;

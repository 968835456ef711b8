export const rider = {
  title: 'Deliveries',
  emptyTitle: 'No deliveries right now',
  emptyMessage: 'Orders that are given to you, and ready ones with no rider, show up here.',
  collect: 'Collect in cash',
  collectNothing: 'Paid. Collect nothing.',
  navigate: 'Navigate',
  cannotNavigate: 'No maps app could be opened',
  start: 'Start delivery',
  delivered: 'Delivered',
  take: 'Take this order',
  inKitchen: 'Still in the kitchen',
  sharing: 'Your location is shared with the customer until you deliver.',
  keepOpen: 'Keep this page open to share your location.',
  denied:
    'Location is turned off, so the customer can’t see you on the map. You can still deliver.',
  unavailable:
    'Your location can’t be found, so the customer can’t see you on the map. You can still deliver.',
  noticeTitle: 'Delivering an order',
  couldNotDeliver: 'Couldn’t deliver',
  assignedNews_one: 'Order {{numbers}} is yours to deliver.',
  assignedNews_other: 'Orders {{numbers}} are yours to deliver.',
} as const;

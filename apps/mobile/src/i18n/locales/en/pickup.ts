export const pickup = {
  choice: 'Delivery or pickup',
  way: { delivery: 'Delivery', pickup: 'Pickup' },
  from: 'Pick up from',
  cash: 'Cash at pickup',

  action: { deliver: 'Handed over', failDelivery: 'Not picked up' },
  readyAt: 'Ready at about',
  come: 'Come and get it. Ask for order {{number}}.',
  none: 'No restaurants offer pickup near here yet.',
  offer: 'Offer pickup',
  offerHint: 'Customers collect the order themselves, with no delivery fee.',
} as const;

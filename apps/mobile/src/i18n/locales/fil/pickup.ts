import type { pickup as english } from '../en/pickup';
import type { Translation } from './translation';

export const pickup: Translation<typeof english> = {
  choice: 'Delivery o pickup',
  way: { delivery: 'Delivery', pickup: 'Pickup' },
  from: 'Kunin sa',
  cash: 'Cash sa pickup',

  action: { deliver: 'Nakuha na', failDelivery: 'Hindi kinuha' },
  readyAt: 'Puwedeng kunin bandang',
  come: 'Puwede nang kunin. Hanapin ang order {{number}}.',
  none: 'Wala pang kainang may pickup malapit dito.',
  offer: 'Tumanggap ng pickup',
  offerHint: 'Ang customer ang kukuha ng order, at walang delivery fee.',
};

import type { more as english } from '../en/more';
import type { Translation } from './translation';

export const more: Translation<typeof english> = {
  title: 'Iba pa',
  pause: 'I-pause ang mga order',
  pauseHint: 'Kita ng mga customer ang menu, pero hindi sila makakaorder',
  workplace: 'Kainan',
  orderFood: 'Umorder ng pagkain',
  closingUp: 'Bago magsara',
  customers: 'Mga customer',
  restaurant: 'Ang kainan mo',
};

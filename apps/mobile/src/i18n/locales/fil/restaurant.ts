import type { restaurant as english } from '../en/restaurant';
import type { Translation } from './translation';

export const restaurant: Translation<typeof english> = {
  title: 'Kainan',
  categories: 'Mga kategorya ng menu',
  minOrder: '{{amount}} minimum',
  offers: 'Pickup at mga deal',
  hours: 'Oras at address',
  allDay: 'Bukas 24 oras',
  weekday: {
    mon: 'Lunes',
    tue: 'Martes',
    wed: 'Miyerkules',
    thu: 'Huwebes',
    fri: 'Biyernes',
    sat: 'Sabado',
    sun: 'Linggo',
  },
  unavailable: 'Hindi available',
  inCart: '{{count}} sa cart',
  emptyTitle: 'Wala pang item',
  emptyMessage: 'Ginagawa pa ng kainang ito ang menu nila.',
  pickOne: 'Pumili ng 1',
  pickExactly: 'Pumili ng eksaktong {{count}}',
  pickBetween: 'Pumili ng {{min}}–{{max}}',
  pickUpTo: 'Opsyonal, hanggang {{count}}',
  note: 'Bilin sa kusina',
  quantity: 'Dami',
  add: 'Ilagay sa cart',
  update: 'I-update ang cart',
};

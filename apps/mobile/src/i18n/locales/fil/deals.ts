import type { deals as english } from '../en/deals';
import type { Translation } from './translation';

export const deals: Translation<typeof english> = {
  title: 'Mga promo',
  percent: '{{percent}}% off',
  fixed: '{{amount}} off',
  freeDelivery: 'Libreng delivery',
  minSpend: 'Sa order na {{amount}} pataas',
  cap: 'tipid hanggang {{amount}}',
  zeroCap: 'pero walang mababawas dahil {{amount}} ang limit nito',
  anyOrder: 'Sa kahit anong order',
  until: 'Hanggang {{date}}',
  use: 'Gamitin',
  ticket: '{{headline}} · Gamitin',
  ticketUsed: '{{headline}} sa checkout',
  useNamed: 'Gamitin ang {{code}} sa {{name}}',
  emptyTitle: 'Walang promo malapit sa iyo ngayon',
  emptyMessage: 'Kapag may promo ang kainang naghahatid sa iyo, lalabas ito rito.',
};

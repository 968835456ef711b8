import type { history as english } from '../en/history';
import type { Translation } from './translation';

export const history: Translation<typeof english> = {
  title: 'Mga order',
  line: '{{count}}× {{name}}',
  open: 'Order {{number}} mula sa {{name}}, {{status}}',
  reorder: 'Umorder ulit',
  reorderNamed: 'Umorder ulit sa {{name}}',
  emptyTitle: 'Wala ka pang order',
  emptyMessage: 'Dito lalabas ang mga order mo, para madaling umorder ulit.',
  gone: 'Hindi na available ang {{name}}.',
  optionsChanged: 'Hindi isinama ang {{name}} dahil nagbago ang mga option nito.',
  idDiscountLeftOut: 'Hindi isinama ang senior o PWD discount. Kunin ito ulit sa Mga discount.',
  nothingLeft: 'Walang maoorder sa mga item na ito ngayon',
  replaceMessage: 'Mapapalitan ang laman nito kapag umorder ka ulit.',
  choiceSoldOut: 'Hindi isinama ang {{name}} dahil ubos na ang isang choice nito.',
  track: 'I-track',
};

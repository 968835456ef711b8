import type { ratings as english } from '../en/ratings';
import type { Translation } from './translation';

export const ratings: Translation<typeof english> = {
  title: 'Mga rating',
  question: 'Kumusta ang order mo?',
  stars_one: '{{count}} star',
  stars_other: '{{count}} star',
  comment: 'Komento',
  commentHint: 'Opsyonal. Ang kainan lang ang makakabasa nito.',
  send: 'Ipadala ang rating',
  thanks: 'Salamat sa rating mo',
  average_one: '{{average}} star mula sa {{count}} rating',
  average_other: '{{average}} star mula sa {{count}} rating',
  emptyTitle: 'Wala pang rating',
  emptyMessage:
    'Puwedeng i-rate ng customer ang order kapag naihatid na. Kainan mo lang ang makakakita ng mga komento nila.',
};

import type { cart as english } from '../en/cart';
import type { Translation } from './translation';

export const cart: Translation<typeof english> = {
  viewWithCount_one: 'Tingnan ang cart · {{count}} item',
  viewWithCount_other: 'Tingnan ang cart · {{count}} item',
  clearTitle: 'Alisin ang laman ng cart mo?',
  clearMessage:
    'May laman itong galing sa {{current}}. Isang kainan lang ang puwede sa bawat order.',
  clear: 'Alisin ang laman',
  keep: 'Huwag alisin',
  replaced: 'Napalitan ng cart na ito ang nauna mong cart sa {{name}}.',
  removed: 'Inalis ang {{name}}',
  locked: 'Ipinapadala pa ang order mo. Naka-lock ang cart hangga’t wala pang sagot.',
  soldOut: 'Hindi na available: {{names}}',
  notPlaced: 'Hindi pumasok ang order mo',
  tooMany: 'Hanggang {{count}} lang ng isang item ang kasya sa cart',
  full: 'Hanggang {{count}} magkakaibang item lang ang kasya sa cart',
};

import type { share as english } from '../en/share';
import type { Translation } from './translation';

export const share: Translation<typeof english> = {
  title: 'Ang link at poster mo',
  intro:
    'Bubuksan nito ang menu mo sa kahit anong browser. Sa checkout lang kailangan ng account ang mga customer.',
  link: 'Link',
  message: 'Umorder sa {{name}}',
  print: 'I-print ang poster',
  scan: 'I-scan para umorder',
  poster: 'May delivery kami. Hindi kailangan ng app.',
  posterWithPickup: 'Delivery o pickup. Hindi kailangan ng app.',
};

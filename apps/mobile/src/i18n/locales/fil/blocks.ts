import type { blocks as english } from '../en/blocks';
import type { Translation } from './translation';

export const blocks: Translation<typeof english> = {
  block: 'I-block ang customer',
  title: 'I-block si {{name}}?',
  message:
    'Hindi siya makakaorder sa kainan mo hangga’t hindi mo siya ina-unblock. Tuloy pa rin ang mga na-order na niya.',
  confirm: 'I-block',
  ownerOnly: 'Ang may-ari lang ang puwedeng mag-block ng customer.',
  isBlocked: 'Naka-block ang customer na ito.',
  unblock: 'I-unblock',
  unblockNamed: 'I-unblock si {{name}}',
  listTitle: 'Mga naka-block',
  since: 'Mula {{date}}',
  emptyTitle: 'Walang naka-block',
  emptyMessage: 'Para i-block ang nanlolokong customer, buksan ang isa sa mga order niya.',
};

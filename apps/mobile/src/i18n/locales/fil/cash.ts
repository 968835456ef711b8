import type { cash as english } from '../en/cash';
import type { Translation } from './translation';

export const cash: Translation<typeof english> = {
  title: 'Remit ng cash',
  emptyTitle: 'Walang cash na ire-remit',
  emptyMessage: 'Nandito ang cash mula sa delivery hanggang matanggap ito ng may-ari.',
  toHandOver: '{{amount}} ang ire-remit',
  holds_one: 'Hawak ni {{name}}, mula sa {{count}} order',
  holds_other: 'Hawak ni {{name}}, mula sa {{count}} order',
  earlier: 'At {{count}} pang nauna',
  receive: 'Tanggapin ang cash',
  receiveFrom: 'Tanggapin ang cash mula kay {{name}}',
  expected: 'Inaasahan',
  holdsOther: '{{amount}} na ang hawak ni {{name}}.',
  countAgain: 'Bilangin ulit',
  received: 'Halagang natanggap',
  willBeShort: 'Itatala ang kulang na {{amount}}.',
  note: 'Note',
  confirm: 'Kumpirmahin ang remit',
  recorded: 'Naitala na ang remit',
  past: 'Mga nakaraang remit',
  short: 'Kulang ng {{amount}}',
  formerRider: 'Dating rider',
};

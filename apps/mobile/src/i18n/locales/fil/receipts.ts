import type { receipts as english } from '../en/receipts';
import type { Translation } from './translation';

export const receipts: Translation<typeof english> = {
  title: 'Mga reresibuhan',
  issued: 'Naisyu na',
  emptyTitle: 'May tsek na ang lahat ng resibo',
  emptyMessage:
    'Mananatili rito ang naihatid na order hanggang matsekan ang resibo nito, anuman ang petsa.',
  repeatTitle: 'Nagamit na ang resibo {{receiptNumber}}',
  repeat: 'Nasa order {{number}} ito noong {{time}}.',
  useAnyway: 'Gamitin pa rin',
  change: 'Palitan',
  alsoOn: 'Nasa ibang order din ang resibo {{receiptNumber}}',
};

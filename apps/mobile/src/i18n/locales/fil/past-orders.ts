import type { pastOrders as english } from '../en/past-orders';
import type { Translation } from './translation';

export const pastOrders: Translation<typeof english> = {
  title: 'Mga nakaraang order',
  search: 'Order number, customer o phone',
  status: 'Status',
  byDate: 'Petsa',
  noMatch: 'Walang nahanap na order',
  noMatchMessage: 'Subukan ang bahagi ng pangalan, ibang petsa o ibang status.',
  emptyMessage: 'Dito mo mahahanap ang bawat order na matatanggap mo.',
};

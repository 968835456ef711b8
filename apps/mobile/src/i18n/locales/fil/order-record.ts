import type { orderRecord as english } from '../en/order-record';
import type { Translation } from './translation';

export const orderRecord: Translation<typeof english> = {
  title: 'Order record',
  notice:
    'Order record ito, hindi official receipt. Hiwalay na nag-iisyu ang kainan ng official receipt o rehistradong invoice nito.',
  quantity: '{{count}}×',
  subtotal: 'Subtotal',
  deliveryFee: 'Delivery fee',
  discount: 'Discount',
  discountWithCode: 'Discount ({{code}})',
  total: 'Total',
  restDue: '{{amount}} ang babayarang cash',
  restInCash: '{{amount}} na cash',
  changeFor: 'Sukli para sa {{amount}}',
  payment: {
    cashDue: 'Cash on delivery',
    collected: 'Binayaran ng cash',
    pending: 'Hindi pa bayad',
    paid: 'Binayaran online',
    nothingPaid: 'Walang siningil',
    refundDue: 'Ire-refund',
    'refund-due': 'Ire-refund',
    refunded: 'Na-refund na',
    strayRefundDue: 'Ire-refund ang sobrang bayad online',
    strayRefunded: 'Na-refund na ang sobrang bayad online',
    test: 'Test na bayad',
    undecided: 'Bayad na; pinagpapasyahan ng kainan ang refund',
    declined: 'Bayad na, at hindi ni-refund',
    strayCash: 'Nasingil ang cash, aayusin pa',
    'never-taken': 'Hindi nasingil ang pera',
    returned: 'Ibinalik ang pera',
    kept: 'Hindi ibinalik ang pera',
  },
  wholeOrder: 'Para sa buong order',
};

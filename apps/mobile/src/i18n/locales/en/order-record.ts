export const orderRecord = {
  title: 'Order record',
  notice:
    'This is an order record, not an official receipt. The restaurant issues its official receipt or registered invoice separately.',
  quantity: '{{count}}×',
  subtotal: 'Subtotal',
  deliveryFee: 'Delivery fee',
  discount: 'Discount',
  discountWithCode: 'Discount ({{code}})',
  total: 'Total',
  payment: {
    cashDue: 'Cash on delivery',
    collected: 'Paid in cash',
    pending: 'Not paid yet',
    paid: 'Paid online',
    nothingPaid: 'Nothing was charged',
    refundDue: 'Refund due',
    refunded: 'Refunded',
    strayRefundDue: 'Refund due for an extra online payment',
    strayRefunded: 'An extra online payment was refunded',
    test: 'Test payment',
  },
} as const;

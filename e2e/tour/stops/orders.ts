import { pressing } from '../steps';
import type { Leg, Stop } from '../stop';

export const orderStops = (({ orders }, t) => {
  const tracking = (state: keyof typeof orders, views?: Stop['views']): Stop => ({
    who: 'customer',
    state,
    path: `/app/orders/${orders[state].id}`,
    views,
  });

  return {
    Orders: [
      { who: 'sampleCustomer', path: '/app/orders' },
      { who: 'customer', state: 'active', path: '/app/orders' },
      { who: 'newCustomer', state: 'empty', path: '/app/orders' },
    ],
    Tracking: [
      tracking('out'),
      tracking('placed', { cancel: pressing(t('tracking.cancel')) }),
      tracking('preparing'),
      tracking('pickup'),
      tracking('delivered'),
      tracking('claimed', { cash: pressing(t('tracking.payCash')) }),
      tracking('notReceived', { reference: pressing(t('transfer.check')) }),
      tracking('refundDue', { account: pressing(t('transfer.askRefundAccount')) }),
    ],
    Pay: [{ who: 'customer', path: `/app/orders/${orders.unpaid.id}/pay` }],
  };
}) satisfies Leg;

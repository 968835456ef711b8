import { pressing, starting } from '../steps';
import type { Leg } from '../stop';

const CASH = '/app/kitchen/cash';
const SETTLE = '/app/kitchen/settle';
const CLOSING = '/app/kitchen/closing';

export const moneyStops = (({ lateShop }, t) => ({
  Cash: [
    {
      who: 'owner',
      path: CASH,
      views: { receive: pressing(t('cash.receiveFrom', { name: 'Sample Rider' })) },
    },
    {
      who: 'lateOwner',
      state: 'short',
      path: CASH,
      views: {
        repaid: pressing(t('cash.repay.action')),
        recount: pressing(t('cash.recount.action')),
      },
    },
    { who: 'lateRider', state: 'rider', path: CASH },
    { who: 'sharedRider', state: 'shared', path: CASH },
    { who: 'newOwner', state: 'empty', path: CASH },
  ],
  Settle: [
    {
      who: 'owner',
      path: SETTLE,
      views: {
        refund: pressing(t('settle.recordRefund')),
        'no-money': pressing(t('settle.noMoney')),
      },
    },
    {
      who: 'lateOwner',
      state: 'decisions',
      path: SETTLE,
      views: {
        arrival: pressing(t('settle.otherAmount')),
        withhold: pressing(t('settle.refundPart')),
      },
    },
    { who: 'newOwner', state: 'empty', path: SETTLE },
  ],
  OrderDetail: [
    {
      who: 'lateOwner',
      state: 'unpaid',
      path: `/app/kitchen/orders/${lateShop.unpaid.id}`,
      views: { collect: pressing(t('settle.collected')) },
    },
    {
      who: 'lateOwner',
      state: 'stray',
      path: `/app/kitchen/orders/${lateShop.stray.id}`,
      views: { 'give-back': pressing(t('settle.outcome.returned')) },
    },
  ],
  Closing: [
    { who: 'lateOwner', path: CLOSING, views: { day: pressing(starting(`${t('closing.day')},`)) } },
    { who: 'newOwner', state: 'empty', path: CLOSING },
  ],
})) satisfies Leg;

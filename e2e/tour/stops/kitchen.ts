import type { Page } from '@playwright/test';
import type { Order } from '../../../packages/contract/src';
import { pressing, starting } from '../steps';
import type { Leg, Stop } from '../stop';

export const kitchenStops = (({ orders }, t) => {
  const actionOn = (action: string, { number }: Order) => t('board.actionOn', { action, number });
  const detail = (state: keyof typeof orders, views?: Stop['views']): Stop => ({
    who: 'owner',
    state,
    path: `/app/kitchen/orders/${orders[state].id}`,
    views,
  });

  /** A wide board shows all of its columns, and has no segments to press. */
  const column =
    (label: string, ...buttons: string[]) =>
    async (page: Page) => {
      const segment = page.getByRole('tab', { name: starting(label) });
      if (await segment.isVisible()) await segment.click();
      await pressing(...buttons)(page);
    };

  return {
    Board: [
      {
        who: 'owner',
        path: '/app/kitchen/orders',
        views: {
          accept: pressing(actionOn(t('board.action.accept'), orders.placed)),
          reject: pressing(actionOn(t('board.action.reject'), orders.placed)),
          pause: pressing(t('rush.pause')),
          busy: pressing(t('rush.busy')),
          'sold-out': pressing(t('rush.soldOut')),
          'to-cook': pressing(t('rush.toCook')),
          payments: column(t('board.payments')),
          preparing: column(t('board.column.preparing')),
          more: pressing(t('board.moreFor', { number: orders.preparing.number })),
          rider: column(t('board.column.ready'), actionOn(t('board.action.assign'), orders.ready)),
          done: column(t('board.done')),
        },
      },
      { who: 'newOwner', state: 'empty', path: '/app/kitchen/orders' },
    ],
    OrderDetail: [
      detail('preparing', { cancel: pressing(t('board.action.callOff')) }),
      detail('delivered', {
        void: pressing(t('board.action.void')),
        block: pressing(t('blocks.block')),
      }),
    ],
    Deliveries: [
      {
        who: 'rider',
        path: '/app/kitchen/deliveries',
        views: {
          'check-id': pressing(actionOn(t('board.action.checkId'), orders.outWithId)),
          failed: pressing(starting(t('rider.couldNotDeliver'))),
        },
      },
      { who: 'sampleRider', state: 'empty', path: '/app/kitchen/deliveries' },
    ],
    PastOrders: [
      { who: 'owner', path: '/app/kitchen/past-orders' },
      { who: 'newOwner', state: 'empty', path: '/app/kitchen/past-orders' },
    ],
    Receipts: [
      { who: 'owner', path: '/app/kitchen/receipts' },
      { who: 'newOwner', state: 'empty', path: '/app/kitchen/receipts' },
    ],
    Cash: [
      {
        who: 'owner',
        path: '/app/kitchen/cash',
        views: { receive: pressing(t('cash.receiveFrom', { name: 'Sample Rider' })) },
      },
      { who: 'rider', state: 'rider', path: '/app/kitchen/cash' },
      { who: 'newOwner', state: 'empty', path: '/app/kitchen/cash' },
    ],
    Settle: [
      {
        who: 'owner',
        path: '/app/kitchen/settle',
        views: { refund: pressing(t('settle.recordRefund')) },
      },
      { who: 'newOwner', state: 'empty', path: '/app/kitchen/settle' },
    ],
  };
}) satisfies Leg;

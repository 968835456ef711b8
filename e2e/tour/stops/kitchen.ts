import type { Page } from '@playwright/test';
import type { Order, StaffMember } from '../../../packages/contract/src';
import { button } from '../../support/actions';
import { pressOn } from '../../support/press-on';
import { pressing, starting } from '../steps';
import type { Leg, Stop } from '../stop';

/** Only an upgrade marks a rider so, and the tour's town is new. */
const markRidersUnconfirmed = (page: Page) =>
  page.route('**/restaurants/*/staff', async (route) => {
    const list = (await (await route.fetch()).json()) as { items: StaffMember[] };
    const items = list.items.map((member) => ({ ...member, isKitchenUnconfirmed: member.isRider }));
    await route.fulfill({ json: { ...list, items } });
  });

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
      if (await segment.isVisible()) await pressOn(segment);
      await pressing(...buttons)(page);
    };

  /** A wide board shows its tools, and has no button that opens them. */
  const tool =
    (...labels: string[]) =>
    async (page: Page) => {
      const opener = button(page, t('board.openTools'));
      if (await opener.isVisible()) await pressOn(opener);
      await pressing(...labels)(page);
    };

  return {
    Board: [
      {
        who: 'owner',
        path: '/app/kitchen/orders',
        views: {
          accept: pressing(actionOn(t('board.action.accept'), orders.placed)),
          reject: pressing(actionOn(t('board.action.reject'), orders.placed)),
          tools: tool(),
          pause: tool(t('rush.pause')),
          busy: tool(t('rush.busy')),
          'sold-out': tool(t('rush.soldOut')),
          'to-cook': tool(t('rush.toCook')),
          payments: column(t('board.segment.payments')),
          amount: pressing(actionOn(t('board.claim.otherAmount'), orders.claimed)),
          preparing: column(t('board.segment.preparing')),
          more: pressing(t('board.moreFor', { number: orders.preparing.number })),
          rider: column(t('board.segment.ready'), actionOn(t('board.action.assign'), orders.ready)),
          done: column(t('board.segment.done')),
        },
      },
      { who: 'newOwner', state: 'empty', path: '/app/kitchen/orders' },
      {
        who: 'otherOwner',
        state: 'reported',
        path: '/app/kitchen/orders',
        views: {
          ready: column(t('board.segment.ready')),
          deny: pressing(starting(t('board.report.answer.not-delivered'))),
        },
      },
      {
        who: 'sampleOwner',
        state: 'question',
        before: markRidersUnconfirmed,
        path: '/app/kitchen/orders',
      },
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
      { who: 'sharedRider', state: 'shared', path: '/app/kitchen/deliveries' },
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
  };
}) satisfies Leg;

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { OrderRequest } from '@food-delivery/contract';
import { isActive } from '@food-delivery/domain';
import type { Dice } from '../../dice';
import { until } from '../patience';
import { followUp } from './follow-up';
import type { Person, Scene } from './scene';

const MAX_ACTIVE_ORDERS = 2;

interface Menu {
  id: string;
  itemIds: string[];
}

/** Orders again and again, and taps no second checkout while one is in doubt. */
export async function beCustomer(scene: Scene, person: Person, addressId: string, menus: Menu[]) {
  const { phone, dice } = person;
  const { orders, witness } = scene;

  while (!scene.isOver) {
    await sleep(50 + dice.upTo(100));
    const active = phone
      .app()
      .orders('mine')
      .filter(({ status }) => isActive(status));
    if (orders.begun >= orders.allowed || active.length >= MAX_ACTIVE_ORDERS) continue;

    const request = fillCart(dice, addressId, dice.pick(menus));
    orders.begun += 1;
    phone.countTap();
    await phone
      .app()
      .checkOut(request)
      .catch(() => undefined);
    await until('a checkout is no longer in doubt', () => !phone.app().isWaiting());

    const order = witness.checkouts.get(request.note)?.order;
    if (order) {
      await followUp(scene, person, order.id, request.paymentMethod);
      orders.placed += 1;
    } else {
      orders.begun -= 1;
    }
  }
}

function fillCart(dice: Dice, addressId: string, { id, itemIds }: Menu): OrderRequest {
  const code = dice.weigh({ none: 70, LIMITED: 20, ONCE: 10 });
  return {
    restaurantId: id,
    addressId,
    lines: itemIds
      .slice(dice.upTo(itemIds.length))
      .map((itemId) => ({ itemId, qty: 1 + dice.upTo(2), choiceIds: [], note: '' })),
    promoCode: code === 'none' ? null : code,
    paymentMethod: dice.weigh({ cod: 55, online: 45 }),
    note: randomUUID(),
    ...(dice.chance(0.05) && {
      idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
      idCard: { type: 'senior', name: 'Sample Senior', number: '12345', consent: true },
    }),
  };
}

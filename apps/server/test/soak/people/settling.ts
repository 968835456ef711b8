import type { FlaggedClaim, OrderToSettle } from '@food-delivery/contract';
import { isClaimUnconfirmed, isClaimUnsettled } from '@food-delivery/domain';
import { insist } from '../patience';
import { type Person, type Scene, sendOnce } from './scene';

const newReference = ({ dice }: Person) => String(1e12 + dice.upTo(1e9));

/** Takes one step with each order on the list to settle. Its questions are answered on the board. */
export async function settleOrders(scene: Scene, owner: Person, restaurantId: string) {
  const list = await insist(() =>
    owner.phone.app().api.listOrdersToSettle({ params: { restaurantId }, query: { limit: 50 } }),
  );

  function settle(item: OrderToSettle) {
    // Until then the customer may still send the same reference again.
    if (item.order.status === 'placed') return undefined;
    const claim = item.claims.find(
      ({ status }) => isClaimUnsettled(status) && isClaimUnconfirmed(status),
    );
    if (claim) return lookFor(scene, owner, restaurantId, claim);
    if (item.refundByHand > 0) return refund(owner, item);
    return item.order.status === 'delivered' && item.due > 0 && chase(scene, owner, item);
  }
  await Promise.all((list?.items ?? []).map(async (item) => settle(item)));
}

async function lookFor(scene: Scene, owner: Person, restaurantId: string, claim: FlaggedClaim) {
  const { phone, dice } = owner;
  const params = { restaurantId, claimId: claim.id };
  const word = dice.weigh({ arrived: 50, sentBack: 30, noMoney: 20 });
  const amount = { arrived: 1 + dice.upTo(2 * claim.amount), sentBack: claim.amount, noMoney: 0 }[
    word
  ];
  const refundReference = newReference(owner);
  await insist(() => {
    const { api } = phone.app();
    if (word === 'arrived') return api.recordArrival({ params, body: { amount } });
    if (word === 'sentBack') return api.recordRefund({ params, body: { refundReference } });
    return api.recordNoMoney({ params });
  });
  scene.witness.found.set(claim.id, amount);
}

function refund(owner: Person, item: OrderToSettle) {
  const { dice } = owner;
  const { refundByHand, refundDue, refundAccount } = item;
  const holderId = item.collectors[0]?.userId;
  const body = {
    amount: dice.chance(0.7) ? refundByHand : 1 + dice.upTo(refundByHand),
    paidFrom: dice.weigh({ account: 2, till: 1, pocket: holderId ? 3 : 0 }),
    reference: newReference(owner),
    holderId,
    seen: { refundDue, refundAccount },
  };
  return sendOnce(owner, item.id, (api, input) => api.refundOrder({ ...input, body }));
}

async function chase({ witness }: Scene, owner: Person, { id, due, order }: OrderToSettle) {
  const seen = { balance: order.balance };
  if (owner.dice.chance(0.5)) {
    await sendOnce(owner, id, (api, input) => api.writeOffBalance({ ...input, body: { seen } }));
    return;
  }
  const body = { amount: due, seen };
  if (await sendOnce(owner, id, (api, input) => api.collectBalance({ ...input, body })))
    witness.doors.push({ orderId: id, userId: owner.phone.userId, cash: due });
}

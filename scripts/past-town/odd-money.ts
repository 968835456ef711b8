import type { Shop } from './open-shop';
import { SENIOR } from './stories';
import { by, ONLINE, type Orders, type Step } from './take-orders';

/** Money that went astray, or that 0.1.0 had to guess at. Every order is 299.00 before any discount. */
export async function oddMoney(shop: Shop, { tell, ids, steps }: Orders) {
  const { owner, cook, rider, customer } = shop.people;
  const { paid, sentOut, delivered, claim, answer } = steps;
  const voidAs = (money: string) => by(owner, 'void', { reason: 'A mistake', money });
  const handOver =
    (expected: number, received: number): Step =>
    () =>
      owner.sendOnce(`${shop.path}/handovers`, { holderId: rider.id, expected, received });
  const settleLast =
    (word: 'refund' | 'no-money'): Step =>
    async (path) => {
      const { claims } = await customer.call<{ claims: { id: string }[] }>(
        'GET',
        `${path}/transfer`,
      );
      const claimPath = `${shop.path}/claims/${String(claims.at(-1)?.id)}/${word}`;
      await owner.call('PUT', claimPath, { refundReference: 'BACK2002' });
    };
  const byOwner = [...steps.cooked, by(owner, 'dispatch'), by(owner, 'deliver')];
  const noId = [
    ...paid,
    ...sentOut,
    by(rider, 'checkId', { isShown: false }),
    by(rider, 'deliver'),
  ];

  await tell('neverTakenButPaidIn', {}, [
    ...delivered,
    handOver(29_900, 29_900),
    voidAs('never-taken'),
  ]);
  await tell('neverTakenAndShort', {}, delivered);
  await tell('handedWithIt', {}, [...delivered, handOver(59_800, 40_000)]);
  await voidAs('never-taken')(`/orders/${String(ids.neverTakenAndShort)}`);
  await tell('returnedAndShort', {}, [...delivered, handOver(29_900, 0), voidAs('returned')]);
  await tell('returnedByOwner', {}, [...byOwner, voidAs('returned')]);
  await tell('neverTakenByOwner', {}, [...byOwner, voidAs('never-taken')]);
  await tell('voidedAndKept', {}, [...delivered, voidAs('kept')]);
  await tell('paidBothWays', { ...ONLINE, ...SENIOR }, noId);
  await tell('transferUnsent', { ...ONLINE, ...SENIOR }, [...noId, voidAs('returned')]);

  const fail = by(rider, 'fail', { reason: 'Nobody home' });
  const decline = by(owner, 'decideRefund', { isRefunded: false });
  await tell('failedAndKept', ONLINE, [...paid, ...sentOut, fail, decline]);
  await tell('strayAndKept', {}, [
    ...sentOut,
    by(cook, 'cancel', { reason: 'No answer' }),
    by(rider, 'deliver', undefined, 'order-conflict'),
    by(owner, 'settleCash', { money: 'kept' }),
  ]);
  const reject = by(cook, 'reject', { reason: 'Out of rice' });
  await tell('confirmedInError', ONLINE, [...paid, reject, settleLast('no-money')]);
  await tell('paidTwice', ONLINE, [...paid, ...delivered, claim, settleLast('refund')]);
  await tell('mistyped', ONLINE, [claim, answer('refuseClaim'), ...paid, ...delivered]);
  await tell('sentThenCash', ONLINE, [
    claim,
    by(customer, 'switchToCash'),
    settleLast('refund'),
    ...delivered,
  ]);
}

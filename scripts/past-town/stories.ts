import { PASSWORD } from '../../packages/contract/test/town';
import type { Shop } from './open-shop';
import { by, ONLINE, type Orders, type Step } from './take-orders';

const PICKUP = { fulfilment: 'pickup', addressId: null };
export const SENIOR = {
  idPortions: [{ lineIndex: 0, qty: 1 }],
  idCard: { type: 'senior', name: 'Sample Senior', number: 'SC-12345', consent: true },
};

export async function timedOutOrders({ tell, steps: { claim, timeOut } }: Orders) {
  await tell('unanswered', {}, [timeOut]);
  await tell('neverPaid', ONLINE, [timeOut]);
  await tell('neverConfirmed', ONLINE, [claim, timeOut]);
}

/** Sales, of which the rider has handed over the first two, one peso short. */
export async function deliveredOrders(
  shop: Shop,
  { tell, steps: { delivered, ...steps } }: Orders,
) {
  const { owner, cook, formerCook, rider, customer } = shop.people;
  const receipt = { receiptIssued: true, receiptNumber: '0042' };
  // As the app sends it, with every default spelt out.
  const lines = [{ itemId: shop.itemId, qty: 2, choiceIds: [], note: 'Walang sibuyas' }];
  await tell('rated', { lines, promoCode: 'save10', note: '', changeFor: 100_000 }, [
    ...delivered,
    by(cook, 'receipt', receipt),
    by(customer, 'rate', { stars: 5 }),
  ]);
  const checkId = by(rider, 'checkId', { isShown: true });
  await tell('senior', SENIOR, [...steps.sentOut, checkId, by(rider, 'deliver')]);

  const handOver = (expected: number, refusal?: string) =>
    owner.sendOnce(
      `${shop.path}/handovers`,
      { holderId: rider.id, expected, received: expected - 100 },
      refusal,
    );
  const cash = await rider.call<{ items: [{ amount: number }] }>('GET', `${shop.path}/cash`);
  await handOver(10_000, 'cash-changed');
  await handOver(cash.items[0].amount);

  await tell('cashHeld', {}, delivered);
  await tell('paidByTransfer', ONLINE, [...steps.paid, ...delivered]);
  await tell('pickedUp', PICKUP, [
    by(formerCook, 'accept', { prepMinutes: 10 }),
    by(cook, 'ready'),
    by(cook, 'deliver'),
  ]);
  await owner.call('DELETE', `${shop.path}/staff/${formerCook.staffId}`);
  const reason = 'Rung up twice';
  await tell('voided', {}, [...delivered, by(owner, 'void', { reason, money: 'returned' })]);

  const leaver = await shop.newCustomer('leaver');
  await tell('anonymised', {}, delivered, leaver);
  await leaver.call('DELETE', '/me', { password: PASSWORD });
}

export async function failedOrders(
  shop: Shop,
  { tell, steps: { paid, sentOut, ...steps } }: Orders,
) {
  const { owner, cook, rider, customer } = shop.people;
  const reject = by(cook, 'reject', { reason: 'Out of rice' });
  const callOff = by(cook, 'cancel', { reason: 'The stove broke' });
  const fail = by(rider, 'fail', { reason: 'Nobody home' });
  const refund: Step = async (path) => {
    const { claims } = await customer.call<{ claims: [{ id: string }] }>('GET', `${path}/transfer`);
    const body = { refundReference: 'BACK1001' };
    await owner.call('PUT', `${shop.path}/claims/${claims[0].id}/refund`, body);
  };

  await tell('rejected', {}, [reject]);
  await tell('takenBack', {}, [by(customer, 'cancel', {})]);
  await tell('calledOff', {}, [steps.accept, callOff]);
  await tell('failed', {}, [...sentOut, fail]);
  await tell('refundUndecided', ONLINE, [...paid, ...sentOut, fail]);
  await tell('refundDue', ONLINE, [...paid, reject]);
  await tell('refunded', ONLINE, [...paid, reject, refund]);
  await tell('claimedLate', ONLINE, [by(customer, 'cancel'), steps.claim]);
  const tooLate = by(rider, 'deliver', undefined, 'order-conflict');
  await tell('strayCash', {}, [...sentOut, callOff, tooLate]);
}

export async function openOrders(shop: Shop, { cart, tell, steps }: Orders) {
  const { cook, rider, customer } = shop.people;
  await customer.sendOnce('/orders', cart({ expectedTotal: 100 }), 'total-changed');

  await tell('unpaid', ONLINE, [steps.claim, steps.answer('refuseClaim')]);
  await tell('claimed', ONLINE, [steps.claim]);
  await tell('placed', ONLINE, [by(customer, 'switchToCash')]);
  // Refused then, though the order could take it now.
  const tooEarly = by(cook, 'ready', undefined, 'order-conflict');
  await tell('accepted', {}, [tooEarly, steps.accept, by(cook, 'delay', { minutes: 5 })]);
  const assign = by(cook, 'assign', { riderId: rider.id });
  await tell('preparing', ONLINE, [...steps.paid, steps.accept, by(cook, 'prepare'), assign]);
  await tell('ready', {}, steps.cooked);
  await tell('readyForPickup', PICKUP, steps.cooked);
  await tell('out', {}, steps.sentOut);
  await tell('outWithId', SENIOR, steps.sentOut);
}

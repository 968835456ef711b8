import { outcomeOf, setUpRace } from '../../test/race';
import { newReference, placeTransferOrder } from '../../test/transfer-order';

const { first, atFirst, atSecond, overlap, timeOut, stepsOf } = setUpRace();

const CONFLICT = 'order-conflict';

test.each([
  ['received', 'cancel', [200, 200], ['confirmClaim', 'cancel'], 'refund-due'],
  ['cancel', 'received', [200, CONFLICT], ['cancel'], 'overtaken'],
  ['received', 'timeOut', [200, undefined], ['confirmClaim'], 'received'],
  ['timeOut', 'received', [undefined, CONFLICT], ['expire'], 'unanswered'],
  ['received', 'switchToCash', [200, CONFLICT], ['confirmClaim'], 'received'],
  ['switchToCash', 'received', [200, CONFLICT], ['switchToCash'], 'overtaken'],
  ['received', 'notReceived', [200, CONFLICT], ['confirmClaim'], 'received'],
] as const)(
  '%s overlapped by %s either pays the order or goes to the owner',
  async (earlier, later, outcomes, steps, status) => {
    const { shop, customer, order, path, claim, current, toSettle } =
      await placeTransferOrder(first);
    const { body: claimed } = await claim().expect(200);
    const claimId = claimed.claim.id;
    const moves = {
      received: atFirst(shop.owner, `${path}/confirmClaim`, { claimId }),
      notReceived: atSecond(shop.owner, `${path}/refuseClaim`, { claimId }),
      cancel: atSecond(customer, `${path}/cancel`),
      switchToCash: atSecond(customer, `${path}/switchToCash`),
      timeOut: timeOut(claimed.expiresAt),
    };

    const replies = await overlap(moves[earlier], moves[later]);

    const isSale = status === 'received';
    expect(replies.map(outcomeOf)).toEqual(outcomes);
    expect(await stepsOf(order)).toEqual(['place', 'claimPayment', ...steps]);
    expect((await customer.get(`${path}/transfer`)).body.claims).toMatchObject([{ status }]);
    expect(await toSettle()).toMatchObject(isSale ? [] : [{ id: claimId, amount: 29_900 }]);
    expect(await current()).toMatchObject({
      refundStatus: isSale ? null : 'due',
      paidOnline: earlier === 'received' ? 29_900 : 0,
    });
  },
);

test('a claim that overlaps the timeout goes to the owner', async () => {
  const { customer, order, path, toSettle } = await placeTransferOrder(first);

  await overlap(
    timeOut(order.expiresAt),
    atFirst(customer, `${path}/claim`, { reference: newReference() }),
  );

  expect(await stepsOf(order)).toEqual(['place', 'expire', 'claimLate']);
  expect(await toSettle()).toMatchObject([{ status: 'late' }]);
});

test('one reference claimed for two orders at once is flagged on both', async () => {
  const one = await placeTransferOrder(first);
  const other = await placeTransferOrder(first, one.shop);
  const body = { reference: newReference() };

  await overlap(
    atFirst(one.customer, `${one.path}/claim`, body),
    atSecond(other.customer, `${other.path}/claim`, body),
  );

  expect([await one.isFlagged(), await other.isFlagged()]).toEqual([true, true]);
});

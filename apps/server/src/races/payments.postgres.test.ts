import { PAYMENT_SETTINGS, placeOnlineOrder, reportPayment } from '../../test/online-order';
import { outcomeOf, setUpRace } from '../../test/race';

const { first, second, atFirst, overlap, stampede, timeOut, stepsOf } = setUpRace(PAYMENT_SETTINGS);

const REFUNDED = ['oweRefund', 'completeRefund'];
const LOST = { status: 'cancelled', paymentStatus: 'refunded', refundStatus: 'done' };
const PAID = {
  status: 'placed',
  paymentMethod: 'online',
  paymentStatus: 'paid',
  refundStatus: null,
};
const CASH = {
  status: 'placed',
  paymentMethod: 'cod',
  paymentStatus: 'pending',
  refundStatus: 'done',
};

const refundsOf = ({ id }: { id: string }) =>
  first.services.db
    .selectFrom('movements')
    .select('amount')
    .where('orderId', '=', id)
    .where('kind', '=', 'refund')
    .execute();

test.each([
  ['pay', 'cancel', [200, 200], ['confirmPayment', 'cancel', 'completeRefund'], LOST],
  ['cancel', 'pay', [200, 200], ['cancel', ...REFUNDED], LOST],
  ['pay', 'switchToCash', [200, 'order-conflict'], ['confirmPayment'], PAID],
  ['switchToCash', 'pay', [200, 200], ['switchToCash', ...REFUNDED], CASH],
  ['pay', 'timeOut', [200, undefined], ['confirmPayment'], PAID],
  ['timeOut', 'pay', [undefined, 200], ['expire', ...REFUNDED], LOST],
] as const)(
  '%s overlapped by %s leaves the money with one side',
  async (earlier, later, outcomes, steps, state) => {
    const { customer, order, path, invoice, current } = await placeOnlineOrder(first);
    const moves = {
      pay: () => reportPayment(second, invoice, 'PAID'),
      cancel: atFirst(customer, `${path}/cancel`),
      switchToCash: atFirst(customer, `${path}/switchToCash`),
      timeOut: timeOut(order.expiresAt),
    };

    const replies = await overlap(moves[earlier], moves[later]);
    await Promise.all([first.runRoutines(), second.runRoutines()]);

    expect(replies.map(outcomeOf)).toEqual(outcomes);
    expect(await stepsOf(order)).toEqual(['place', ...steps]);
    expect(await current()).toMatchObject(state);
    expect(await refundsOf(order)).toEqual(state.refundStatus ? [{ amount: 29_900 }] : []);
  },
);

test('one payment reported twenty times at once is taken once and not refunded', async () => {
  const { order, invoice } = await placeOnlineOrder(first);

  const replies = await stampede(
    Array.from(
      { length: 20 },
      (_, index) => () => reportPayment(index % 2 ? first : second, invoice, 'PAID'),
    ),
  );

  expect(new Set(replies.map(outcomeOf))).toEqual(new Set([200]));
  expect(await stepsOf(order)).toEqual(['place', 'confirmPayment']);
  expect(await refundsOf(order)).toEqual([]);
});

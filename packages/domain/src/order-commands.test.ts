import fc from 'fast-check';
import { isActive, newOrderState, PAYMENT_METHODS } from './order';
import { changesOf } from './order-changes';
import { type OrderCommand, refusalOf } from './order-commands';
import { type Actor, SYSTEM } from './permissions';

const now = new Date('2027-01-08T04:00Z');
const expiresAt = '2027-01-08T04:10:00.000Z';

const customer: Actor = { id: 'customer', name: '', roles: ['customer'] };
const cook: Actor = { id: 'cook', name: '', roles: ['staff'] };
const rider = (id: string): Actor => ({ id, name: id, roles: ['staff', 'rider'] });

/** Written apart from the table: every step that a status may take, and who may take it. */
const LEGAL = [
  'placed accepted staff',
  'placed rejected staff',
  'placed cancelled customer',
  'placed cancelled system',
  'accepted preparing staff',
  'accepted ready staff',
  'preparing ready staff',
  'ready out staff',
  'out delivered staff',
  'accepted cancelled staff',
  'preparing cancelled staff',
  'ready cancelled staff',
  'out cancelled staff',
];

const COMMANDS: OrderCommand[] = [
  { type: 'accept', prepMinutes: 20 },
  { type: 'reject', reason: 'Closed' },
  { type: 'callOff', reason: 'No gas' },
  { type: 'failDelivery', reason: 'Nobody home' },
  { type: 'delay', minutes: 5 },
  { type: 'assign', riderId: 'a', riderName: 'a' },
  { type: 'recordReceipt', receiptIssued: true, receiptNumber: '1' },
  ...(['switchToCash', 'confirmPayment'] as const).map((type) => ({ type, expiresAt })),
  ...(
    [
      'cancel',
      'expire',
      'prepare',
      'ready',
      'dispatch',
      'deliver',
      'unassign',
      'failPayment',
    ] as const
  ).map((type) => ({ type })),
];

const placed = (paymentMethod: 'cod' | 'online') =>
  newOrderState(
    { paymentMethod, discount: 0, total: 100, idDiscount: null },
    { now: now.toISOString(), expiresAt },
  );

test('whoever sends whatever, an order takes only legal steps and its money follows', () => {
  const step = fc.tuple(
    fc.constantFrom(...COMMANDS),
    fc.constantFrom(customer, cook, rider('a'), rider('b'), SYSTEM),
    fc.constantFrom(now, new Date(expiresAt)),
  );
  const seen = new Set<string>();

  fc.assert(
    fc.property(
      fc.constantFrom(...PAYMENT_METHODS),
      fc.array(step, { minLength: 150, maxLength: 200 }),
      (method, steps) => {
        let order = placed(method);
        for (const [command, actor, at] of steps) {
          if (refusalOf(order, command, actor, at)) continue;
          const before = order;
          order = { ...order, ...changesOf(order, command, actor, at) };

          if (order.status !== before.status)
            seen.add(`${before.status} ${order.status} ${actor.roles[0] ?? ''}`);
          if (actor.roles.includes('staff'))
            expect(before.paymentMethod === 'cod' || before.paymentStatus === 'paid').toBe(true);
          expect(order.closedAt === null).toBe(isActive(order.status));
          expect(order.expiresAt !== null).toBe(order.status === 'placed');
          expect(order.paymentStatus === 'collected').toBe(
            order.status === 'delivered' && order.paymentMethod === 'cod',
          );
          expect(order.refundStatus === 'due').toBe(
            order.paymentStatus === 'paid' &&
              ['rejected', 'cancelled'].includes(order.status) &&
              order.cancelReason !== 'failed-delivery',
          );
        }
      },
    ),
    { seed: 1, numRuns: 300 },
  );

  expect([...seen].sort()).toEqual([...LEGAL].sort());
});

test('at its deadline an order can be expired but not accepted, and a moment before the reverse', () => {
  const accept = { type: 'accept', prepMinutes: 20 } as const;
  const answers = (at: Date) => [
    refusalOf(placed('cod'), accept, cook, at),
    refusalOf(placed('cod'), { type: 'expire' }, SYSTEM, at),
  ];

  expect(answers(new Date(expiresAt))).toEqual(['order-expired', null]);
  expect(answers(new Date(Date.parse(expiresAt) - 1))).toEqual([null, 'order-conflict']);
});

test("the kitchen acts for a rider, but a rider leaves another's order alone", () => {
  const order = { ...placed('cod'), status: 'ready', expiresAt: null, riderId: 'a' } as const;
  const claim = { type: 'assign', riderId: 'b', riderName: 'b' } as const;

  expect(refusalOf(order, { type: 'dispatch' }, cook, now)).toBeNull();
  expect(refusalOf(order, { type: 'dispatch' }, rider('b'), now)).toBe('forbidden');
  expect(refusalOf(order, claim, rider('b'), now)).toBe('rider-taken');
});

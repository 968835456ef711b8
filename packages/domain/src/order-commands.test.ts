import fc from 'fast-check';
import { newOrderState } from './new-order';
import { isActive, PAYMENT_METHODS } from './order';
import { changesOf } from './order-changes';
import { type OrderCommand, refusalOf } from './order-commands';
import { type Actor, SYSTEM } from './permissions';

const now = new Date('2027-01-08T04:00Z');
const expiresAt = '2027-01-08T04:10:00.000Z';

const customer: Actor = { id: 'customer', name: '', roles: ['customer'] };
const cook: Actor = { id: 'cook', name: '', roles: ['kitchen'] };
const rider = (id: string): Actor => ({ id, name: id, roles: ['rider'] });

const by = (actor: Actor, at = now) => ({ actor, at: at.toISOString(), deadline: expiresAt });

/** Written apart from the table: every step that a status may take, and who may take it. */
const LEGAL = [
  'placed accepted kitchen',
  'placed rejected kitchen',
  'placed cancelled customer',
  'placed cancelled system',
  'accepted preparing kitchen',
  'accepted ready kitchen',
  'preparing ready kitchen',
  'ready out kitchen',
  'out delivered kitchen',
  'accepted cancelled kitchen',
  'preparing cancelled kitchen',
  'ready cancelled kitchen',
  'out cancelled kitchen',
  'ready out rider',
  'out delivered rider',
  'out cancelled rider',
];

const COMMANDS: OrderCommand[] = [
  { type: 'accept', prepMinutes: 20 },
  { type: 'reject', reason: 'Closed' },
  { type: 'callOff', reason: 'No gas' },
  { type: 'failDelivery', reason: 'Nobody home' },
  {
    type: 'confirmPayment',
    moves: [{ kind: 'payment', amount: 100, from: 'customer', to: 'account' }],
  },
  { type: 'delay', minutes: 5 },
  { type: 'assign', riderId: 'a', riderName: 'a' },
  { type: 'recordReceipt', receiptIssued: true, receiptNumber: '1' },
  ...(
    [
      'switchToCash',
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
    {
      fulfilment: 'delivery',
      paymentMethod,
      paymentProvider: 'test',
      discount: 0,
      total: 100,
      idDiscount: null,
    },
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
          if (refusalOf(order, command, by(actor, at))) continue;
          const before = order;
          order = { ...order, ...changesOf(order, command, by(actor, at)) };

          if (order.status !== before.status)
            seen.add(`${before.status} ${order.status} ${actor.roles[0] ?? ''}`);
          if (actor !== customer && actor !== SYSTEM)
            expect(before.paymentMethod === 'cod' || before.paymentStatus === 'paid').toBe(true);
          if (order.status === 'delivered') expect(order.balance).toBe(0);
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
    refusalOf(placed('cod'), accept, by(cook, at)),
    refusalOf(placed('cod'), { type: 'expire' }, by(SYSTEM, at)),
  ];

  expect(answers(new Date(expiresAt))).toEqual(['order-expired', null]);
  expect(answers(new Date(Date.parse(expiresAt) - 1))).toEqual([null, 'order-conflict']);
});

test("the kitchen acts for a rider, but a rider leaves another's order alone", () => {
  const order = { ...placed('cod'), status: 'ready', expiresAt: null, riderId: 'a' } as const;
  const claim = { type: 'assign', riderId: 'b', riderName: 'b' } as const;

  expect(refusalOf(order, { type: 'dispatch' }, by(cook))).toBeNull();
  expect(refusalOf(order, { type: 'dispatch' }, by(rider('b')))).toBe('forbidden');
  expect(refusalOf(order, claim, by(rider('b')))).toBe('rider-taken');
});

test('a rider may take an order but not give it away, and hands over only their own', () => {
  const order = { ...placed('cod'), status: 'out', expiresAt: null } as const;
  const assignTo = (riderId: string) => ({ type: 'assign', riderId, riderName: '' }) as const;

  expect(refusalOf(order, assignTo('a'), by(rider('a')))).toBeNull();
  expect(refusalOf(order, assignTo('b'), by(rider('a')))).toBe('forbidden');
  expect(refusalOf(order, { type: 'deliver' }, by(rider('a')))).toBe('forbidden');
  expect(refusalOf({ ...order, riderId: 'a' }, { type: 'deliver' }, by(rider('a')))).toBeNull();
});

import * as domain from '@food-delivery/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { setUpServer } from '../../../test/test-server';
import { orderRules } from './order-rules';

const server = setUpServer();

const orNull = <Value>(...values: Value[]) => fc.constantFrom(null, ...values);
const time = orNull('2027-01-08T04:00:00.000Z');

/** The fields that the rules read, in any combination, whether or not an order can reach it. */
const orders = fc.sample(
  fc.record({
    status: fc.constantFrom(...domain.ORDER_STATUSES),
    fulfilment: fc.constantFrom(...domain.FULFILMENTS),
    submittedAt: time,
    claimedAt: time,
    voidedAt: time,
    closedAt: time,
    balance: fc.constantFrom(-1, 0, 1),
    roadReports: fc.constantFrom([], [{}]),
    refundStatus: orNull(...domain.REFUND_STATUSES),
    claim: orNull({}),
    riderId: orNull('00000000-0000-4000-8000-000000000000'),
    receiptIssued: fc.boolean(),
    hasStrayCash: fc.boolean(),
    refundDecision: orNull(...domain.REFUND_DECISIONS),
    moneyOutcome: orNull(...domain.MONEY_OUTCOMES),
  }),
  { seed: 1, numRuns: 1_000 },
);

const rows = JSON.stringify(orders.map((order, version) => ({ ...order, version }))).replace(
  /"\w+":/g,
  (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

test.each(Object.keys(orderRules) as (keyof typeof orderRules)[])(
  '%s picks the same orders in SQL as in the domain',
  async (name) => {
    const picked = await sql<{ version: number }>`
      select version from json_populate_recordset(null::orders, ${rows})
      where ${orderRules[name]} order by version`.execute(server.services.db);

    const rule = domain[name] as (order: object) => boolean;
    const expected = orders.flatMap((order, version) => (rule(order) ? { version } : []));
    expect(expected.length).toBeGreaterThan(0);
    expect(picked.rows).toEqual(expected);
  },
);

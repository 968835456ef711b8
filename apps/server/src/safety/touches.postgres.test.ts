import { assembleCast, type Cast } from '../../test/access/cast';
import { admittedTo, EXPECTED } from '../../test/access/expected-answers';
import { endpointOf, exampleOf, setUpStage } from '../../test/access/stage';

const { server, call, takeWrites } = setUpStage();
let cast: Cast;
beforeAll(async () => void (cast = await assembleCast(server)));

/** For each table, the events of which one must follow a write. A new table must be listed. */
const TOLD_BY: Record<string, string[]> = {
  addresses: ['addresses'],
  favourites: ['favourites'],
  blocks: ['blocks'],
  staff_members: ['staff', 'storefront'],
  restaurants: ['storefront', 'menu', 'stock'],
  menu_categories: ['menu'],
  menu_items: ['menu', 'stock'],
  promotions: ['promotions'],
  orders: ['order'],
  claims: ['order', 'money'],
  movements: ['money'],
  held_cash: ['money'],
  handovers: ['money'],
  rider_locations: ['rider', 'order'],
  // These change with an order or an account, or before anyone can be watching.
  ...Object.fromEntries(
    `device_tokens email_codes idempotency_keys order_events order_numbers outbox payments photos
     reset_links sessions sold_lines users`
      .split(/\s+/)
      .map((table) => [table, []]),
  ),
};

// Deletion would take the cast apart, and a sample order makes up a customer whom nobody watches.
const WRITES = EXPECTED.filter(
  ({ row, answers }) =>
    !/^(topic:|deleteMe|sendSampleOrder)/.test(row) &&
    endpointOf(row).method !== 'GET' &&
    admittedTo(answers).length > 0,
);

test.each(WRITES)('$row tells of every table that it writes', async ({ row, answers }) => {
  const caller = cast.people[admittedTo(answers)[0] ?? 'owner'];
  const request = await exampleOf(row, cast, caller);
  await takeWrites();
  const { live } = server.services;
  const [hint, publish] = [jest.spyOn(live, 'hint'), jest.spyOn(live, 'publish')];

  const { status } = await call(endpointOf(row), request, cast, caller);

  const told: string[] = [
    ...hint.mock.calls.flatMap(([hints]) => hints),
    ...publish.mock.calls.map(([, event]) => event),
  ].map(({ type }) => type);
  jest.restoreAllMocks();
  const untold = (await takeWrites()).filter((table) => {
    const events = TOLD_BY[table];
    return !events || (events.length > 0 && !events.some((type) => told.includes(type)));
  });
  expect(status).toBeLessThan(300);
  expect(untold).toEqual([]);
});

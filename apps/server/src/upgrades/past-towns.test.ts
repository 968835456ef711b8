import { standingOf } from '@food-delivery/domain';
import Papa from 'papaparse';
import { contentsOf } from '../../test/backup';
import { releasesWith } from '../../test/releases';
import { openPastTown, type PastTown } from '../../test/releases/past-town';

/** For each kind of body, a field that makes it another request. */
const OTHER_VALUES = {
  paymentMethod: { note: 'Another order' },
  holderId: { note: 'Another hand-over' },
  reason: { reason: 'Another reason' },
  reference: { reference: 'ANOTHER1' },
  prepMinutes: { prepMinutes: 45 },
  minutes: { minutes: 45 },
  stars: { comment: 'Another comment' },
  isShown: { isShown: false },
  receiptIssued: { receiptNumber: '7' },
};

function anotherRequest({ path, body = {} }: { path: string; body?: object }) {
  const change = Object.entries(OTHER_VALUES).find(([field]) => field in body)?.[1];
  if (change) return { path, body: { ...body, ...change } };
  return { path: path.replace(/\w+$/, 'delay'), body: { minutes: 45 } };
}

const rowsOf = (csv: string) => Papa.parse<string[]>(csv.trimEnd(), { delimiter: ',' }).data;

/** A later release may add columns at the right of a table, and tables at the end. */
function cutTo(then: string, now: string) {
  const rows = rowsOf(now);
  return rowsOf(then).map(({ length }, index) => rows[index]?.slice(0, length));
}

/** 0.1.0 did not see that the transfer REF1001 has the digits of the refund BACK1001. */
const flaggedByDigits = ({ items = [] }: { items?: { reference: string }[] }) => ({
  items: items.map((claim) => ({ ...claim, isRepeated: claim.reference === 'REF1001' })),
});

describe.each(releasesWith('town-backup'))('the town that %s left', (release) => {
  let town: PastTown;
  const read = async (name: string, path: string) =>
    (await town.as(name).get(path).expect(200)).body;
  const reportPage = () =>
    Object.keys(town.record.figures).find((page) => page.startsWith('report?'));

  async function storedData() {
    // A transaction that is rolled back still uses up its sequence numbers.
    const { '(sequences)': sequences, ...tables } = await contentsOf(town.server.database);
    return tables;
  }

  describe('as it was', () => {
    beforeAll(async () => void (town = await openPastTown(release)));
    afterAll(() => town.close());

    test('everyone is still signed in', async () => {
      const names = Object.keys(town.record.refreshTokens);

      for (const name of names)
        expect((await read(name, '/me')).email).toBe(`${name.toLowerCase()}@example.test`);
      expect(names).toEqual(expect.arrayContaining(['owner', 'cook', 'rider', 'customer']));
    });

    test('each order and its money stand where they stood', async () => {
      for (const [name, state] of Object.entries(town.record.orders)) {
        const now = await read(name === 'anonymised' ? 'owner' : 'customer', town.order(name));
        expect({ name, ...now }).toMatchObject({ name, ...state });
      }
    });

    test('the report, its CSV, the cash, the hand-overs and the claims are as that release gave them', async () => {
      for (const [page, then] of Object.entries(town.record.figures)) {
        const { body, text } = await town.as('owner').get(`${town.shop}/${page}`).expect(200);
        if (typeof then === 'string') expect(cutTo(then, text)).toEqual(rowsOf(then));
        else expect(body).toMatchObject(page === 'claims' ? flaggedByDigits(then) : then);
      }
    });

    test("each order's balance is what the ledger's rules make of it", async () => {
      const orders = await town.server.services.db.selectFrom('orders').selectAll().execute();
      const { totals } = await read(
        'owner',
        `${town.shop}/${String(reportPage()).replace('report', 'ledger')}`,
      );

      for (const order of orders) {
        const { balance, paymentStatus } = standingOf(order);
        expect(order).toMatchObject({ number: order.number, balance, paymentStatus });
      }
      const sum = (amountOf: (order: (typeof orders)[number]) => number) =>
        orders.reduce((total, order) => total + amountOf(order), 0);
      expect(totals).toEqual({
        transferIn: sum((order) => order.paidOnline + order.paidExtra),
        cashIn: sum((order) => order.paidCash),
        transferOut: 29_900,
        cashOut: 29_900,
        refundsDue: 2 * 29_900,
      });
    });

    test('a repeat changes nothing, and gets its first refusal or what its caller sees now', async () => {
      const before = await storedData();
      const [handover] = (await read('owner', `${town.shop}/handovers`)).items;

      for (const { by, key, path, body, status, id, refusal } of town.record.requests) {
        const repeat = await town.as(by).post(path, body).set('Idempotency-Key', key);

        const { invoice, ...answer } = repeat.body;
        const expected = async () => {
          if (refusal) return { status, answer: expect.objectContaining({ code: refusal }) };
          if (id === handover.id) return { status, answer: handover };
          const now = await town.as(by).get(`/orders/${String(id)}`);
          return { status: by === 'formerCook' ? 404 : status, answer: now.body };
        };
        expect({ key, status: repeat.status, answer }).toEqual({ key, ...(await expected()) });
      }
      expect(await storedData()).toEqual(before);
    });

    test('a key is refused for any other request', async () => {
      const before = await storedData();

      for (const request of town.record.requests) {
        const [{ by, key }, { path, body }] = [request, anotherRequest(request)];
        const reply = await town.as(by).post(path, body).set('Idempotency-Key', key);

        expect([key, reply.status, reply.body.code]).toEqual([key, 422, 'idempotency-key-reused']);
      }
      expect(await storedData()).toEqual(before);
    });

    test('the keys hold no copy of an order', async () => {
      const { idempotency_keys: keys = [] } = await storedData();

      expect(keys.length).toBeGreaterThanOrEqual(town.record.requests.length);
      expect(keys.join()).not.toMatch(/Adobo|Sample|Sampaguita|SC-12345|639171234567/);
    });
  });

  describe('going on', () => {
    beforeEach(async () => void (town = await openPastTown(release, { PAYMENTS: 'test' })));
    afterEach(() => town.close());

    test('every open order can be finished, and the report then counts it', async () => {
      const give = (name: string, order: string, command: string, body?: object) =>
        town
          .as(name)
          .post(`${town.order(order)}/${command}`, body)
          .expect(200);
      const report = () => read('owner', `${town.shop}/${String(reportPage())}`);
      const before = await report();
      const open = Object.entries(town.record.orders).filter(
        ([, { status }]) => !['delivered', 'rejected', 'cancelled'].includes(String(status)),
      );

      await give('customer', 'unpaid', 'claim', { reference: 'SECONDTRY' });
      for (const order of ['unpaid', 'claimed']) {
        const { claim } = await read('cook', town.order(order));
        await give('cook', order, 'confirmClaim', { claimId: claim.id });
      }
      const waiting = ['unpaid', 'claimed', 'placed'];
      for (const order of waiting) await give('cook', order, 'accept', { prepMinutes: 15 });
      const cooking = [...waiting, 'accepted', 'preparing'];
      for (const order of cooking) await give('cook', order, 'ready');
      for (const order of [...cooking, 'ready']) await give('rider', order, 'dispatch');
      await give('rider', 'outWithId', 'checkId', { isShown: true });
      for (const [order] of open)
        await give(order === 'readyForPickup' ? 'cook' : 'rider', order, 'deliver');

      const sales = open.reduce((sum, [, { total }]) => sum + Number(total), 0);
      expect(await report()).toMatchObject({
        orderCount: Number(before.orderCount) + open.length,
        grossSales: Number(before.grossSales) + sales,
        // Three of them were paid by transfer.
        cash: { collected: Number(before.cash.collected) + sales - 3 * 29_900 },
      });
    });

    test('the owner can settle the money that was left open', async () => {
      const owner = town.as('owner');
      const toSettle = async () => (await read('owner', `${town.shop}/claims`)).items;

      await owner
        .post(`${town.order('strayCash')}/settleCash`, {
          money: 'returned',
          returnedBy: 'collector',
        })
        .expect(200);
      const decision = { isRefunded: true };
      await owner.post(`${town.order('refundUndecided')}/decideRefund`, decision).expect(200);
      const claims = await toSettle();
      for (const { id } of claims)
        await owner
          .put(`${town.shop}/claims/${id}/refund`, { refundReference: 'BACK' })
          .expect(200);
      for (const { userId: holderId, amount } of (await read('owner', `${town.shop}/cash`)).items) {
        const all = { holderId, expected: amount, received: amount };
        await owner.post(`${town.shop}/handovers`, all).expect(201);
      }

      expect(claims.map(({ order }: { order: { id: string } }) => `/orders/${order.id}`)).toEqual(
        ['neverConfirmed', 'refundUndecided', 'refundDue', 'claimedLate', 'unpaid'].map(town.order),
      );
      expect(await toSettle()).toEqual([]);
      expect((await read('customer', town.order('refundDue'))).refundStatus).toBe('done');
      const { cash } = await read('owner', `${town.shop}/${String(reportPage())}`);
      expect(cash).toMatchObject({ held: 0, shortfall: 100 });
    });

    test('the refund, the mail and the notices that were waiting go out', async () => {
      const { server, as } = town;
      const orderId = town.record.orders.refundWaiting?.id;
      server.clock.advance(60);

      await server.runRoutines();

      expect((await read('customer', town.order('refundWaiting'))).refundStatus).toBe('done');
      expect(server.mail.map(({ to }) => to)).toContain('customer@example.test');
      expect(server.notices).toEqual(
        expect.arrayContaining([
          expect.objectContaining({ userId: as('cook').user.id, type: 'order-new', orderId }),
          expect.objectContaining({ userId: as('customer').user.id, status: 'rejected', orderId }),
        ]),
      );
      expect((await storedData()).outbox).toEqual([]);
    });
  });
});

test("0.1.0's riders, also one who is only invited, keep the kitchen until their owner is asked", async () => {
  const town = await openPastTown('0.1.0');
  try {
    const { inviteToken } = town.record;

    const { body } = await town.as('owner').get(`${town.shop}/staff`).expect(200);
    const joined = await town.as('invitedRider').post('/staff/join', { inviteToken }).expect(200);

    const rider = { isKitchen: true, isRider: true, isKitchenUnconfirmed: true };
    const kitchen = { isKitchen: true, isRider: false, isKitchenUnconfirmed: false };
    const staff = body.items.map((one: { invitedEmail: string }) => [one.invitedEmail, one]);
    expect(Object.fromEntries(staff)).toMatchObject({
      'owner@example.test': { isKitchen: true, isKitchenUnconfirmed: false },
      'cook@example.test': kitchen,
      'rider@example.test': { ...rider, status: 'active' },
      'invitedrider@example.test': { ...rider, status: 'invited' },
    });
    expect(joined.body).toMatchObject({ ...rider, status: 'active' });
  } finally {
    await town.close();
  }
});

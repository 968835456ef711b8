import { PAYMENT_PROVIDERS, sumOf } from '@food-delivery/domain';
import fc from 'fast-check';
import { PAYMENT_SETTINGS, reportPayment } from '../../../../test/online-order';
import { newCustomer } from '../../../../test/people';
import type { Shop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';
import { newReference, openPayableShop } from '../../../../test/transfer-order';

describe.each(PAYMENT_PROVIDERS)('with %s payments', (provider) => {
  const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: provider });
  let shop: Shop;
  beforeAll(async () => {
    shop = await openPayableShop(server);
  });

  /** Owners refund by hand what a provider refunds by itself. */
  async function sendRefunds(hasArrived: (claim: { id: string }) => boolean = () => true) {
    await server.runRoutines();
    for (const claim of (await shop.owner.get(`${shop.path}/claims`)).body.items) {
      const path = `${shop.path}/claims/${claim.id}/${hasArrived(claim) ? 'refund' : 'no-money'}`;
      await shop.owner.put(path, { refundReference: newReference() }).expect(200);
    }
  }

  async function placeOrder() {
    const customer = await newCustomer(server);
    const { body: order } = await customer
      .post('/orders', shop.cart(customer, { paymentMethod: 'online' }))
      .expect(201);
    const path = `/orders/${order.id}`;

    /** The customer's part. It returns the attempt's id, and the provider's or the staff's report on it. */
    async function attempt() {
      if (provider === 'transfer') {
        await customer.post(`${path}/claim`, { reference: newReference() });
        const claimId: string = (await customer.get(`${path}/transfer`)).body.claims.at(-1).id;
        return {
          id: claimId,
          report: (isPaid: boolean) =>
            shop.owner.post(`${path}/${isPaid ? 'confirmClaim' : 'refuseClaim'}`, { claimId }),
        };
      }
      const { ok, body } = await customer.post(`${path}/pay`);
      const invoice = ok ? body : order.invoice;
      return {
        id: invoice.external_id as string,
        report: (isPaid: boolean) => reportPayment(server, invoice, isPaid ? 'PAID' : 'EXPIRED'),
      };
    }

    const current = async () => (await customer.get(path).expect(200)).body;
    const isNew = async () =>
      (await shop.owner.get(`${shop.path}/orders`)).body.items.some(
        ({ id, submittedAt }: typeof order) => id === order.id && submittedAt,
      );
    return { customer, order, path, attempt, current, isNew };
  }

  test('an order is New only once it is paid, and then has its own ten minutes', async () => {
    const { order, attempt, current, isNew } = await placeOrder();
    server.clock.advance(540);
    const { report } = await attempt();
    expect([order.paymentProvider, await isNew()]).toEqual([provider, false]);

    await report(true).expect(200);
    server.clock.advance(540);
    await server.runRoutines();

    expect([await isNew(), await current()]).toMatchObject([
      true,
      { status: 'placed', paymentStatus: 'paid' },
    ]);
    await shop.advance(order, 'accept');
  });

  test('after a failure the customer can try again, or pay cash', async () => {
    const [retrier, switcher] = [await placeOrder(), await placeOrder()];
    for (const { attempt, current } of [retrier, switcher]) {
      await (await attempt()).report(false).expect(200);
      expect(await current()).toMatchObject({ paymentStatus: 'pending', lastPaymentFailed: true });
    }

    await (await retrier.attempt()).report(true).expect(200);
    await switcher.customer.post(`${switcher.path}/switchToCash`).expect(200);

    expect([await retrier.isNew(), await switcher.isNew()]).toEqual([true, true]);
    for (const { order } of [retrier, switcher]) await shop.advance(order, 'accept');
  });

  test('a paid order that is rejected is due a refund, and refunded once the money has gone back', async () => {
    const { order, attempt, current } = await placeOrder();
    await (await attempt()).report(true).expect(200);

    expect(await shop.advance(order, 'reject')).toMatchObject({
      paymentStatus: 'paid',
      refundStatus: 'due',
    });
    await sendRefunds();
    expect(await current()).toMatchObject({ paymentStatus: 'refunded', refundStatus: 'done' });
  });

  test('money for a cancelled order revives nothing, and goes back', async () => {
    const { customer, path, attempt, current, isNew } = await placeOrder();
    await customer.post(`${path}/cancel`).expect(200);

    await (await attempt()).report(true);
    await sendRefunds();

    expect([await isNew(), await current()]).toMatchObject([
      false,
      { status: 'cancelled', paymentStatus: 'refunded' },
    ]);
  });

  test('in any order of events, money received is money kept, refunded or due to be', async () => {
    const TOTAL = 29_900;
    const step = fc.record({
      act: fc.constantFrom(
        'attempt',
        'attempt',
        'paid',
        'paid',
        'paid',
        'failed',
        'cancel',
        'switchToCash',
        'accept',
        'reject',
        'callOff',
        'wait',
        'refund',
      ),
      pick: fc.nat(),
    });
    const outcomes = new Set<string>();

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
        await shop.owner.put(`${shop.path}/pause`, { isPaused: false }).expect(200);
        const { customer, order, path, attempt, current } = await placeOrder();
        const attempts = [await attempt()];
        // The attempts for which money really moved, whatever the server makes of its reports.
        const arrived = new Set<string>();
        const isSettled = async (id: string) =>
          (await customer.get(`${path}/transfer`)).body.claims?.some(
            (claim: { id: string; status: string }) =>
              claim.id === id && claim.status === 'no-money',
          );

        async function ledger() {
          const { db } = server.services;
          const claims = await db
            .selectFrom('claims')
            .selectAll()
            .where('orderId', '=', order.id)
            .execute();
          const refunds = await db
            .selectFrom('refunds')
            .selectAll()
            .where('orderId', '=', order.id)
            .execute();
          const { status, paidOnline } = await current();
          const listed = (await shop.owner.get(`${shop.path}/claims`)).body.items.filter(
            ({ id }: { id: string }) => arrived.has(id),
          );
          const open = refunds.filter(({ completedAt }) => completedAt === null);
          return {
            kept: ['rejected', 'cancelled'].includes(status) ? 0 : (paidOnline as number),
            refunded: sumOf(
              refunds.filter(({ completedAt }) => completedAt).map(({ amount }) => amount),
            ),
            due: TOTAL * (claims.length > 0 ? listed.length : open.length),
          };
        }

        for (const { act, pick } of steps) {
          const chosen = attempts[pick % attempts.length] ?? (await attempt());
          if (act === 'attempt') attempts.push(await attempt());
          if (act === 'failed') await chosen.report(false);
          if (act === 'paid' && !(await isSettled(chosen.id))) {
            arrived.add(chosen.id);
            await chosen.report(true);
          }
          if (act === 'cancel' || act === 'switchToCash') await customer.post(`${path}/${act}`);
          if (act === 'accept' || act === 'reject' || act === 'callOff') {
            await shop.owner.post(`${path}/${act.replace('callOff', 'cancel')}`, {
              prepMinutes: 5,
              reason: 'No gas',
            });
          }
          if (act === 'wait') server.clock.advance(600);
          if (act === 'wait') await server.runRoutines();
          if (act === 'refund') await sendRefunds(({ id }) => arrived.has(id));

          const { kept, refunded, due } = await ledger();
          expect(kept + refunded + due).toBe(arrived.size * TOTAL);
          for (const [name, amount] of Object.entries({ kept, refunded, due }))
            if (amount > 0) outcomes.add(name);
        }

        await sendRefunds(({ id }) => arrived.has(id));
        expect((await ledger()).due).toBe(0);
        expect((await current()).refundStatus).not.toBe('due');
        await customer.post(`${path}/cancel`);
        await sendRefunds(({ id }) => arrived.has(id));
      }),
      { seed: 5, numRuns: 25, endOnFailure: true },
    );

    expect([...outcomes].sort()).toEqual(['due', 'kept', 'refunded']);
  }, 180_000);
});

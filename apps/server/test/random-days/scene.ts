import { type Dice, diceFor } from '../dice';
import { newCustomer, PASSWORD } from '../people';
import { openShop } from '../shop';
import type { TestServer } from '../test-server';
import { approve, WALLET } from '../transfer-order';
import type { Ticket } from './model/ticket';
import { createWorld, OWNER } from './model/world';

export const RIDERS = ['First Rider', 'Second Rider'];
export const COOK = 'Sample Cook';
const FIRST_DAY = '2027-03-01';

export type Scene = Awaited<ReturnType<typeof openScene>>;

/** A restaurant in Manila's time zone with two wallets, its people, and an empty model beside it. */
export async function openScene(server: TestServer, dice: Dice) {
  server.clock.set(`${FIRST_DAY}T20:00:00+08:00`);
  const shop = await openShop(server);
  const accounts = [WALLET, { ...WALLET, provider: 'Maya', accountNumber: '0918 765 4321' }];
  const { body } = await shop.owner
    .post(`${shop.path}/payment-accounts`, { accounts, password: PASSWORD })
    .expect(200);
  await approve(server, shop);

  const people = new Map([[OWNER, shop.owner]]);
  for (const name of [COOK, ...RIDERS]) {
    const person = await shop.hire({ isRider: name !== COOK });
    await person.patch('/me', { name }).expect(200);
    people.set(name, person);
  }
  const customers = await Promise.all([newCustomer(server), newCustomer(server)]);
  let references = 0;

  return {
    server,
    dice,
    /** Apart from the others, so that adding a check changes no seed's story. */
    checkDice: diceFor(dice, 'checks'),
    shop,
    customers,
    world: createWorld(FIRST_DAY),
    isByTransfer: server.services.config.PAYMENTS === 'transfer',
    wallets: body.accounts as { id: string; provider: string }[],
    person: (name: string) => known(people.get(name)),
    customerOf: ({ customer }: Ticket) => known(customers[customer]),
    newDigits: () => String(3_000_000_000 + ++references),
    /** Gives a command that must be taken, and returns the order. */
    give: async (name: string, { id }: Ticket, command: string, input: object = {}) =>
      bodyOf(known(people.get(name)).post(`/orders/${id}/${command}`, input)),
  };
}

export function known<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('The model lacks something that it counted on.');
  return value;
}

/** A refusal is thrown with its reason. Compressing replies would take a sixth of the test's time. */
export async function bodyOf(request: ReturnType<TestServer['anonymous']['get']>) {
  const { ok, body, text } = await request.set('accept-encoding', 'identity');
  if (!ok) throw new Error(`${request.method} ${request.url} was refused: ${text}`);
  return body;
}

import { createDice } from '../../../test/dice';
import { PAYMENT_SETTINGS } from '../../../test/online-order';
import { playDays } from '../../../test/random-days/play';
import { openScene } from '../../../test/random-days/scene';
import { STEPS } from '../../../test/random-days/steps';
import { setUpServer } from '../../../test/test-server';

/** For a longer search: `RANDOM_DAYS_SEEDS="$(seq 20)"`. */
const seeds = process.env.RANDOM_DAYS_SEEDS?.split(/\s+/);

/** It is hundreds of steps, on cores that it may share. */
const TIMEOUT_MS = 600_000;

describe.each([
  { payments: 'transfer', seed: '1', mustReach: /./ },
  // Cash is the same with either, so this run waits only for what a provider has a part in.
  { payments: 'test', seed: '1', mustReach: /provider|attempt|prepaid|failed delivery|midnight/ },
] as const)('random days with $payments payments', ({ payments, seed, mustReach }) => {
  const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: payments, MAX_WAITING_ORDERS: '20' });
  const wanted = Object.keys(STEPS[payments]).filter((kind) => mustReach.test(kind));

  test.each(seeds ?? [seed])(
    'agree after every step with a model of who holds the money, from the seed %s',
    async (each) => {
      const scene = await openScene(server, createDice(each));

      const taken = await playDays(scene, STEPS[payments], wanted);

      expect(wanted.filter((kind) => !taken.includes(kind))).toEqual([]);
      const { body } = await scene.shop.owner.get(`${scene.shop.path}/closing`).expect(200);
      expect(body.isDone).toBe(true);
    },
    TIMEOUT_MS,
  );
});

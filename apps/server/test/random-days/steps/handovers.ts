import { handOver } from '../model/cash';
import { addToTill, type Handover, holdersOf, owedOn } from '../model/world';
import { bodyOf, type Scene } from '../scene';
import { partOf, type Step, stepOn } from './step';

const handingOver = (
  fits: (held: number) => boolean,
  bring: (held: number, scene: Scene) => number,
  traits: Partial<Step>,
) =>
  stepOn(
    ({ world }) =>
      holdersOf(world)
        .filter(([, held]) => fits(held))
        .map(([name, held]) => ({ name, held })),
    async ({ name, held }, scene) => {
      const { shop, world, person } = scene;
      const input = { holderId: person(name).id, expected: held, received: bring(held, scene) };
      const { id } = await bodyOf(shop.owner.post(`${shop.path}/handovers`, input));
      handOver(world, id, name, input.received);
    },
    traits,
  );

const handoversWhere =
  (fits: (handover: Handover) => boolean) =>
  ({ world }: Scene) =>
    world.handovers.filter(fits);

const settling = (outcome: 'repaid' | 'forgiven') =>
  stepOn(
    handoversWhere((handover) => owedOn(handover) > 0),
    async (handover, { shop, world, dice }) => {
      const owed = owedOn(handover);
      const amount = dice.pick([owed, Math.ceil(owed / 3)]);
      const path = `${shop.path}/handovers/${handover.id}/shortfall`;
      await bodyOf(shop.owner.post(path, { outcome, amount, owed }));
      handover[outcome] += amount;
      if (outcome === 'repaid') addToTill(world, 'repaid', amount);
    },
    { settles: true },
  );

/** The till was counted again, and had this much more. */
const recounting = (room: (handover: Handover) => number, sign: 1 | -1) =>
  stepOn(
    handoversWhere((handover) => room(handover) > 0),
    async (handover, { shop, world, dice }) => {
      const more = sign * (1 + dice.upTo(room(handover)));
      const input = { received: handover.received + more, seen: { received: handover.received } };
      await bodyOf(shop.owner.put(`${shop.path}/handovers/${handover.id}/received`, input));
      handover.received += more;
      addToTill(world, 'handedOver', more, handover.day);
    },
  );

export const HANDOVER_STEPS = {
  'a full hand-over': handingOver(
    (held) => held >= 0,
    (held) => held,
    { weight: 0.1, settles: true },
  ),
  'a short hand-over': handingOver(
    (held) => held > 1,
    (held, scene) => scene.dice.pick([0, partOf(scene, held), partOf(scene, held)]),
    { weight: 0.1 },
  ),
  'the restaurant pays a rider back': handingOver(
    (held) => held < 0,
    (held) => held,
    { settles: true },
  ),
  'a shortfall is repaid': settling('repaid'),
  'a shortfall is forgiven': settling('forgiven'),
  'a hand-over is corrected upwards': recounting(owedOn, 1),
  'a hand-over is corrected downwards': recounting(({ received }) => received, -1),
};

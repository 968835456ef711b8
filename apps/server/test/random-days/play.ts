import { checkAll } from './checks';
import type { Ticket } from './model/ticket';
import type { Scene } from './scene';
import { LEADS_TO } from './steps';
import type { Step } from './steps/step';

const MAX_STEPS = 800;

type Steps = Record<string, Step>;

/** A kind that has yet to happen comes first, and then whatever makes such a kind possible. */
function weightOf(name: string, { weight }: Step, taken: string[], missing: string[]) {
  const times = taken.filter((other) => other === name).length;
  if (times === 0) return 10;
  const boost = missing.some((kind) => LEADS_TO[name]?.test(kind)) ? 0.8 : 0;
  return boost + (weight ?? 0.01 + 0.1 / times ** 2);
}

function choose(scene: Scene, steps: Steps, taken: string[], missing: string[]) {
  const weights = Object.entries(steps)
    .filter(([, step]) => step.options(scene).length > 0)
    .map(([name, step]) => [name, weightOf(name, step, taken, missing)] as const);
  if (weights.length === 0) return undefined;
  const name = scene.dice.weigh(Object.fromEntries(weights));
  return { name, ...scene.dice.pick(steps[name]?.options(scene) ?? []) };
}

/**
 * Takes random steps until each of the `wanted` kinds has happened, and then settles all that is
 * left. Everything is compared after each step. Returns the kinds of all the steps, in order.
 */
export async function playDays(scene: Scene, steps: Steps, wanted: readonly string[]) {
  const story: { name: string; ticket?: Ticket }[] = [];

  const taken = () => story.map(({ name }) => name);
  const missing = () => wanted.filter((name) => !story.some((step) => step.name === name));

  async function takeOne(among: Steps) {
    const step = choose(scene, among, taken(), missing());
    if (!step) return false;
    story.push(step);
    await step.take();
    await checkAll(scene, step.ticket ?? scene.world.tickets.at(-1));
    return true;
  }

  try {
    while (story.length < MAX_STEPS && missing().length > 0) await takeOne(steps);
    const settling = Object.fromEntries(Object.entries(steps).filter(([, step]) => step.settles));
    while (await takeOne(settling));
    return taken();
  } catch (error) {
    const ticket = story.at(-1)?.ticket;
    const told = ticket ? story.filter((step) => step.ticket === ticket) : story.slice(-8);
    const where = `Seed "${scene.dice.seed}", step ${story.length}: ${told.map(({ name }) => name).join('; ')}`;
    throw new Error(`${where}\n${JSON.stringify(ticket)}\n${String(error)}`, { cause: error });
  }
}

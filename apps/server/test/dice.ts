import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** Seeded choices. Each person has dice of their own, so that timing changes no one else's rolls. */
export function createDice(seed: string) {
  let rolls = 0;
  const fraction = () =>
    createHash('sha256').update(`${seed}:${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const upTo = (limit: number) => Math.floor(fraction() * limit);

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[upTo(items.length)];
    if (item === undefined) throw new Error('There is nothing to pick from.');
    return item;
  }

  /** One of the names, each as likely as its weight says. */
  function weigh<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries(weights) as [Name, number][];
    let left = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return (entries.find(([, weight]) => (left -= weight) < 0) ?? pick(entries))[0];
  }

  return { seed, upTo, pick, weigh, chance: (odds: number) => fraction() < odds };
}

export const diceFor = (parent: Dice, name: string) => createDice(`${parent.seed}/${name}`);

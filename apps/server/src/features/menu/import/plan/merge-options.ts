import type { Centavos } from '@food-delivery/domain';
import type { FileDish, FileGroup } from '../reading';

interface Named {
  name: string;
}

/** Undefined while the price is needed. */
export interface Pricing {
  price: Centavos | undefined;
  groups: FileGroup[];
}

/** What tills call the only size of a dish that has no sizes. */
const ONLY_SIZE = /^(regular|regular price|default|default title|standard|one size|n\/a|-)$/i;

const sameName = (a: Named) => (b: Named) => a.name.toLowerCase() === b.name.toLowerCase();

/** Keeps every stored thing in its place, and with its id. New ones go last. */
function overlay<Thing extends Named>(
  stored: Thing[],
  given: Thing[],
  merge = (old: Thing, next: Thing): Thing => ({ ...old, ...next }),
): Thing[] {
  return [
    ...stored.map((old) => {
      const next = given.find(sameName(old));
      return next ? merge(old, next) : old;
    }),
    ...given.filter((next) => !stored.some(sameName(next))),
  ];
}

export const mergeGroups = (stored: FileGroup[], given: FileGroup[]) =>
  overlay(stored, given, (old, next) => ({
    ...old,
    ...next,
    choices: overlay(old.choices, next.choices),
  }));

/** The cheapest size becomes the price. A size that the file leaves out costs what it did. */
export function mergeSizes({ price, groups }: Pricing, dish: FileDish): Pricing {
  const { sizes } = dish;
  const [first] = sizes;
  if (!first) return { price: dish.price ?? price, groups };

  const name = dish.sizeGroup || 'Size';
  // The owner may have renamed the group since the last import.
  const holdsTheseSizes = ({ minPick, maxPick, choices }: FileGroup) =>
    minPick === 1 && maxPick === 1 && sizes.every((size) => choices.some(sameName(size)));
  const stored = groups.find(sameName({ name })) ?? groups.find(holdsTheseSizes);
  const isOnlySize = sizes.length === 1 && ONLY_SIZE.test(first.name);
  if (isOnlySize && !stored?.choices.some(sameName(first))) {
    return { price: first.price ?? price, groups };
  }

  const withChoices = (choices: FileGroup['choices']) =>
    stored
      ? groups.map((group) => (group === stored ? { ...stored, minPick: 1, choices } : group))
      : [{ name, minPick: 1, maxPick: 1, choices }, ...groups];
  const given = sizes.map((size) => ({ name: size.name, priceDelta: size.price ?? 0 }));
  if (first.price === undefined) {
    // Added to a dish that is on sale, sizes without prices would all sell at its lowest.
    return { price, groups: stored || price !== undefined ? groups : withChoices(given) };
  }

  // For the moment each `priceDelta` is a whole price, which an unpriced dish's sizes do not have.
  const known = (stored?.choices ?? [])
    .filter((choice) => price !== undefined || sizes.some(sameName(choice)))
    .map((choice) => ({ ...choice, priceDelta: (price ?? 0) + choice.priceDelta }));
  const all = overlay(known, given);
  const cheapest = Math.min(...all.map(({ priceDelta }) => priceDelta));
  const choices = all.map((choice) => ({ ...choice, priceDelta: choice.priceDelta - cheapest }));
  return { price: cheapest, groups: withChoices(choices) };
}

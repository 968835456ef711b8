import { type Centavos, sumOf } from './money';

export interface Choice {
  id: string;
  name: string;
  priceDelta: Centavos;
  available: boolean;
}

export interface OptionGroup {
  id: string;
  name: string;
  minPick: number;
  maxPick: number;
  choices: Choice[];
}

/** A choice as an order keeps it. */
export interface ChosenOption {
  choiceId: string;
  groupName: string;
  name: string;
  priceDelta: Centavos;
}

/** In menu order, so that the same picks always read the same on a ticket. */
export function chosenOptions(
  groups: readonly OptionGroup[],
  choiceIds: readonly string[],
): ChosenOption[] {
  return groups.flatMap((group) =>
    group.choices
      .filter(({ id }) => choiceIds.includes(id))
      .map(({ id, name, priceDelta }) => ({
        choiceId: id,
        groupName: group.name,
        name,
        priceDelta,
      })),
  );
}

export function isGroupSatisfied(group: OptionGroup, choiceIds: readonly string[]): boolean {
  const picked = group.choices.filter(({ id }) => choiceIds.includes(id)).length;
  return picked >= group.minPick && picked <= group.maxPick;
}

/** False also for a choice that is repeated, or that this dish does not offer. */
export function areChoicesValid(
  groups: readonly OptionGroup[],
  choiceIds: readonly string[],
): boolean {
  return (
    chosenOptions(groups, choiceIds).length === choiceIds.length &&
    groups.every((group) => isGroupSatisfied(group, choiceIds))
  );
}

export function soldOutChoices(
  groups: readonly OptionGroup[],
  choiceIds: readonly string[],
): Choice[] {
  return groups.flatMap(({ choices }) =>
    choices.filter(({ id, available }) => !available && choiceIds.includes(id)),
  );
}

/** False when so many choices are sold out that a group cannot be satisfied. */
export function hasEnoughChoices(groups: readonly OptionGroup[]): boolean {
  return groups.every(
    ({ choices, minPick }) => choices.filter(({ available }) => available).length >= minPick,
  );
}

interface PricedGroup {
  minPick: number;
  maxPick: number;
  choices: readonly { priceDelta: Centavos }[];
}

/** The price of a dish with the cheapest picks that its groups allow. */
export function lowestPrice(price: Centavos, groups: readonly PricedGroup[]): Centavos {
  const cheapestPicks = groups.flatMap(({ choices, minPick, maxPick }) =>
    choices
      .map(({ priceDelta }) => priceDelta)
      .sort((a, b) => a - b)
      .filter((delta, rank) => rank < minPick || (rank < maxPick && delta < 0)),
  );
  return price + sumOf(cheapestPicks);
}

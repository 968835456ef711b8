import { randomUUID } from 'node:crypto';
import { invalidField, type OptionGroupInput } from '@food-delivery/contract';
import type { StoredGroup } from '../../infra/db/tables/restaurants';

interface Named {
  id?: string;
  name: string;
}

/** Fills in each group's limits and ids. Ids outlive an edit, so that open carts stay valid. */
export function resolveOptionGroups(
  inputs: OptionGroupInput[],
  stored: StoredGroup[],
): StoredGroup[] {
  return withIds(inputs, stored, 'optionGroups').map((group, index) => {
    const field = `optionGroups.${index}`;
    const minPick = group.minPick ?? Number(group.required);
    const contradictsRequired = group.required && minPick === 0;
    if (contradictsRequired) throw invalidField(`${field}.minPick`, 'too-small', 1);
    if (minPick > Math.min(group.maxPick, group.choices.length)) {
      throw invalidField(`${field}.minPick`, 'pick-range');
    }
    const storedChoices = stored.find(({ id }) => id === group.id)?.choices ?? [];
    const choices = withIds(group.choices, storedChoices, `${field}.choices`);
    return { ...group, minPick, required: minPick > 0, choices };
  });
}

function withIds<Input extends Named>(inputs: Input[], stored: Required<Named>[], field: string) {
  const names = inputs.map(({ name }) => name.toLowerCase());
  const repeated = names.findIndex((name, index) => names.indexOf(name) < index);
  if (repeated !== -1) throw invalidField(`${field}.${repeated}.name`, 'taken');

  const unclaimed = new Set(stored.map(({ id }) => id));
  const claim = (id: string | undefined) => (id && unclaimed.delete(id) ? id : undefined);
  const claimedById = inputs.map(({ id }) => claim(id));
  return inputs.map((input, index) => ({
    ...input,
    id:
      claimedById[index] ??
      claim(stored.find(({ name }) => name === input.name)?.id) ??
      randomUUID(),
  }));
}

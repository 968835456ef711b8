import {
  type AvailabilityInput,
  invalidField,
  type MenuItem,
  problem,
} from '@food-delivery/contract';
import { isStillOn, nextReopening, withOffset } from '@food-delivery/domain';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import { found } from '../../infra/http/found';
import type { Tx } from '../../infra/transaction';
import { announceKitchenChange, type RestaurantRow } from '../restaurants';
import { findItems, updateItem } from './item-store';

const IN_STOCK = { available: true, soldOutUntil: null };

/** A dish as it stands at a moment. What was sold out for a while comes back with no write. */
export function itemAt({ soldOut, optionGroups, ...item }: StoredItem, now: Date): MenuItem {
  function stockOf(id: string) {
    const until = soldOut[id];
    return until !== undefined && isStillOn(until, now)
      ? { available: false, soldOutUntil: until }
      : IN_STOCK;
  }

  return {
    ...item,
    ...(item.available ? stockOf(item.id) : { soldOutUntil: null }),
    optionGroups: optionGroups.map((group) => ({
      ...group,
      choices: group.choices.map((choice) => ({ ...choice, ...stockOf(choice.id) })),
    })),
  };
}

export async function setAvailability(
  tx: Tx,
  restaurant: RestaurantRow,
  itemId: string,
  { available, untilNextOpening, choiceId }: AvailabilityInput,
): Promise<StoredItem> {
  const item = found((await findItems(tx.db, restaurant.id, [itemId]))[0]);
  const choiceIds = item.optionGroups.flatMap(({ choices }) => choices.map(({ id }) => id));
  if (choiceId && !choiceIds.includes(choiceId)) throw invalidField('choiceId', 'unknown');

  if (!choiceId && available && item.priceNeeded) throw problem('price-needed');

  const isTimed = !available && untilNextOpening === true;
  const until = isTimed
    ? withOffset(nextReopening(restaurant, tx.now), restaurant.timezone)
    : undefined;
  // A dish has a switch of its own for "until switched back"; a choice has only its entry here.
  const changes = choiceId
    ? { soldOut: { ...item.soldOut, [choiceId]: available ? undefined : (until ?? null) } }
    : {
        soldOut: { ...item.soldOut, [itemId]: until },
        available: available || (isTimed && !item.priceNeeded),
      };

  announceKitchenChange(tx, restaurant.id);
  return found(await updateItem(tx.db, { restaurantId: restaurant.id, id: itemId }, changes));
}

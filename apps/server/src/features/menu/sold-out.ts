import {
  type AvailabilityInput,
  invalidField,
  type MenuItem,
  problem,
  topics,
} from '@food-delivery/contract';
import { isStillOn, nextReopening, withOffset } from '@food-delivery/domain';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import { found } from '../../infra/http/found';
import { publish, type Tx } from '../../infra/transaction';
import { lockMenu, lockRestaurant } from '../restaurants';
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

const choicesOf = <Choice>({ optionGroups }: { optionGroups: { choices: Choice[] }[] }) =>
  optionGroups.flatMap(({ choices }) => choices);

/** Open menus are sent the change itself, so that thousands of them need ask for nothing. */
export async function setAvailability(
  tx: Tx,
  restaurantId: string,
  itemId: string,
  { available, untilNextOpening, choiceId }: AvailabilityInput,
): Promise<MenuItem> {
  const restaurant = found(await lockRestaurant(tx.db, restaurantId));
  const { menuVersion } = found(await lockMenu(tx.db, restaurantId));
  const item = found((await findItems(tx.db, restaurantId, [itemId]))[0]);
  if (choiceId && !choicesOf(item).some(({ id }) => id === choiceId))
    throw invalidField('choiceId', 'unknown');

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

  const stored = found(await updateItem(tx.db, { restaurantId, id: itemId }, changes));
  const changed = itemAt(stored, tx.now);
  const stock = choicesOf(changed).find(({ id }) => id === choiceId) ?? changed;
  publish(tx, topics.restaurant(restaurantId), {
    type: 'stock',
    from: restaurant.menuVersion,
    to: menuVersion,
    itemId,
    choiceId,
    available: stock.available,
    soldOutUntil: stock.soldOutUntil,
  });
  return changed;
}

import {
  assertAsSeen,
  invalidField,
  problem,
  type RestaurantChanges,
  restaurantInput,
  type RestaurantInput,
  type User,
} from '@food-delivery/contract';
import type { Point } from '@food-delivery/domain';
import timezoneAt from '@photostructure/tz-lookup';
import { IANAZone } from 'luxon';
import { found } from '../../../infra/http/found';
import { normalisePhone } from '../../../infra/phone';
import type { Tx } from '../../../infra/transaction';
import { addOwner, removeEveryone } from '../members/members';
import { setPause } from './kitchen';
import {
  insertRestaurant,
  knowsTimezone,
  lockRestaurant,
  type RestaurantRow,
  updateRestaurant,
} from './restaurant-store';
import { freeSlug } from './slug';

const MAX_RESTAURANTS_OF_AN_OWNER = 200;

export async function registerRestaurant(
  tx: Tx,
  owner: User,
  { posNoticeAccepted, ...input }: RestaurantInput,
) {
  if (owner.role !== 'owner') throw problem('owner-only');
  if (owner.memberships.length >= MAX_RESTAURANTS_OF_AN_OWNER) {
    throw problem('limit-reached', { limit: MAX_RESTAURANTS_OF_AN_OWNER });
  }
  const row = {
    ...input,
    ownerId: owner.id,
    phone: normalisePhone(input.phone, tx.installation),
    timezone: await checkTimezone(tx, input.timezone ?? timezoneOf(input)),
    posNoticeAcceptedAt: tx.now,
  };
  let restaurant: RestaurantRow | undefined;
  // Someone may register the same name at the same moment.
  while (!restaurant)
    restaurant = await insertRestaurant(tx.db, { ...row, slug: await freeSlug(tx.db, row.name) });
  await addOwner(tx, restaurant.id, owner);
  return restaurant;
}

export async function changeRestaurant(
  tx: Tx,
  id: string,
  { isPaused, seen, ...changes }: RestaurantChanges,
) {
  if (isPaused !== undefined) await setPause(tx, id, { isPaused });
  const stored = found(await lockRestaurant(tx.db, id));
  const phone = changes.phone && normalisePhone(changes.phone, tx.installation);
  assertAsSeen(restaurantInput, stored, { ...changes, phone, seen });
  // The zone follows the pin, unless the owner has chosen another.
  const followsPin = stored.timezone === timezoneOf(stored);
  const impliedZone = followsPin ? timezoneOf({ ...stored, ...changes }) : stored.timezone;
  return updateRestaurant(tx.db, id, {
    ...changes,
    phone,
    timezone: await checkTimezone(tx, changes.timezone ?? impliedZone),
  });
}

/**
 * The row stays for its customers' past orders, but nobody can find it or work there. Returns the
 * addresses of the QR codes that it no longer uses.
 */
export async function closeRestaurant(tx: Tx, id: string): Promise<string[]> {
  const { paymentAccounts } = found(await lockRestaurant(tx.db, id));
  await updateRestaurant(tx.db, id, {
    isListed: false,
    paymentAccounts: '[]',
    ownerId: null,
    phone: '',
    addressLine: '',
    lat: 0,
    lng: 0,
  });
  await removeEveryone(tx, id);
  return paymentAccounts.flatMap(({ qrUrl }) => qrUrl ?? []);
}

const timezoneOf = ({ lat, lng }: Point) => timezoneAt(lat, lng);

/** Both JavaScript and PostgreSQL must know it. They read bare offsets and abbreviations differently. */
async function checkTimezone({ db }: Tx, name: string): Promise<string> {
  const isZoneName = /^([a-z]+\/.+|UTC)$/i.test(name) && IANAZone.isValidZone(name);
  if (isZoneName && (await knowsTimezone(db, name))) return name;
  throw invalidField('timezone', 'invalid-timezone');
}

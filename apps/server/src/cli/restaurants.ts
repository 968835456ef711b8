import { foldText } from '@food-delivery/domain';
import {
  describeAccount,
  listRestaurantsWithOwners,
  updateRestaurant,
} from '../features/restaurants';
import { readConfig } from '../infra/config';
import { touchFromOutside } from '../infra/live/outside-changes';
import { StartupError } from '../infra/startup-error';
import { readDemoConfig } from './demo-config';
import { withDatabase } from './with-database';

type Listed = Awaited<ReturnType<typeof listRestaurantsWithOwners>>[number];

interface Options {
  demo?: boolean;
}

const configOf = ({ demo }: Options) => (demo ? readDemoConfig() : readConfig(process.env));

function standingOf({ suspendedAt, approvedAt, paymentAccounts }: Listed): string {
  if (suspendedAt) return 'suspended';
  if (approvedAt) return 'approved for transfers';
  return paymentAccounts.length > 0 ? 'waiting for approval' : 'cash only';
}

function describe(restaurant: Listed): string {
  const { id, name, ownerEmail, phone, addressLine, paymentAccounts } = restaurant;
  const details = [
    id,
    `${ownerEmail}, ${phone}, ${addressLine}`,
    ...paymentAccounts.map(describeAccount),
  ];
  return [`${name}: ${standingOf(restaurant)}`, ...details].join('\n  ');
}

export function listRestaurants(options: Options): Promise<void> {
  return withDatabase(configOf(options), async (db) => {
    const restaurants = await listRestaurantsWithOwners(db);
    console.log(restaurants.map(describe).join('\n') || 'There are no restaurants yet.');
  });
}

const DECISIONS = {
  approve: (now: string) => ({ approvedAt: now }),
  suspend: (now: string) => ({ suspendedAt: now }),
  restore: () => ({ suspendedAt: null }),
};

export function decideOn(
  decision: keyof typeof DECISIONS,
  idOrName: string,
  options: Options,
): Promise<void> {
  return withDatabase(configOf(options), async (db) => {
    const wanted = foldText(idOrName.trim());
    const matches = (await listRestaurantsWithOwners(db)).filter(
      ({ id, name }) => id === wanted || foldText(name) === wanted,
    );
    const [restaurant] = matches;
    if (!restaurant)
      throw new StartupError(
        `No restaurant has the id or name ${idOrName}. See: food-delivery restaurants list`,
      );
    if (matches.length > 1)
      throw new StartupError(
        `Several have that name, so give the id:\n${matches.map(describe).join('\n')}`,
      );

    const changed = await updateRestaurant(
      db,
      restaurant.id,
      DECISIONS[decision](new Date().toISOString()),
    );
    await touchFromOutside(db, {
      restaurantId: restaurant.id,
      touches: ['storefront', 'anyStorefront', 'kitchen', 'paymentAccounts'],
    });
    console.log(describe({ ...restaurant, ...changed }));
  });
}

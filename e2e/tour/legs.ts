import { customerStops } from './stops/customer';
import { entranceStops } from './stops/entrance';
import { kitchenStops } from './stops/kitchen';
import { moneyStops } from './stops/money';
import { orderStops } from './stops/orders';
import { ownerStops } from './stops/owner';
import type { Leg, ScreenName } from './stop';

const legs = {
  entrance: entranceStops,
  customer: customerStops,
  orders: orderStops,
  kitchen: kitchenStops,
  money: moneyStops,
  owner: ownerStops,
};

type LegName = keyof typeof legs;
type Toured = { [Name in LegName]: keyof ReturnType<(typeof legs)[Name]> }[LegName];

/** The whole tour. With a route that has no stop this does not compile, and the error names it. */
export const LEGS: Record<LegName, Leg> & Record<Exclude<ScreenName, Toured>, Leg> = legs;

import { topics } from './topics';

/** Something that can change, as the type of event that says so and the topic that carries it. */
export interface Subject<Type extends string = string> {
  type: Type;
  topic: string;
  /** Narrows a subject of the whole town to one restaurant. */
  restaurantId?: string;
}

const subject =
  <const Type extends string>(type: Type, topicOf: (id: string) => string) =>
  (id: string): Subject<Type> => ({ type, topic: topicOf(id) });

const ofRestaurant = {
  /** What customers see of it besides the menu: profile, hours and deals. */
  storefront: subject('storefront', topics.restaurant),
  menu: subject('menu', topics.restaurant),
  kitchen: subject('kitchen', topics.board),
  money: subject('money', topics.board),
  staff: subject('staff', topics.board),
  invites: subject('invites', topics.invites),
  promotions: subject('promotions', topics.owner),
  blocks: subject('blocks', topics.owner),
  paymentAccounts: subject('payment-accounts', topics.owner),
};

const ofPerson = {
  account: subject('account', topics.user),
  addresses: subject('addresses', topics.user),
  favourites: subject('favourites', topics.user),
  ownMoney: subject('money', topics.user),
};

const ofTown = {
  anyStorefront: () => ({ type: 'storefront', topic: topics.town() }) as const,
  anyMenu: () => ({ type: 'menu', topic: topics.dishes() }) as const,
};

/** Their events say what changed, so the code that makes the change publishes them. */
const described = {
  orders: subject('order', topics.board),
  offers: subject('order', topics.offers),
  ownOrders: subject('order', topics.user),
  riderPosition: subject('rider', topics.rider),
  stock: subject('stock', topics.restaurant),
  rush: subject('rush', topics.restaurant),
};

/** No event tells of this one. The kitchen's `changesAt` does. */
const day = subject('day', topics.board);

const hinted = { ...ofRestaurant, ...ofPerson, ...ofTown };

/** What writes touch and queries depend on. */
export const subjects = { ...hinted, ...described, day };

export type SubjectName = keyof typeof subjects;

/** The events that say only that their subject has changed. */
export type HintType = ReturnType<(typeof hinted)[keyof typeof hinted]>['type'];

const isIn = <Group extends object>(group: Group, name: PropertyKey): name is keyof Group =>
  name in group;

/**
 * A change to one restaurant is also a change to the lists that show it. One that can bring it into
 * another list must touch `anyStorefront` itself.
 */
const ALSO_TOUCHES: Partial<Record<SubjectName, keyof typeof ofTown>> = {
  storefront: 'anyStorefront',
  rush: 'anyStorefront',
  menu: 'anyMenu',
  stock: 'anyMenu',
};

interface Writer {
  id: string;
  memberships: { restaurantId: string }[];
}

/**
 * The hints that follow a write. They are about the restaurant given, or else about every one
 * where the writer works, as when they change their name.
 */
export function hintsOf(
  touches: readonly SubjectName[],
  restaurantId: string | undefined,
  writer?: Writer | null,
): Subject<HintType>[] {
  const places = restaurantId ? [{ restaurantId }] : (writer?.memberships ?? []);
  return touches.flatMap((name): Subject<HintType>[] => {
    const wider = ALSO_TOUCHES[name];
    const lists = wider
      ? places.map((place) => ({ ...ofTown[wider](), restaurantId: place.restaurantId }))
      : [];
    if (isIn(ofRestaurant, name))
      return [...places.map((place) => ofRestaurant[name](place.restaurantId)), ...lists];
    if (isIn(ofPerson, name)) return writer ? [ofPerson[name](writer.id)] : [];
    return isIn(ofTown, name) ? [ofTown[name]()] : lists;
  });
}

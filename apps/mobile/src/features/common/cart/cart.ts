import type {
  FieldError,
  IdCard,
  MenuItem,
  OrderRequest,
  ProblemCode,
} from '@food-delivery/contract';
import {
  type CartLine,
  type DiscountTerms,
  type Fulfilment,
  type IdPortion,
  MAX_QUANTITY,
  type PaymentMethod,
  priceLine,
  type SeenAddress,
  type SeenCart,
  type SeenLine,
  seenLineOf,
} from '@food-delivery/domain';
import { createUserStore } from '../../../data/user-store';
import { i18n } from '../../../i18n';

/** Its names and its price are as the customer last saw them, to say so if the menu changes. */
export type CartEntry = CartLine & SeenLine;

export interface Cart {
  restaurant: { id: string; name: string } | null;
  fulfilment: Fulfilment;
  paymentMethod: PaymentMethod;
  lines: CartEntry[];
  note: string;
  /** As typed. */
  changeFor: string;
  /** Remembered for the next order, which asks for consent again. */
  idCard?: IdCard;
  /** By `lineKey`: the portions that the ID's holder will eat. */
  idMarks: Partial<Record<string, Omit<IdPortion, 'lineIndex'>>>;
  seen: Pick<SeenCart, 'address' | 'deliveryFee' | 'isVatRegistered'>;
  /** What a reorder or a sign-in could not bring along, in words, until the customer has acknowledged it. */
  leftOut: string[];
  /** By restaurant, since a deal can be picked before its food is, or beside another's cart. */
  promos: Partial<Record<string, SeenCart['promo']>>;
  /** A checkout that was sent, and whose outcome is not known yet. It locks the cart. */
  inDoubt: { key: string; request: OrderRequest } | null;
  /** Why the last checkout was not placed, until the customer has read it. */
  refusal: { code: ProblemCode; fieldError?: FieldError } | null;
}

/** What belongs to one order, and so starts afresh once that is placed or cleared. */
export const FOR_NEXT_ORDER = {
  paymentMethod: 'cod',
  note: '',
  changeFor: '',
  idMarks: {},
  seen: {},
  leftOut: [],
  inDoubt: null,
  refusal: null,
} satisfies Partial<Cart>;

const EMPTY: Cart = {
  restaurant: null,
  fulfilment: 'delivery',
  lines: [],
  promos: {},
  ...FOR_NEXT_ORDER,
};

interface FirstCart {
  changes?: string[];
  promo?: { restaurantId: string; code: string } | null;
}

/** The first version held one code in all, and a reorder's differences as `changes`. */
const withCodeByRestaurant = ({ changes = [], promo, ...rest }: FirstCart) => ({
  ...rest,
  leftOut: changes,
  promos: promo ? { [promo.restaurantId]: { code: promo.code } } : {},
});

/** The guest's cart is the one that they have just been looking at, so it wins. */
function adoptGuests(guests: Cart, own: Cart): Partial<Cart> {
  if (guests.lines.length === 0) return {};
  const { restaurant, lines, inDoubt, idCard, promos } = own;
  const isReplaced = restaurant && lines.length > 0 && !inDoubt;
  const leftOut = isReplaced ? [i18n.t('cart.replaced', { name: restaurant.name })] : [];
  return { ...guests, inDoubt, idCard, leftOut, promos: { ...promos, ...guests.promos } };
}

export const cart = createUserStore('cart', EMPTY, {
  migrations: [withCodeByRestaurant],
  adoptGuests,
  // A checkout in doubt stays with the lines that it was made from.
  merge: (own, setAside) => (own.inDoubt ? own : setAside),
});

/** Lines with the same dish, options and note are one line. */
export const lineKey = ({ itemId, choiceIds, note }: CartLine) =>
  JSON.stringify([itemId, [...choiceIds].sort(), note]);

export function mergeLines(entries: CartEntry[]): CartEntry[] {
  const byKey = new Map<string, CartEntry>();
  for (const entry of entries) {
    const qty = Math.min(entry.qty + (byKey.get(lineKey(entry))?.qty ?? 0), MAX_QUANTITY);
    byKey.set(lineKey(entry), { ...entry, qty });
  }
  return [...byKey.values()].filter(({ qty }) => qty > 0);
}

export function idPortionsOf({ lines, idMarks }: Pick<Cart, 'lines' | 'idMarks'>): IdPortion[] {
  return lines.flatMap((line, lineIndex) => {
    const mark = idMarks[lineKey(line)];
    return mark?.qty ? { ...mark, lineIndex, qty: Math.min(mark.qty, line.qty) } : [];
  });
}

export const seenPromoOf = (promotion: DiscountTerms & { code: string }) => {
  const { code, type, value, minSpend, maxDiscount } = promotion;
  return { code, terms: { type, value, minSpend, maxDiscount } };
};

/** Null takes the restaurant's code out. */
export function setPromo(
  restaurantId: string,
  promotion: (DiscountTerms & { code: string }) | null,
): void {
  const promo = promotion ? seenPromoOf(promotion) : undefined;
  cart.update(({ promos }) => ({ promos: { ...promos, [restaurantId]: promo } }));
}

export const usePromoCode = (restaurantId: string) =>
  cart.use(({ promos }) => promos[restaurantId]?.code ?? null);

export const seenAddressOf = (address: SeenAddress | null | undefined) =>
  address ? { line: address.line, lat: address.lat, lng: address.lng } : undefined;

/** An address that the customer picks is no news to them at checkout. */
export function seeAddress(address: SeenAddress | undefined): void {
  cart.update(({ seen }) => ({ seen: { ...seen, address: seenAddressOf(address) } }));
}

export function entryOf(line: CartLine, item: MenuItem): CartEntry {
  return { ...line, ...seenLineOf(priceLine({ ...line, qty: 1 }, item)) };
}

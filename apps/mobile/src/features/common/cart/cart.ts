import {
  type IdCard,
  MAX_CART_LINES,
  type MenuItem,
  type OrderRequest,
} from '@food-delivery/contract';
import {
  type CartLine,
  type Fulfilment,
  type IdPortion,
  MAX_QUANTITY,
  priceLine,
} from '@food-delivery/domain';
import { createUserStore } from '../../../data/user-store';
import { i18n } from '../../../i18n';
import { showToast } from '../../../platform/toast';
import { confirm } from '../../../ui/confirm';

/** The name and the price of one are as they were when added, to say so if the menu changes. */
export interface CartEntry extends CartLine {
  name: string;
  each: number;
}

interface Cart {
  restaurant: { id: string; name: string } | null;
  fulfilment: Fulfilment;
  lines: CartEntry[];
  note: string;
  /** As typed. */
  changeFor: string;
  /** Remembered for the next order, which asks for consent again. */
  idCard?: IdCard;
  /** By `lineKey`: the portions that the ID's holder will eat. */
  idMarks: Partial<Record<string, Omit<IdPortion, 'lineIndex'>>>;
  /** What a reorder found different from last time, in words. */
  changes: string[];
  /** A deal can be picked before its restaurant's food is, so the code names its own. */
  promo: { restaurantId: string; code: string } | null;
  /** A checkout that was sent, and whose outcome is not known yet. */
  inDoubt: { key: string; request: OrderRequest } | null;
}

/** What belongs to one order, and so starts afresh once that is placed. */
export const FOR_NEXT_ORDER = {
  note: '',
  changeFor: '',
  idMarks: {},
  changes: [],
  promo: null,
  inDoubt: null,
} satisfies Partial<Cart>;

const EMPTY: Cart = { restaurant: null, fulfilment: 'delivery', lines: [], ...FOR_NEXT_ORDER };

export const cart = createUserStore('cart', EMPTY, {
  // The guest's is the one that they have just been looking at.
  adoptGuests: (guests, { inDoubt, idCard }) =>
    guests.lines.length > 0 ? { ...guests, inDoubt, idCard } : {},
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

export function confirmClearing(message: string): Promise<boolean> {
  const { t } = i18n;
  return confirm({
    title: t('cart.clearTitle'),
    message,
    confirmLabel: t('cart.clear'),
    cancelLabel: t('cart.keep'),
    isDestructive: true,
  });
}

/** False when nothing was added, because the customer kept another restaurant's cart or it is full. */
export async function addToCart(
  { id, name }: { id: string; name: string },
  entry: CartEntry,
): Promise<boolean> {
  const { restaurant, lines } = cart.read();
  if (restaurant && restaurant.id !== id && lines.length > 0) {
    if (!(await confirmClearing(i18n.t('cart.clearMessage', { current: restaurant.name }))))
      return false;
    cart.update(() => ({ lines: [], note: '', idMarks: {} }));
  }

  const merged = mergeLines([...cart.read().lines, entry]);
  if (merged.length > MAX_CART_LINES) {
    showToast({ kind: 'error', title: i18n.t('cart.full', { count: MAX_CART_LINES }) });
    return false;
  }
  cart.update(() => ({ restaurant: { id, name }, lines: merged, changes: [] }));
  return true;
}

/** A quantity of zero removes the line. */
export function replaceLine(old: CartLine, entry: CartEntry): void {
  cart.update(({ lines }) => ({
    lines: mergeLines(lines.map((line) => (lineKey(line) === lineKey(old) ? entry : line))),
  }));
}

export function idPortionsOf({ lines, idMarks }: Pick<Cart, 'lines' | 'idMarks'>): IdPortion[] {
  return lines.flatMap((line, lineIndex) => {
    const mark = idMarks[lineKey(line)];
    return mark?.qty ? { ...mark, lineIndex, qty: Math.min(mark.qty, line.qty) } : [];
  });
}

export function setPromoCode(restaurantId: string, code: string | null): void {
  cart.update(() => ({ promo: code ? { restaurantId, code } : null }));
}

export const usePromoCode = (restaurantId: string) =>
  cart.use(({ promo }) => (promo?.restaurantId === restaurantId ? promo.code : null));

export function entryOf(line: CartLine, item: MenuItem): CartEntry {
  return { ...line, name: item.name, each: priceLine({ ...line, qty: 1 }, item).lineTotal };
}

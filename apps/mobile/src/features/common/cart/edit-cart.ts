import { MAX_CART_LINES, type Restaurant } from '@food-delivery/contract';
import { MAX_QUANTITY, type SeenAddress, sumOf } from '@food-delivery/domain';
import { i18n } from '../../../i18n';
import { showToast } from '../../../platform/toast';
import { confirm } from '../../../ui/confirm';
import { offerUndo } from '../../../ui/undo-offers';
import {
  type Cart,
  cart,
  type CartEntry,
  FOR_NEXT_ORDER,
  lineKey,
  mergeLines,
  seenAddressOf,
} from './cart';

/** Says why, and is false, so that a refusal is one line. */
function refuse(title: string): false {
  showToast({ kind: 'error', title });
  return false;
}

/** Takes a toast away as soon as it is no longer true of the cart. */
function keepWhile(isTrue: (now: Cart) => boolean, withdraw: () => void) {
  const stop = cart.use.subscribe((now) => {
    if (isTrue(now)) return;
    withdraw();
    stop();
  });
}

const isLocked = ({ inDoubt }: Cart) => inDoubt !== null;

function isUnlocked(): boolean {
  if (!isLocked(cart.read())) return true;
  keepWhile(isLocked, showToast({ kind: 'error', title: i18n.t('cart.locked') }));
  return false;
}

const countOf = (lines: CartEntry[]) => sumOf(lines.map(({ qty }) => qty));

/** Every edit to the dishes comes through here. One that does not fit whole is refused, in words. */
function saveLines(wanted: CartEntry[], rest: Partial<Cart> = {}): boolean {
  if (!isUnlocked()) return false;
  const lines = mergeLines(wanted);
  if (lines.length > MAX_CART_LINES) return refuse(i18n.t('cart.full', { count: MAX_CART_LINES }));
  if (countOf(lines) < countOf(wanted))
    return refuse(i18n.t('cart.tooMany', { count: MAX_QUANTITY }));
  cart.update(() => ({ ...rest, lines, refusal: null }));
  return true;
}

/** Starts a new cart. Where there is food in the old one, it first asks, with this message. */
export async function replaceCart(
  message: string,
  { lines, ...rest }: Partial<Cart> & Pick<Cart, 'restaurant' | 'lines' | 'seen'>,
): Promise<boolean> {
  const { t } = i18n;
  if (!isUnlocked()) return false;
  const isAgreed =
    cart.read().lines.length === 0 ||
    (await confirm({
      title: t('cart.clearTitle'),
      message,
      confirmLabel: t('cart.clear'),
      cancelLabel: t('cart.keep'),
      isDestructive: true,
    }));
  return isAgreed && saveLines(lines, { ...FOR_NEXT_ORDER, ...rest });
}

/** False when nothing was added: the customer kept another restaurant's cart, or was told why not. */
export async function addToCart(
  { id, name, deliveryFee, isVatRegistered }: Restaurant,
  entry: CartEntry,
  address: SeenAddress | undefined,
): Promise<boolean> {
  const { restaurant, lines } = cart.read();
  const seen = { deliveryFee, isVatRegistered, address: seenAddressOf(address) };
  if (restaurant?.id === id)
    return saveLines([...lines, entry], lines.length === 0 ? { seen, leftOut: [] } : {});
  const message = i18n.t('cart.clearMessage', { current: restaurant?.name ?? '' });
  return replaceCart(message, { restaurant: { id, name }, lines: [entry], seen });
}

/** The portions marked for a senior or PWD discount follow the line. */
export function replaceLine(old: CartEntry, entry: CartEntry): boolean {
  const { lines, idMarks } = cart.read();
  const { [lineKey(old)]: mark, ...others } = idMarks;
  const alreadyMarked = others[lineKey(entry)]?.qty ?? 0;
  const moved = mark && { ...mark, qty: Math.min(mark.qty, entry.qty) + alreadyMarked };
  return saveLines(
    lines.map((line) => (lineKey(line) === lineKey(old) ? entry : line)),
    { idMarks: moved ? { ...others, [lineKey(entry)]: moved } : others },
  );
}

/** Offers Undo, which puts the line back where it was. */
export function removeLine(entry: CartEntry): void {
  const key = lineKey(entry);
  const { restaurant, lines: before, idMarks: marked } = cart.read();
  const index = before.findIndex((line) => lineKey(line) === key);
  if (index < 0 || !replaceLine(entry, { ...entry, qty: 0 })) return;

  function putBack() {
    const { lines, idMarks } = cart.read();
    saveLines([...lines.slice(0, index), entry, ...lines.slice(index)], {
      idMarks: { ...idMarks, [key]: marked[key] },
    });
  }
  // The dish must not join an order that has been sent, or another restaurant's cart.
  keepWhile(
    (now) => !isLocked(now) && now.restaurant?.id === restaurant?.id,
    offerUndo(i18n.t('cart.removed', { name: entry.name }), putBack),
  );
}

import type { Point } from './distance';
import { type IdPortion, idSavingOf, totalSaved } from './id-discount';
import type { Centavos } from './money';
import type { Fulfilment, PaymentMethod } from './order';
import type { OrderLine } from './order-line';
import { discountFor, type DiscountTerms } from './promotion';
import { isAboutPromotion, type Quote, type QuoteProblem } from './quote';

export interface SeenLine {
  name: string;
  /** The price of one, with its options. */
  each: Centavos;
  /** The names of its options. */
  options?: string[];
}

export interface SeenAddress extends Point {
  line: string;
}

/**
 * What a customer last saw or chose. It holds rates and no totals, so that their own edits make no
 * difference. What is left out has not been shown to them yet.
 */
export interface SeenCart {
  lines: readonly SeenLine[];
  fulfilment: Fulfilment;
  paymentMethod: PaymentMethod;
  address?: SeenAddress;
  deliveryFee?: Centavos;
  isVatRegistered?: boolean;
  promo?: { code: string; terms?: DiscountTerms };
}

/** The order that Place order would send. Its quote has the cart's lines, in the same order. */
export interface QuotedCart {
  quote: Quote;
  fulfilment: Fulfilment;
  paymentMethod: PaymentMethod;
  /** Null when the customer has none, and undefined while that is not known. */
  address: SeenAddress | null | undefined;
  isVatRegistered: boolean;
  idPortions: readonly IdPortion[];
  /** The terms behind the cart's code, once they are known. */
  promotion: DiscountTerms | null;
}

export type CartChange =
  | { kind: 'renamed'; from: string; to: string }
  | { kind: 'options'; name: string; from: string[]; to: string[] }
  | { kind: 'price'; name: string; from: Centavos; to: Centavos }
  | { kind: 'no-pickup'; fee: Centavos }
  | { kind: 'address'; from: string; to: string }
  | { kind: 'address-gone' | 'pin-moved'; line: string }
  | { kind: 'fee' | 'discount'; from: Centavos; to: Centavos }
  | { kind: 'code-lost'; code: string; reason: QuoteProblem['code'] }
  | { kind: 'cash-only' };

export function seenLineOf({ name, lineTotal, qty, options }: OrderLine): Required<SeenLine> {
  return { name, each: lineTotal / qty, options: options.map((option) => option.name) };
}

/** Undefined for a line that cannot be ordered, which blocks the order and says so by itself. */
export function orderableLine({ lines, problems }: Quote, index: number): OrderLine | undefined {
  return problems.some(({ lineIndex }) => lineIndex === index) ? undefined : lines[index];
}

/** The changes that can leave the total as it was. The server looks for these too. */
export function changesOfOrder(
  seen: Omit<SeenCart, 'paymentMethod'>,
  now: Pick<QuotedCart, 'quote' | 'fulfilment' | 'address'>,
): CartChange[] {
  return [
    ...seen.lines.flatMap((line, index) => changesOfLine(line, orderableLine(now.quote, index))),
    ...(now.fulfilment === 'delivery'
      ? [...changesOfDelivery(seen, now.quote), ...changesOfAddress(seen.address, now.address)]
      : []),
  ];
}

/** Everything about an order that someone else has changed since its customer last saw it. */
export function cartChanges(seen: SeenCart, now: QuotedCart): CartChange[] {
  return [
    ...changesOfOrder(seen, now),
    ...changesOfDiscount(seen, now),
    ...(seen.paymentMethod === now.paymentMethod ? [] : [{ kind: 'cash-only' } as const]),
  ];
}

function changesOfLine(seen: SeenLine, priced: OrderLine | undefined): CartChange[] {
  if (!priced) return [];
  const { name, each, options } = seenLineOf(priced);
  const changes: CartChange[] = [];
  if (name !== seen.name) changes.push({ kind: 'renamed', from: seen.name, to: name });
  if (seen.options && String([...seen.options].sort()) !== String([...options].sort()))
    changes.push({ kind: 'options', name, from: seen.options, to: options });
  if (each !== seen.each) changes.push({ kind: 'price', name, from: seen.each, to: each });
  return changes;
}

function changesOfDelivery(
  seen: Pick<SeenCart, 'fulfilment' | 'deliveryFee'>,
  { deliveryFee: to }: Quote,
): CartChange[] {
  if (seen.fulfilment === 'pickup') return [{ kind: 'no-pickup', fee: to }];
  const from = seen.deliveryFee ?? to;
  return from === to ? [] : [{ kind: 'fee', from, to }];
}

function changesOfAddress(from: SeenCart['address'], to: QuotedCart['address']): CartChange[] {
  if (!from || to === undefined) return [];
  if (to === null) return [{ kind: 'address-gone', line: from.line }];
  if (from.line !== to.line) return [{ kind: 'address', from: from.line, to: to.line }];
  return from.lat === to.lat && from.lng === to.lng ? [] : [{ kind: 'pin-moved', line: to.line }];
}

/** The customer can bring such a code back, by adding food or by choosing delivery. */
const isWithinReach = ({ code }: QuoteProblem) =>
  code === 'promo-min-spend' || code === 'promo-delivery-only';

/** Today's food is priced on the terms that were seen, so a dearer dish is not named twice. */
function changesOfDiscount(seen: SeenCart, now: QuotedCart): CartChange[] {
  const { lines, subtotal, deliveryFee, discount: to, problems } = now.quote;
  const problem = problems.find(isAboutPromotion);
  if (seen.promo && problem && !isWithinReach(problem))
    return [{ kind: 'code-lost', code: seen.promo.code, reason: problem.code }];
  if (seen.promo && !now.promotion) return [];

  const terms = seen.promo?.terms ?? now.promotion;
  const isVatRegistered = seen.isVatRegistered ?? now.isVatRegistered;
  const from = Math.max(
    terms && subtotal >= terms.minSpend ? discountFor(terms, subtotal, deliveryFee) : 0,
    totalSaved(idSavingOf(lines, now.idPortions, isVatRegistered)),
  );
  return from === to ? [] : [{ kind: 'discount', from, to }];
}

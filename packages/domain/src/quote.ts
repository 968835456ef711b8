import type { Availability } from './availability';
import { subtotalOf, totalOf } from './bill';
import { deliversTo, type Point } from './distance';
import { type IdPortion, type IdSaving, idSavingOf, totalSaved } from './id-discount';
import type { Centavos } from './money';
import { areChoicesValid, soldOutChoices } from './options';
import type { Fulfilment, PaymentMethod } from './order';
import {
  type CartLine,
  isOrderable,
  type OrderableItem,
  type OrderLine,
  priceLine,
} from './order-line';
import {
  discountFor,
  PROMOTION_PROBLEMS,
  type PromotionOffer,
  promotionProblem,
} from './promotion';

export const QUOTE_PROBLEMS = [
  'restaurant-paused',
  'restaurant-closed',
  'customer-blocked',
  'pickup-unavailable',
  'address-required',
  'out-of-range',
  'item-unavailable',
  'choice-unavailable',
  'invalid-options',
  'below-minimum',
  'over-cash-limit',
  ...PROMOTION_PROBLEMS,
] as const;

export interface QuoteProblem {
  code: (typeof QUOTE_PROBLEMS)[number];
  /** The cart line to flag. */
  lineIndex?: number;
  itemId?: string;
  /** The minimum order or minimum spend that was missed. */
  minimum?: Centavos;
  /** The cap on cash orders that was passed. */
  maximum?: Centavos;
  opensAt?: string;
}

export const isAboutPromotion = ({ code }: QuoteProblem) =>
  PROMOTION_PROBLEMS.some((known) => known === code);

export interface QuoteInput {
  restaurant: Point &
    Availability & {
      radiusKm: number;
      deliveryFee: Centavos;
      minOrder: Centavos;
      maxCashOrder: Centavos | null;
      isVatRegistered: boolean;
      offersPickup: boolean;
    };
  fulfilment?: Fulfilment;
  isBlocked?: boolean;
  paymentMethod?: PaymentMethod;
  address: Point | null;
  items: readonly OrderableItem[];
  lines: readonly CartLine[];
  idPortions?: readonly IdPortion[];
  /** `unknown` when the customer's code matches no promotion. */
  promotion: PromotionOffer | 'unknown' | null;
  now: Date;
}

export interface Quote {
  lines: OrderLine[];
  subtotal: Centavos;
  deliveryFee: Centavos;
  discount: Centavos;
  total: Centavos;
  /** Set when `discount` is the senior or PWD discount, and so not the promotion's. */
  idSaving: IdSaving | null;
  /** Everything that blocks the order. Empty when it can be placed. */
  problems: QuoteProblem[];
}

/** The one pricing function: the app previews with it and the server decides with it. */
export function quote(input: QuoteInput): Quote {
  const { restaurant, promotion } = input;
  const itemsById = new Map(input.items.map((item) => [item.id, item]));
  const lines = input.lines.map((line) => priceLine(line, itemsById.get(line.itemId)));
  const subtotal = subtotalOf(lines);
  const deliveryFee = input.fulfilment === 'pickup' ? 0 : restaurant.deliveryFee;

  const promoProblems = problemsOfPromotion(input, subtotal);
  const isDiscounted = promotion !== null && promotion !== 'unknown' && promoProblems.length === 0;
  const promoDiscount = isDiscounted ? discountFor(promotion, subtotal, deliveryFee) : 0;
  const saving = idSavingOf(lines, input.idPortions ?? [], restaurant.isVatRegistered);
  // The two never add up. In a tie the code is the one worth keeping for another day.
  const discount = Math.max(promoDiscount, totalSaved(saving));
  const idSaving = discount > 0 && discount === totalSaved(saving) ? saving : null;

  const total = totalOf({ subtotal, deliveryFee, discount, idDiscount: idSaving });

  const problems = [
    ...(input.isBlocked ? [{ code: 'customer-blocked' } as const] : []),
    ...problemsOfAvailability(restaurant),
    ...problemsOfAddress(input),
    ...input.lines.flatMap((line, index) =>
      problemsOfLine(line, index, itemsById.get(line.itemId)),
    ),
    ...problemsOfSubtotal(subtotal, restaurant.minOrder),
    ...(input.paymentMethod === 'cod' ? problemsOfCash(total, restaurant.maxCashOrder) : []),
    ...promoProblems,
  ];
  return { lines, subtotal, deliveryFee, discount, total, idSaving, problems };
}

function problemsOfAvailability({ isOpen, isPaused, opensAt }: Availability): QuoteProblem[] {
  const code = isPaused ? 'restaurant-paused' : 'restaurant-closed';
  return isOpen ? [] : [{ code, opensAt: opensAt ?? undefined }];
}

function problemsOfAddress({ restaurant, address, fulfilment }: QuoteInput): QuoteProblem[] {
  if (fulfilment === 'pickup')
    return restaurant.offersPickup ? [] : [{ code: 'pickup-unavailable' }];
  if (!address) return [{ code: 'address-required' }];
  return deliversTo(restaurant, address) ? [] : [{ code: 'out-of-range' }];
}

function problemsOfLine(
  { itemId, choiceIds }: CartLine,
  lineIndex: number,
  item: OrderableItem | undefined,
): QuoteProblem[] {
  if (!item || !isOrderable(item)) return [{ code: 'item-unavailable', lineIndex, itemId }];
  if (soldOutChoices(item.optionGroups, choiceIds).length > 0)
    return [{ code: 'choice-unavailable', lineIndex, itemId }];
  if (areChoicesValid(item.optionGroups, choiceIds)) return [];
  return [{ code: 'invalid-options', lineIndex, itemId }];
}

function problemsOfSubtotal(subtotal: Centavos, minimum: Centavos): QuoteProblem[] {
  return subtotal < minimum ? [{ code: 'below-minimum', minimum }] : [];
}

export function problemsOfCash(total: Centavos, maximum: Centavos | null): QuoteProblem[] {
  return maximum !== null && total > maximum ? [{ code: 'over-cash-limit', maximum }] : [];
}

function problemsOfPromotion(
  { promotion, fulfilment, now }: QuoteInput,
  subtotal: Centavos,
): QuoteProblem[] {
  if (promotion === null) return [];
  if (promotion === 'unknown') return [{ code: 'promo-not-found' }];
  if (promotion.type === 'freeDelivery' && fulfilment === 'pickup')
    return [{ code: 'promo-delivery-only' }];
  const code = promotionProblem(promotion, subtotal, now);
  if (code === 'promo-min-spend') return [{ code, minimum: promotion.minSpend }];
  return code ? [{ code }] : [];
}

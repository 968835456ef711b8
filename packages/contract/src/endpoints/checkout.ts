import {
  FULFILMENTS,
  ID_TYPES,
  MAX_QUANTITY,
  MAX_SHARERS,
  normalisePromoCode,
  PAYMENT_METHODS,
  QUOTE_PROBLEMS,
} from '@food-delivery/domain';
import {
  flag,
  id,
  instant,
  integer,
  label,
  list,
  money,
  oneOf,
  point,
  rawText,
  shape,
  text,
  tidied,
} from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { idSavingFields, orderFields, pricing } from './order';
import { invoice } from './payments';
import { promotionTerms } from './promotions';

export const MAX_CART_LINES = 100;
export const MAX_NOTE_LENGTH = 300;
const MAX_PICKS_A_LINE = 100;
const MAX_SEEN_LENGTH = 1_000;

const note = text(MAX_NOTE_LENGTH).default('');

const cartFields = {
  restaurantId: id(),
  /** Delivery when left out. A pickup needs no address. */
  fulfilment: oneOf(FULFILMENTS).optional(),
  addressId: id().nullable().default(null),
  lines: list(
    shape({
      itemId: id(),
      qty: integer(1, MAX_QUANTITY),
      choiceIds: list(id(), MAX_PICKS_A_LINE).default([]),
      note,
    }),
    MAX_CART_LINES,
  ).min(1, 'too-few'),
  /** The portions that a senior citizen or a person with disability will eat. */
  idPortions: list(
    shape({
      lineIndex: integer(0, MAX_CART_LINES - 1),
      qty: integer(1, MAX_QUANTITY),
      sharedBy: integer(1, MAX_SHARERS).default(1),
    }),
    MAX_CART_LINES,
  ).optional(),
  promoCode: text(40).transform(tidied(normalisePromoCode)).nullable().default(null),
};

const quoteInput = shape({
  ...cartFields,
  paymentMethod: oneOf(PAYMENT_METHODS).optional(),
});
export type QuoteRequest = InferType<typeof quoteInput>;

export const idCardInput = shape({
  type: oneOf(ID_TYPES),
  name: label(80),
  number: label(40),
  consent: flag()
    .default(false)
    .test({ message: 'consent-required', test: (isGiven) => isGiven }),
});
export type IdCard = InferType<typeof idCardInput>;

const seenCart = shape({
  /** One for each of the order's lines: its name, the price of one with its options, and their names. */
  lines: list(
    shape({
      name: rawText(MAX_SEEN_LENGTH),
      each: integer(0, Number.MAX_SAFE_INTEGER),
      options: list(rawText(MAX_SEEN_LENGTH), MAX_PICKS_A_LINE).optional(),
    }),
    MAX_CART_LINES,
  ),
  address: shape({ line: rawText(MAX_SEEN_LENGTH), ...point }).optional(),
  deliveryFee: money().optional(),
});

const orderInput = shape({
  ...cartFields,
  paymentMethod: oneOf(PAYMENT_METHODS),
  /** What the customer will pay with in cash, so that the rider brings change. */
  changeFor: money().nullable().optional(),
  note,
  /** Needed with `idPortions`. It is kept only if this discount is the one that the order gets. */
  idCard: idCardInput.optional(),
  /** The total that the customer saw. If the server's differs, the order is refused. */
  expectedTotal: integer(0, Number.MAX_SAFE_INTEGER).optional(),
  /** What the customer saw besides the total. If any of it has changed, the order is refused. */
  seen: seenCart.optional(),
  /** From the quote. A request that first arrives later is refused: nobody wants yesterday's dinner. */
  validUntil: instant().optional(),
});
export type OrderRequest = InferType<typeof orderInput>;

const quote = shape({
  ...pricing,
  /** Set when the discount is the senior or PWD one. A promo code then stays unused. */
  idSaving: shape(idSavingFields).nullable(),
  validUntil: out.time,
  problems: out.list(
    shape({
      code: oneOf(QUOTE_PROBLEMS),
      title: out.text,
      lineIndex: out.integer.optional(),
      itemId: out.text.optional(),
      minimum: out.money.optional(),
      maximum: out.money.optional(),
      opensAt: out.time.optional(),
    }),
  ),
  /** The terms behind the code, with which the app prices cart edits at once. */
  promotion: shape({
    ...promotionTerms,
    active: out.flag,
    usesLeft: out.integer.nullable(),
    customerUsesLeft: out.integer.nullable(),
  }).nullable(),
});

export const checkoutEndpoints = defineEndpoints({
  quoteCart: {
    summary: 'Price a cart, and list everything that would block the order',
    method: 'POST',
    path: '/quotes',
    touches: [],
    access: 'signed-in',
    body: quoteInput,
    output: quote,
  },
  placeOrder: {
    summary: 'Place an order; `invoice` says where to pay it online, if the provider answered',
    method: 'POST',
    path: '/orders',
    touches: ['orders', 'ownOrders'],
    access: 'signed-in',
    idempotent: true,
    body: orderInput,
    output: shape({ ...orderFields, invoice: invoice.nullable() }),
    status: 201,
  },
});

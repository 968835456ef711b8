import {
  flag,
  id,
  integer,
  label,
  list,
  money,
  photoUrl,
  shape,
  signedMoney,
  text,
} from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { out } from '../core/outputs';
import { changesTo } from '../core/seen';

export const MAX_GROUPS = 12;
export const MAX_CHOICES = 50;

const stock = {
  available: out.flag,
  /** When it comes back by itself, with the restaurant's offset. */
  soldOutUntil: out.time.nullable(),
};

export const menuItem = shape({
  id: out.text,
  restaurantId: out.text,
  categoryId: out.text,
  name: out.text,
  description: out.text,
  price: out.money,
  /** Imported without a price. It stays unavailable, at 0, until the owner gives it one. */
  priceNeeded: out.flag,
  photoUrl: out.text.nullable(),
  ...stock,
  optionGroups: out.list(
    shape({
      id: out.text,
      name: out.text,
      required: out.flag,
      minPick: out.integer,
      maxPick: out.integer,
      choices: out.list(shape({ id: out.text, name: out.text, priceDelta: out.money, ...stock })),
    }),
  ),
});
export type MenuItem = InferType<typeof menuItem>;

/** A group or choice keeps its id, and so its place in carts, when its id or name is unchanged. */
const optionGroupInput = shape({
  id: id().optional(),
  name: label(60),
  required: flag().default(false),
  /** 1 if required and otherwise 0, when left out. */
  minPick: integer(0, MAX_CHOICES).optional(),
  maxPick: integer(1, MAX_CHOICES).default(1),
  choices: list(
    shape({ id: id().optional(), name: label(60), priceDelta: signedMoney().default(0) }),
    MAX_CHOICES,
  ).min(1, 'too-few'),
});
export type OptionGroupInput = InferType<typeof optionGroupInput>;

const itemFields = {
  categoryId: id(),
  name: label(100),
  description: text(500),
  price: money(),
  photoUrl: photoUrl(),
  available: flag(),
  optionGroups: list(optionGroupInput, MAX_GROUPS),
};

export const itemInput = shape({
  ...itemFields,
  description: itemFields.description.default(''),
  photoUrl: itemFields.photoUrl.default(null),
  available: itemFields.available.default(true),
  optionGroups: itemFields.optionGroups.default([]),
});
export type ItemInput = InferType<typeof itemInput>;

export const availabilityInput = shape({
  available: flag(),
  /** Without this, it stays sold out until someone switches it back. */
  untilNextOpening: flag().optional(),
  /** Marks this one choice, and not the dish. */
  choiceId: id().optional(),
});
export type AvailabilityInput = InferType<typeof availabilityInput>;

export const itemChanges = changesTo(itemFields);
export type ItemChanges = InferType<typeof itemChanges>;

import { flag, integer, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

const DAY_MINUTES = 24 * 60;

/** Times have the restaurant's own offset. */
const kitchen = shape({
  isPaused: out.flag,
  /** Null for a pause that lasts until someone resumes. */
  pausedUntil: out.time.nullable(),
  /** When missed orders last paused the restaurant. Null once someone has resumed or paused it. */
  autoPausedAt: out.time.nullable(),
  /** The server's operator has stopped this restaurant from taking orders. */
  isSuspended: out.flag,
  /** False until its first order. */
  hasHadOrders: out.flag,
  busyMinutes: out.integer,
  busyUntil: out.time.nullable(),
  /** When whatever is switched off "until next opening" would come back. */
  nextOpeningAt: out.time,
  /** When the clock alone next changes any of this, or begins a new day on the board. */
  changesAt: out.time.nullable(),
});
export type Kitchen = InferType<typeof kitchen>;

const pauseInput = shape({
  isPaused: flag(),
  /** With neither of these, a pause lasts until someone resumes. */
  minutes: integer(1, DAY_MINUTES).optional(),
  untilNextOpening: flag().optional(),
});
export type PauseInput = InferType<typeof pauseInput>;

const busyInput = shape({
  extraMinutes: integer(0, 120),
  forMinutes: integer(1, DAY_MINUTES).default(60),
});
export type BusyInput = InferType<typeof busyInput>;

export const kitchenEndpoints = defineEndpoints({
  getKitchen: {
    summary: 'Whether the restaurant is paused or busy, and until when',
    method: 'GET',
    path: '/restaurants/:restaurantId/kitchen',
    access: 'kitchen',
    output: kitchen,
  },
  pauseRestaurant: {
    summary: 'Stop or resume taking orders',
    method: 'PUT',
    path: '/restaurants/:restaurantId/pause',
    touches: ['kitchen', 'rush'],
    access: 'kitchen',
    body: pauseInput,
    output: kitchen,
  },
  setBusy: {
    summary: 'Add minutes to every estimate for a while; zero ends it',
    method: 'PUT',
    path: '/restaurants/:restaurantId/busy',
    touches: ['kitchen', 'rush'],
    access: 'kitchen',
    body: busyInput,
    output: kitchen,
  },
});

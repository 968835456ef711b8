import { type Centavos, sumOf } from './money';

/** Where money can be. A `pocket` and what is `short` belong to one person, the movement's holder. */
export const PLACES = ['customer', 'account', 'pocket', 'till', 'short', 'written-off'] as const;
export type Place = (typeof PLACES)[number];

export const MOVEMENT_KINDS = [
  'payment',
  'collection',
  'refund',
  // A transfer leaves a cancelled order, or arrives on the next. It stays in the same account.
  'carry',
  'hand-over',
  'shortfall',
  'repayment',
  'write-off',
  // Takes back all or part of an earlier movement that did not happen as it was recorded.
  'correction',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const MEANS = ['transfer', 'cash'] as const;

/** One step of an order's money. The ledger adds the order, who recorded it and when. */
export interface Move {
  kind: MovementKind;
  amount: Centavos;
  from: Place;
  to: Place;
  holderId?: string | null;
  /** The restaurant's account, by its name. */
  account?: string;
  reference?: string;
  /** The attempt to pay, or the transfer, that this belongs to. */
  paymentId?: string | null;
  /** Online money that came when none was asked for, and so pays no part of the bill. */
  isExtra?: boolean;
}

type Route = Pick<Move, 'from' | 'to'>;

export const touches = ({ from, to }: Route, place: Place) => from === place || to === place;

/** What a movement adds to a place: its amount, less than nothing, or nothing. */
export function effectOn(place: Place, { from, to, amount }: Route & Pick<Move, 'amount'>) {
  return (to === place ? amount : 0) - (from === place ? amount : 0);
}

export const amountIn = (place: Place, moves: readonly Parameters<typeof effectOn>[1][]) =>
  sumOf(moves.map((move) => effectOn(place, move)));

/** Null for a customer's debt that is written off, where nothing changes hands. */
export function meansOf(route: Route): (typeof MEANS)[number] | null {
  if (touches(route, 'account')) return 'transfer';
  return touches(route, 'customer') && touches(route, 'written-off') ? null : 'cash';
}

/** The sums of an order's movements to and from its customer. Only `withMoves` changes them. */
export interface Takings {
  paidOnline: Centavos;
  paidCash: Centavos;
  paidExtra: Centavos;
  refunded: Centavos;
  writtenOff: Centavos;
}

export const NO_TAKINGS: Takings = {
  paidOnline: 0,
  paidCash: 0,
  paidExtra: 0,
  refunded: 0,
  writtenOff: 0,
};

function sumThatCounts(move: Move): keyof Takings {
  if (move.kind === 'refund') return 'refunded';
  if (move.isExtra) return 'paidExtra';
  const means = meansOf(move);
  if (means === null) return 'writtenOff';
  return means === 'cash' ? 'paidCash' : 'paidOnline';
}

export function withMoves(before: Takings, moves: readonly Move[]): Takings {
  const { paidOnline, paidCash, paidExtra, refunded, writtenOff } = before;
  const takings = { paidOnline, paidCash, paidExtra, refunded, writtenOff };
  for (const move of moves) {
    const gain = effectOn('customer', move);
    takings[sumThatCounts(move)] += move.kind === 'refund' ? gain : -gain;
  }
  return takings;
}

export const collection = (amount: Centavos, holderId: string | null): Move => ({
  kind: 'collection',
  amount,
  from: 'customer',
  to: 'pocket',
  holderId,
});

/** With no holder named, it comes off whoever the ledger says collected it. */
export const neverCollected = (amount: Centavos, holderId?: string | null): Move => ({
  kind: 'correction',
  amount,
  from: 'pocket',
  to: 'customer',
  holderId,
});

import {
  assertAsSeen,
  type Handover,
  type HandoverInput,
  invalidField,
  problem,
  recountInput,
  type RecountInput,
  type ShortfallInput,
} from '@food-delivery/contract';
import { movesOfHandover, moving, takeFrom, totalOfShares } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Tx } from '../../../infra/transaction';
import { listMoves, lockCashOf, type NewMovement } from '../ledger/movement-store';
import { recordMovements } from '../ledger/record-movements';
import { sharesIn } from '../ledger/shares';
import { listHeldCash } from './cash-store';
import { findHandover, insertHandover } from './handover-store';

interface Owner {
  restaurantId: string;
  recordedBy: string | null;
}

async function addTo(
  tx: Tx,
  owner: Owner,
  { id: handoverId, holderId }: { id: string; holderId: string | null },
  moves: NewMovement[],
): Promise<Handover> {
  recordMovements(
    tx,
    owner,
    moves.map((move) => ({ ...move, holderId, handoverId })),
  );
  return found(await findHandover(tx.db, owner.restaurantId, handoverId));
}

export async function confirmHandover(
  tx: Tx,
  owner: Owner,
  { holderId, expected, received, note }: HandoverInput,
): Promise<Handover> {
  if (received > expected) throw invalidField('received', 'more-than-held');
  if (received < Math.min(0, expected)) throw invalidField('received', 'amount-negative');

  const holder = { restaurantId: owner.restaurantId, holderId };
  await lockCashOf(tx.db, owner.restaurantId);
  const held = await listHeldCash(tx.db, holder);
  if (held.length === 0 || totalOfShares(held) !== expected) throw problem('cash-changed');

  const id = await insertHandover(tx.db, { ...holder, orderCount: held.length, note, at: tx.now });
  return addTo(tx, owner, { id, holderId }, movesOfHandover(held, received));
}

async function lockHandover({ db }: Tx, { restaurantId }: Owner, handoverId: string) {
  await lockCashOf(db, restaurantId);
  const handover = found(await findHandover(db, restaurantId, handoverId));
  return { handover, moves: await listMoves(db, { handoverId }) };
}

export async function settleShortfall(
  tx: Tx,
  owner: Owner,
  handoverId: string,
  { outcome, amount, owed }: ShortfallInput,
): Promise<Handover> {
  const { handover, moves } = await lockHandover(tx, owner, handoverId);
  if (owed !== undefined && owed !== handover.owed) throw problem('shortfall-changed');
  if (amount > handover.owed) throw invalidField('amount', 'more-than-due');

  const shares = takeFrom(sharesIn('short', moves), amount);
  const settled =
    outcome === 'repaid'
      ? moving(shares, 'repayment', 'short', 'till')
      : moving(shares, 'write-off', 'short', 'written-off');
  return addTo(tx, owner, handover, settled);
}

/** For an amount that was miscounted or mistyped. */
export async function correctHandover(
  tx: Tx,
  owner: Owner,
  handoverId: string,
  input: RecountInput,
): Promise<Handover> {
  const { handover, moves } = await lockHandover(tx, owner, handoverId);
  assertAsSeen(recountInput, handover, input);
  const more = input.received - handover.received;
  if (more > handover.owed + handover.forgiven) throw invalidField('received', 'more-than-held');

  const handed = moves.filter(({ kind }) => kind !== 'repayment');
  const corrections = [
    ...moving(takeFrom(sharesIn('till', handed).reverse(), -more), 'correction', 'till', 'short'),
    ...moving(takeFrom(sharesIn('short', moves), more), 'correction', 'short', 'till'),
    ...moving(
      takeFrom(sharesIn('written-off', moves), more - handover.owed),
      'correction',
      'written-off',
      'till',
    ),
  ];
  return addTo(
    tx,
    owner,
    handover,
    corrections.map((move) => ({ ...move, countsAt: handover.at })),
  );
}

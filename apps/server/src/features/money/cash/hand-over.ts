import {
  type Handover,
  type HandoverInput,
  invalidField,
  problem,
  topics,
} from '@food-delivery/contract';
import { shortfallsOf, sumOf } from '@food-delivery/domain';
import { publish, type Tx } from '../../../infra/transaction';
import { lockCashOf } from './cash-store';
import {
  findHandover,
  insertHandover,
  listCollected,
  saveShortfalls,
  takeHeldCash,
} from './handover-store';

export async function confirmHandover(
  tx: Tx,
  restaurantId: string,
  { holderId, expected, received, note }: HandoverInput,
): Promise<Handover> {
  if (received > expected) throw invalidField('received', 'more-than-held');
  await lockCashOf(tx.db, restaurantId);

  const id = await insertHandover(tx.db, { restaurantId, holderId, received, note, at: tx.now });
  const amounts = await takeHeldCash(tx.db, { restaurantId, holderId }, id);
  if (amounts.length === 0 || sumOf(amounts) !== expected) throw problem('cash-changed');

  await shareShortfall(tx, id);
  publish(tx, topics.user(holderId), { type: 'money' });
  return findHandover(tx.db, id);
}

export async function shareShortfall({ db }: Tx, handoverId: string): Promise<void> {
  const { received } = await findHandover(db, handoverId);
  const records = await listCollected(db, handoverId);
  const shortfalls = shortfallsOf(
    records.map(({ collected }) => collected),
    received,
  );
  await saveShortfalls(
    db,
    records.map(({ orderId }) => orderId),
    shortfalls,
  );
}

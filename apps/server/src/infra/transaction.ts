import { hintsOf, type LiveEvent, type SubjectName } from '@food-delivery/contract';
import { runTransaction } from './db/run-transaction';
import type { Services, Tx } from './services';

export type { Tx };

export async function transact<Result>(
  services: Services,
  work: (tx: Tx) => Result | Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void) => void effects.push(effect);

  const result = await runTransaction(services.db, (db) =>
    work({ ...services, db, now: services.clock.now(), afterCommit }),
  );
  for (const effect of effects) effect();
  return result;
}

export function publish(tx: Tx, topic: string, event: LiveEvent): void {
  tx.afterCommit(() => tx.live.publish(topic, event));
}

/** For a change that no endpoint's `touches` covers, such as a follower's or a timeout's. */
export function touch(tx: Tx, restaurantId: string, ...names: SubjectName[]): void {
  tx.afterCommit(() => tx.live.hint(hintsOf(names, restaurantId)));
}

/** Has every open socket of this person checked again, on every instance. */
export function announceRightsChange(tx: Tx, userId: string): void {
  tx.afterCommit(() => tx.live.announceRightsChange(userId));
}

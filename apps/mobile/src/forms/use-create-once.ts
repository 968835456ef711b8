import { isProblem, isRefusal } from '@food-delivery/contract';
import { useState } from 'react';
import { randomId } from '../platform/random-id';

export interface Creation<Body, Made> {
  create: (body: Body, idempotencyKey: string) => Promise<Made>;
  /**
   * Gives the thing that an earlier try made the values that were typed since. `earlier` holds what
   * each try sent. Without this, the person is told that their first try stands.
   */
  correct?: (id: string, body: Body, earlier: Body[]) => Promise<Made>;
}

/** The tries to create one thing that have had no outcome yet. */
export interface Tries<Body> {
  key: string;
  sent: Body[];
  /** Known once the server has said that one of them arrived. */
  madeId?: string;
}

export interface TryKeeper<Body> {
  read: () => Tries<Body> | undefined;
  write: (tries: Tries<Body> | undefined) => void;
}

function inMemory<Body>(): TryKeeper<Body> {
  let kept: Tries<Body> | undefined;
  return { read: () => kept, write: (tries) => void (kept = tries) };
}

/** Keeps one idempotency key until the server has given an outcome, so that Save again makes one thing. */
export function useCreateOnce<Body>(keeper?: TryKeeper<Body>) {
  const [{ read, write }] = useState(keeper ?? inMemory<Body>);

  async function send<Made>(body: Body, creation: Creation<Body, Made>): Promise<Made> {
    const { create, correct } = creation;
    const tries = read() ?? { key: randomId(), sent: [] };
    write({ ...tries, sent: [...tries.sent, body] });
    if (tries.madeId && correct) return correct(tries.madeId, body, tries.sent);
    try {
      return await create(body, tries.key);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      write(undefined);
      if (!isProblem(error, 'idempotency-key-reused') || tries.sent.length === 0) throw error;
      // With no id, the earlier try was refused and made nothing.
      const madeId = error.document.resultId;
      if (madeId && !correct) throw error;
      if (madeId) write({ ...tries, madeId });
      return send(body, creation);
    }
  }

  return async <Made>(body: Body, creation: Creation<Body, Made>): Promise<Made> => {
    const made = await send(body, creation);
    write(undefined);
    return made;
  };
}

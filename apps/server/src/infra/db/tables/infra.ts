import type { ProblemDocument } from '@food-delivery/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface InfraTables {
  installation: {
    isOnlyRow: Generated<true>;
    country: string;
    currency: string;
    tokenSecret: string;
    webhookToken: string;
  };
  outbox: {
    id: Generated<number>;
    kind: string;
    payload: object;
    attempts: Generated<number>;
    lastError: string | null;
    createdAt: Timestamp;
    dueAt: Timestamp | null;
  };
  idempotencyKeys: {
    userId: string;
    key: Buffer;
    fingerprint: Buffer;
    /** What the first request made or changed. Null if it was refused. */
    resultId: string | null;
    refusal: ProblemDocument | null;
    createdAt: Timestamp;
  };
  rateLimits: { key: string; tries: number; resetsAt: Timestamp };
}

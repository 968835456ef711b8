import type { EventEmitter } from 'node:events';
import type { OrderChange, StoredOrder } from '@food-delivery/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { AccessTokens } from './access-tokens';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/database';
import type { TransactionDb } from './db/run-transaction';
import type { Installation } from './installation';
import type { Instance } from './instance';
import type { LiveHub } from './live/hub';
import type { Notifier } from './notifier';
import type { PaymentProvider } from './payment-provider';

/** Everything that a feature may reach outside itself. It is passed, never looked up. */
export interface Services {
  config: Config;
  installation: Installation;
  instance: Instance;
  isDemo: boolean;
  db: Db;
  clock: Clock;
  log: FastifyBaseLogger;
  live: LiveHub;
  notifier: Notifier;
  payments: PaymentProvider;
  accessTokens: AccessTokens;
  followers: Followers;
  /** Emits a job's kind once one is committed, so that it runs now and not at the next poll. */
  newJobs: EventEmitter;
}

/**
 * The services inside one transaction: `db` is the transaction itself, so nothing can reach for the
 * pool and deadlock the embedded database. No outside call is made while one is open.
 */
export interface Tx extends Services {
  db: TransactionDb;
  now: Date;
  afterCommit: (effect: () => void) => void;
}

type Follower<Change> = (tx: Tx, change: Change) => Promise<void> | void;

/** How a change reaches the features that stand above the one that made it. */
export interface Followers {
  orderPlaced: Follower<StoredOrder>[];
  orderChanged: Follower<OrderChange>[];
  phoneChanged: Follower<{ id: string; name: string; phone: string }>[];
  /** Someone was removed from a restaurant, or is no longer a rider there. */
  riderStopped: Follower<{ restaurantId: string; riderId: string }>[];
}

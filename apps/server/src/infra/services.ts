import type { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type { AccessTokens } from './access-tokens';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/database';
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
  /** Emits a job's kind once one is committed, so that it runs now and not at the next poll. */
  newJobs: EventEmitter;
}

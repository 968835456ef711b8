import type { PaymentProviderName } from '@food-delivery/domain';
import type { Engine } from './cluster';
import type { TownSize } from './open-town';
import type { StormSize } from './storm';

/** The work of one engine. The sizes are those of each evening. */
export interface Plan extends TownSize, StormSize {
  engine: Engine;
  /** How online orders are paid, evening by evening. */
  evenings: PaymentProviderName[];
  acceptTimeoutSeconds: number;
  /** How many times faster the phones' timers run, so that less time is spent waiting to retry. */
  pace: number;
}

const short = { shops: 2, customers: 10, orders: 60, kills: 2, acceptTimeoutSeconds: 6, pace: 3 };
const evenings: PaymentProviderName[] = ['test', 'transfer', 'test', 'transfer'];

export const PLANS: Record<'short' | 'long', Plan[]> = {
  short: [
    { ...short, engine: 'postgres', evenings: ['test'], databaseRestarts: 1 },
    { ...short, engine: 'embedded', evenings: ['transfer'], databaseRestarts: 0 },
  ],
  long: [
    {
      engine: 'postgres',
      shops: 8,
      customers: 40,
      acceptTimeoutSeconds: 30,
      pace: 3,
      evenings,
      orders: 1_750,
      kills: 17,
      databaseRestarts: 4,
    },
    // On a busy machine, one connection cannot answer many phones within a shortened timeout.
    {
      engine: 'embedded',
      shops: 5,
      customers: 25,
      acceptTimeoutSeconds: 45,
      pace: 1,
      evenings,
      orders: 750,
      kills: 8,
      databaseRestarts: 0,
    },
  ],
};

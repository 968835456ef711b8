import type { Pool } from 'pg';
import { joinEmbedded, openEmbedded } from './embedded/open-embedded';
import { openPostgres } from './open-postgres';

export interface ConnectOptions {
  databaseUrl?: string;
  dataDir: string;
}

export interface Connection {
  pool: Pool;
  engine: 'postgres' | 'embedded';
  close: () => Promise<void>;
}

/** Opens PostgreSQL when there is a URL, and otherwise the embedded database in `dataDir`. */
export async function connect({ databaseUrl, dataDir }: ConnectOptions): Promise<Connection> {
  return databaseUrl
    ? { engine: 'postgres', ...(await openPostgres(databaseUrl)) }
    : { engine: 'embedded', ...(await openEmbedded(dataDir)) };
}

/** For operator commands: like `connect`, but shares the embedded database of a running server. */
export async function connectForTask(options: ConnectOptions): Promise<Connection> {
  const joined = options.databaseUrl ? undefined : await joinEmbedded(options.dataDir);
  return joined ? { engine: 'embedded', ...joined } : connect(options);
}

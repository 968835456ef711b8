import { startOwnPostgres } from '../../../../scripts/lib/start-postgres';
import { type RunningServer, startServer } from '../../../../scripts/lib/start-server';
import { connectForTask } from '../../src/infra/db/connect';
import { createDb, type Db } from '../../src/infra/db/database';

export type Engine = 'postgres' | 'embedded';
export type Cluster = Awaited<ReturnType<typeof startCluster>>;

export const WEBHOOK_TOKEN = 'the-webhook-token';

/** The built product: two instances on a PostgreSQL of their own, or one on the embedded database. */
export async function startCluster(engine: Engine, initialSettings: Record<string, string> = {}) {
  const postgres = engine === 'postgres' ? await startOwnPostgres() : undefined;
  const settings = {
    ...initialSettings,
    ...(postgres && { DATABASE_URL: postgres.url }),
    PAYMENT_WEBHOOK_TOKEN: WEBHOOK_TOKEN,
  };
  const start = () => startServer({ command: 'serve', settings });
  const [first, ...others] = await Promise.all([start(), ...(postgres ? [start()] : [])]);
  const servers = [first, ...others];
  const down = new Set<RunningServer>();
  let turn = 0;

  async function kill(server: RunningServer) {
    if (!server.isRunning()) throw new Error(`A server ended by itself:\n${server.output()}`);
    await server.stop('SIGKILL');
    down.add(server);
    await server.restart({ settings });
    down.delete(server);
  }

  async function inspect<Result>(read: (db: Db) => Promise<Result>): Promise<Result> {
    const connection = await connectForTask({ databaseUrl: postgres?.url, dataDir: first.dataDir });
    return read(createDb(connection.pool)).finally(connection.close);
  }

  return {
    first,
    servers,
    postgres,
    kill,
    inspect,
    /** As a load balancer would: each instance in turn, passing over one that is known to be down. */
    nextUrl() {
      const up = servers.filter((server) => !down.has(server));
      return (up[turn++ % up.length] ?? first).url;
    },
    async change(changes: Record<string, string>, maxFileBytes?: number) {
      Object.assign(settings, changes);
      await Promise.all(servers.map((server) => server.restart({ settings, maxFileBytes })));
    },
    async remove() {
      await Promise.all(servers.map((server) => server.remove()));
      postgres?.remove();
    },
  };
}

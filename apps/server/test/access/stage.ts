import path from 'node:path';
import { type Endpoint, endpoints, pathOf } from '@food-delivery/contract';
import { sql } from 'kysely';
import { buildApp } from '../../src/app';
import { demoRoutes } from '../../src/demo/routes';
import { registerLinkPages } from '../../src/features/discovery';
import { serveWebApp } from '../../src/infra/http/serve-web-app';
import { ROOT } from '../../../../scripts/lib/root';
import { setUpServer } from '../test-server';
import { accountExamples } from './account-examples';
import type { Cast, Person } from './cast';
import type { Request } from './example';
import { orderExamples } from './order-examples';
import { restaurantExamples } from './restaurant-examples';

const EXAMPLES = { ...accountExamples, ...orderExamples, ...restaurantExamples };

export function endpointOf(row: string): Endpoint {
  return endpoints[row.split(':')[0] as keyof typeof endpoints];
}

export function exampleOf(row: string, cast: Cast, caller: Person) {
  const example = EXAMPLES[row];
  if (!example) throw new Error(`${row} has no example request.`);
  return example(cast, caller);
}

/** A server with every route that any command serves, which also notes each committed write. */
export function setUpStage(settings: NodeJS.ProcessEnv = {}) {
  let app: Awaited<ReturnType<typeof buildApp>>;
  let url = '';
  afterAll(() => app.close());
  const server = setUpServer({ MAX_WAITING_ORDERS: '100000', ...settings });

  beforeAll(async () => {
    const webRoot = path.join(ROOT, 'apps/mobile/public');
    app = await buildApp(server.services, demoRoutes);
    await serveWebApp(app, webRoot);
    registerLinkPages(app, server.services, webRoot);
    url = await app.listen({ host: '127.0.0.1', port: 0 });
    await sql.raw(NOTE_WRITES).execute(server.services.db);
  });

  /** The tables written since the last call. Counted tries are forgotten, so no rate is reached. */
  async function takeWrites() {
    const { rows } = await sql<{ name: string }>`
      with tries as (delete from rate_limits) delete from writes returning name`.execute(
      server.services.db,
    );
    return [...new Set(rows.map(({ name }) => name))];
  }

  async function call(endpoint: Endpoint, request: Request, cast: Cast, caller: Person) {
    const { body, file, query = {} } = request;
    const params = { restaurantId: cast.shop.id, ...request.params };
    const pairs = Object.entries(query).flatMap(([name, values]) =>
      [values ?? []].flat().map((value): [string, string] => [name, value as string]),
    );
    const form = new FormData();
    if (file) form.set('file', new Blob([new Uint8Array(file)]), 'file');
    const json = typeof body === 'string' ? body : JSON.stringify(body);

    const search = new URLSearchParams(pairs).toString();
    const response = await fetch(`${url}${pathOf(endpoint, { params })}?${search}`, {
      method: endpoint.method,
      headers: {
        ...(caller.token() && { authorization: `Bearer ${caller.token()}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...request.headers,
      },
      body: file ? form : json,
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, text, body: isJson ? JSON.parse(text) : undefined };
  }

  return { server, url: () => url, call, takeWrites };
}

/** A write that is rolled back takes its note with it. */
const NOTE_WRITES = /* sql */ `do $$ declare watched text; begin
  create table writes (name text);
  create function note_write() returns trigger language plpgsql
    as 'begin insert into writes values (tg_table_name); return null; end';
  for watched in select tablename from pg_tables
    where schemaname = current_schema and tablename not in ('writes', 'rate_limits')
  loop
    execute format('create trigger noted after insert or update or delete on %I
      for each row execute function note_write()', watched);
  end loop;
end $$`;

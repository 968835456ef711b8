import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set for each project in jest.config.mjs. */
declare const TEST_ENGINE: 'postgres' | 'embedded';

interface TestDatabase {
  databaseUrl?: string;
  dataDir: string;
  remove: () => Promise<void>;
}

/** An empty database of the current Jest project's engine, to pass to `connect`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'food-delivery-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });

  if (TEST_ENGINE === 'embedded') {
    await cp(fromGlobalSetup('TEST_DATA_TEMPLATE'), dataDir, { recursive: true });
    return { dataDir, remove: removeFolder };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(fromGlobalSetup('TEST_DATABASE_URL'));
  url.pathname = name;
  async function remove() {
    await administer(`drop database ${name} with (force)`);
    await removeFolder();
  }
  return { databaseUrl: url.href, dataDir, remove };
}

async function administer(statement: string) {
  const client = new pg.Client(fromGlobalSetup('TEST_DATABASE_URL'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function fromGlobalSetup(name: string) {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: run this test through jest.config.mjs.`);
  return value;
}

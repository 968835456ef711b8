// Records the schema that this version makes, so that tests hold every later version to it.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { migrationChecksums, releaseFile } from '../apps/server/test/releases';
import { version } from '../package.json';
import { buildStale } from './build/build-stale';
import { findPostgres } from './lib/find-postgres';
import { findProgram } from './lib/find-program';
import { runScript } from './lib/run-script';
import { startPostgres } from './lib/start-postgres';
import { startServer } from './lib/start-server';

/** Comments, psql's own commands, and settings that would outlast the dump on its connection. */
const NOT_SCHEMA = /^(--|\\|SET |SELECT pg_catalog\.set_config|$)/;

/** A release is pinned once. */
const NEVER_REPLACE = { flag: 'wx' };

runScript(async () => {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN.');
  await buildStale(['server']);
  const url = await startPostgres();
  const server = await startServer({ command: 'serve', settings: { DATABASE_URL: url } });
  await server.remove();

  // The only rows kept are those that say which migrations have run.
  const options = ['--no-owner', '--no-privileges', '--inserts'];
  const dump = execFileSync(
    findProgram('pg_dump', [programs]) ?? 'pg_dump',
    [...options, '--exclude-table-data=installation', url],
    { encoding: 'utf8' },
  );
  const schema = dump.split('\n').filter((line) => !NOT_SCHEMA.test(line));
  const checksums = JSON.stringify(migrationChecksums(), null, 2);
  await writeFile(releaseFile(version, 'schema.sql'), `${schema.join('\n')}\n`, NEVER_REPLACE);
  await writeFile(releaseFile(version, 'migrations.json'), `${checksums}\n`, NEVER_REPLACE);
  console.log(`Pinned ${version}. Commit the new files in apps/server/test/releases.`);
});

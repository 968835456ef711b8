import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { contentsOf, fillTown } from '../../../test/backup';
import { createTestDatabase } from '../../../test/database';
import { setUpServer, startTestServer } from '../../../test/test-server';
import { assertDatabaseExists } from '../../cli/with-database';
import { readConfig } from '../config';
import { connect, connectForTask } from '../db/connect';
import { migrate } from '../db/migrate';
import { transact } from '../transaction';
import { backUp } from './back-up';
import { readBackupFile } from './read-file';
import { restore } from './restore';

const server = setUpServer();
const inFolder = (name: string) => path.join(server.database.dataDir, name);

async function backUpTo(file: string, signal?: AbortSignal) {
  const connection = await connectForTask(server.database);
  await backUp(connection, file, signal).finally(connection.close);
  return file;
}

let sound: Buffer;
beforeAll(async () => {
  await fillTown(server);
  sound = readFileSync(await backUpTo(inFolder('sound')));
});

function saved(content: Buffer | string) {
  writeFileSync(inFolder('changed'), content);
  return inFolder('changed');
}

const linesOf = (backup: Buffer) => gunzipSync(backup).toString().trimEnd().split('\n');

/** A file with a right checksum and other contents. */
function forged(change: (line: string) => string) {
  const lines = linesOf(sound).slice(0, -1).map(change);
  const sha256 = createHash('sha256').update(lines.join('')).digest('hex');
  return saved(gzipSync([...lines, JSON.stringify({ sha256 })].join('\n')));
}

test('a backup shows one moment, while the server goes on writing', async () => {
  // Each transaction writes to a table that is saved early and to one that is saved late.
  const writePair = (key: string) =>
    transact(server.services, async ({ db, now }) => {
      const code = { email: key, codeHash: '', expiresAt: now };
      await db.insertInto('emailCodes').values(code).execute();
      await db.insertInto('rateLimits').values({ key, tries: 1, resetsAt: now }).execute();
    });
  await writePair('pair-0');
  const progress = { isDone: false };
  const backup = backUpTo(inFolder('busy')).finally(() => (progress.isDone = true));
  let written = 1;
  while (!progress.isDone) await writePair(`pair-${written++}`);

  const pairs: Record<string, number> = {};
  for await (const entry of readBackupFile(await backup)) {
    if (!('table' in entry)) continue;
    const count = entry.rows.filter(([key]) => key?.startsWith('pair-')).length;
    if (count > 0) pairs[entry.table] = (pairs[entry.table] ?? 0) + count;
  }
  expect(pairs).toEqual({ email_codes: pairs.rate_limits, rate_limits: expect.any(Number) });
  expect(pairs.rate_limits).toBeLessThan(written);
  expect(
    (await sql`select from pg_cursors where is_holdable`.execute(server.services.db)).rows,
  ).toEqual([]);
});

test('a backup replaces an earlier one only when it is whole, and never another file', async () => {
  await expect(backUpTo(saved(sound), AbortSignal.abort())).rejects.toThrow('aborted');
  expect(readFileSync(inFolder('changed'))).toEqual(sound);

  const earlier = await backUpTo(saved(sound));
  expect(readFileSync(earlier)).not.toEqual(sound);

  await expect(backUpTo(saved('My notes'))).rejects.toThrow('exists and is not a backup');
  expect(readFileSync(inFolder('changed'), 'utf8')).toBe('My notes');
  expect(readdirSync(inFolder('.')).filter((name) => name.endsWith('.partial'))).toEqual([]);
});

test('a folder with no database is refused, and not given one', () => {
  const config = readConfig({ DATA_DIR: inFolder('typo') });
  expect(() => assertDatabaseExists(config)).toThrow(/^There is no database in .*typo\./);
});

test.each<[string, () => string, RegExp]>([
  ['empty', () => saved(''), /not a backup/],
  ['something else', () => saved(gzipSync('name,price\n')), /not a backup/],
  ['cut short', () => saved(sound.subarray(0, -4)), /is damaged/],
  [
    'changed in one bit',
    () =>
      saved(Buffer.from(sound.map((byte, at) => (at === sound.length - 200 ? byte ^ 1 : byte)))),
    /is damaged/,
  ],
  ['missing a line', () => saved(gzipSync(linesOf(sound).toSpliced(2, 1).join('\n'))), /checksum/],
  ['missing its end', () => saved(gzipSync(linesOf(sound).slice(0, -1).join('\n'))), /checksum/],
  [
    'of a newer schema',
    () => forged((line) => line.replace('"schema":"0', '"schema":"9')),
    /newer release/,
  ],
  [
    'of a newer format',
    () => forged((line) => line.replace('backup-1', 'backup-2')),
    /newer release/,
  ],
])('a file that is %s is refused before any database is opened', async (_name, file, message) => {
  const open = jest.fn();
  await expect(restore(file(), open)).rejects.toThrow(message);
  expect(open).not.toHaveBeenCalled();
});

test('a restore leaves nothing when it fails, needs a stopped and unused server, and happens once', async () => {
  const target = await createTestDatabase();
  const restoreFrom = (file: string) => restore(file, () => connect(target));
  try {
    const noOwners = forged((line) => line.replace('{"table":"users"', '{"table":"others"'));
    await expect(restoreFrom(noOwners)).rejects.toThrow('violates foreign key');
    expect(await contentsOf(target)).toEqual({ '(sequences)': [], '(foreign keys)': [] });

    const started = await startTestServer(target);
    await expect(restoreFrom(inFolder('sound')).finally(started.stop)).rejects.toThrow(/is using/);

    const extra = '"tables":[{"name":"my_notes","columns":["note"]},';
    const withExtra = forged((line) => line.replace('"tables":[', extra));
    expect(await restoreFrom(withExtra)).toMatchObject({ leftOut: ['my_notes'] });

    const restored = await contentsOf(target);
    expect(restored.installation).toEqual((await contentsOf(server.database)).installation);
    await expect(restoreFrom(inFolder('sound'))).rejects.toThrow('This database has data.');
    expect(await contentsOf(target)).toEqual(restored);
  } finally {
    await target.remove();
  }
});

test('a database from a newer release is refused', async () => {
  const { db } = server.services;
  await sql`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00Z')`.execute(db);

  await expect(migrate(db)).rejects.toThrow(
    /^This database is from a newer release \(schema 9999-later\)/,
  );
  await sql`delete from kysely_migration where name = '9999-later'`.execute(db);
});

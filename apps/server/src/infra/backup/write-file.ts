import { createHash, randomBytes } from 'node:crypto';
import { open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { StartupError } from '../startup-error';
import type { End, Entry } from './format';
import { isBackup } from './read-file';

const OWNER_ONLY = 0o600;

/** The file gets its name only once all of it is on disk, so a failure spares an earlier backup. */
export async function writeBackupFile(
  file: string,
  entries: AsyncIterable<Entry>,
  signal?: AbortSignal,
) {
  await assertReplaceable(file);
  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`;
  try {
    const handle = await open(draft, 'wx', OWNER_ONLY);
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await pipeline(toLines(entries), gzip, handle.createWriteStream(), { signal });
    await flush(draft, 'r+');
    await rename(draft, file);
    if (process.platform !== 'win32') await flush(path.dirname(file), 'r');
  } finally {
    await rm(draft, { force: true });
  }
}

async function assertReplaceable(file: string) {
  const existing = await stat(file).catch(() => undefined);
  if (!existing || (existing.isFile() && (existing.size === 0 || (await isBackup(file))))) return;
  throw new StartupError(`${file} exists and is not a backup. Choose another name.`);
}

async function* toLines(entries: AsyncIterable<Entry>) {
  const hash = createHash('sha256');
  for await (const entry of entries) {
    const line = JSON.stringify(entry);
    hash.update(line);
    yield `${line}\n`;
  }
  yield `${JSON.stringify({ sha256: hash.digest('hex') } satisfies End)}\n`;
}

async function flush(target: string, flags: string) {
  const handle = await open(target, flags);
  await handle.sync().finally(() => handle.close());
}

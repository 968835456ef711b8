import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { describeFailure } from '../db/describe-failure';
import { StartupError } from '../startup-error';
import { type End, type Entry, FORMAT, type Header } from './format';

const FORMAT_PREFIX = '{"format":"food-delivery-backup-';

function unzip(file: string): AsyncIterable<string> {
  // A failure at either end reaches whoever reads the text.
  return pipeline(createReadStream(file), createGunzip(), () => undefined).setEncoding('utf8');
}

/** Not `readline`, which reads ahead of a slow consumer and splits at separators inside JSON. */
async function* linesOf(file: string) {
  let unfinished = '';
  for await (const text of unzip(file)) {
    const lines = text.split('\n');
    lines[0] = unfinished + (lines[0] ?? '');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished) yield unfinished;
}

/** Whether it starts as a backup does, whatever its release and the state of the rest. */
export async function isBackup(file: string): Promise<boolean> {
  try {
    for await (const text of unzip(file)) return text.startsWith(FORMAT_PREFIX);
  } catch {
    // What cannot be unzipped is no backup.
  }
  return false;
}

/** Damage may show only at the end, so nothing that was read can be trusted before then. */
export async function* readBackupFile(file: string): AsyncGenerator<Entry> {
  const hash = createHash('sha256');
  let isWhole = false;
  try {
    for await (const line of linesOf(file)) {
      const entry = JSON.parse(line) as Entry | End;
      isWhole = 'sha256' in entry && entry.sha256 === hash.copy().digest('hex');
      hash.update(line);
      if (!('sha256' in entry)) yield entry;
    }
    if (!isWhole) throw new Error('its checksum is missing or wrong');
  } catch (error) {
    // A parser's message quotes the text, which holds people's details.
    const cause = error instanceof SyntaxError ? 'a line is garbled' : describeFailure(error);
    throw new StartupError(`${file} is damaged: ${cause}. Nothing was changed.`);
  }
}

/** Reads the whole file, and returns its header if it is sound. */
export async function verifyBackupFile(file: string): Promise<Header> {
  let header: Header | undefined;
  if (await isBackup(file)) {
    for await (const entry of readBackupFile(file)) if ('format' in entry) header = entry;
  }
  if (!header) throw new StartupError(`${file} is damaged, or not a backup. Nothing was changed.`);
  if ((header.format as string) !== FORMAT) throw fromNewerRelease(header);
  return header;
}

export function fromNewerRelease({ release }: Header) {
  return new StartupError(
    `This backup is from a newer release, ${release}. Upgrade food-delivery first.`,
  );
}

import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from './root';

/** A digest of the names and contents of these files and folders, given from the top folder. */
export async function hashFiles(inputs: string[], ignored?: RegExp): Promise<string> {
  const hash = createHash('sha256');
  async function add(name: string) {
    if (ignored?.test(name)) return;
    const location = path.join(ROOT, name);
    if ((await stat(location)).isDirectory()) {
      for (const child of (await readdir(location)).sort()) await add(`${name}/${child}`);
    } else {
      hash.update(`${name}\0`).update(await readFile(location));
    }
  }
  for (const input of inputs) await add(input);
  return hash.digest('hex').slice(0, 16);
}

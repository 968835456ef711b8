import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT } from '../lib/root';
import { npm, run } from '../lib/run';

const COMPRESSIBLE = /\.(css|html|ico|js|json|mjs|svg|ttf|txt|wav|webmanifest)$/;

export async function buildWeb() {
  if (!(await run(npm('run', 'build:web', '-w', 'apps/mobile')))) {
    throw new Error('The web app did not build.');
  }
  const target = path.join(ROOT, 'dist/web');
  const names = await readdir(target, { recursive: true });
  const compressible = names.filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(compressible.map((name) => precompress(path.join(target, name))));
}

// Compressing once here allows the slowest, smallest setting, and costs the server nothing.
async function precompress(file: string) {
  const contents = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(contents));
  await writeFile(`${file}.gz`, await promisify(gzip)(contents, { level: 9 }));
}

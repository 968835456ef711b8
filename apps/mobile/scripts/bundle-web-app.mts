import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { minify } from '@swc/core';
import { build, type Metafile } from 'esbuild';
import { APP_DIR, webAppOptions } from './web-app-options.mjs';

/** SWC reuses the same few names in every function, which compresses 9 KB better than esbuild's. */
async function shortenNames(script: string) {
  const source = await readFile(script, 'utf8');
  const { code } = await minify(source, { module: true, mangle: true, compress: false });
  await writeFile(script, code);
}

/** Bundles the app for a release, and returns the list of what it wrote. */
export async function bundleWebApp(webDir: string): Promise<Metafile> {
  const { metafile } = await build(webAppOptions(webDir, 'production'));
  const scripts = Object.keys(metafile.outputs).filter((output) => output.endsWith('.js'));
  await Promise.all(scripts.map((script) => shortenNames(path.resolve(APP_DIR, script))));
  return metafile;
}

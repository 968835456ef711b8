import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../lib/root';

const SWAGGER_UI_FILES = 'node_modules/@fastify/swagger-ui/static';
const SHEBANG = '#!/usr/bin/env node\n';

// Bundled CommonJS libraries still call `require` for Node's own modules.
const REQUIRE_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export const serverOptions = (outdir: string): BuildOptions => ({
  absWorkingDir: ROOT,
  entryPoints: {
    cli: 'apps/server/src/cli/main.ts',
    'database-worker': 'apps/server/src/infra/db/embedded/worker.ts',
    'menu-reader': 'apps/server/src/features/menu/import/reader/main.ts',
  },
  outdir,
  outExtension: { '.js': '.mjs' },
  // Chunks sit beside the entries, so `import.meta.url` leads to the same files from any of them.
  chunkNames: '[name]-[hash]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  banner: { js: REQUIRE_BANNER },
  // These load native code or WebAssembly from their own folders.
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});

export const copyApiReference = (outdir: string) =>
  cp(path.join(ROOT, SWAGGER_UI_FILES), path.join(outdir, 'api-reference'), { recursive: true });

export async function buildServer() {
  const outdir = path.join(ROOT, 'dist');
  const { outputFiles } = await build({ ...serverOptions(outdir), write: false });

  await copyApiReference(outdir);
  const oldChunks = (await readdir(outdir)).filter((name) => name.endsWith('.mjs'));
  await Promise.all(oldChunks.map((name) => rm(path.join(outdir, name))));
  for (const file of outputFiles) {
    if (path.basename(file.path) === 'cli.mjs') {
      await writeFile(file.path, SHEBANG + file.text.replace(SHEBANG, ''), { mode: 0o755 });
    } else {
      await writeFile(file.path, file.contents);
    }
  }
}

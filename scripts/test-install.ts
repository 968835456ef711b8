// Installs the product as its operators do, outside the checkout, and orders from each install.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { name, version } from '../package.json';
import { exercise } from './install-check/exercise';
import { ROOT } from './lib/root';
import { npm } from './lib/run';
import { runScript } from './lib/run-script';

// expo-server-sdk is not one: it is the server's HTTP client for push, and depends on none of them.
const BUILD_TOOLS =
  /(^|node_modules\/)(@?expo(?!-server-sdk$)|react|metro|esbuild|typescript|tsx)[^/]*$/;

function runNpm(cwd: string, ...args: string[]) {
  const [program, ...rest] = npm(...args);
  execFileSync(program, rest, { cwd, stdio: ['ignore', 'inherit', 'inherit'] });
}

const SOURCES: Record<string, (folder: string) => string[]> = {
  tarball(folder) {
    runNpm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return [path.join(folder, `${name}-${version}.tgz`)];
  },
  // Without --install-links, npm leaves a link to a clone that it then deletes.
  git: () => ['--install-links', `git+${pathToFileURL(ROOT).href}`],
};

runScript(async () => {
  const asked = process.argv.slice(2);
  assert.ok(
    asked.every((source) => source in SOURCES),
    'Choose from: tarball, git.',
  );
  const top = await mkdtemp(path.join(tmpdir(), 'food-delivery-install-'));
  try {
    for (const [source, specify] of Object.entries(SOURCES)) {
      if (asked.length > 0 && !asked.includes(source)) continue;
      console.log(`\n== ${source}, on Node ${process.version} ==`);
      const prefix = path.join(top, source);
      await mkdir(prefix);
      runNpm(prefix, 'install', '--global', '--prefix', prefix, '--no-audit', ...specify(prefix));

      const installed = path.join(prefix, 'lib/node_modules', name, 'node_modules');
      const files = await readdir(installed, { recursive: true });
      assert.deepEqual(
        files.filter((file) => BUILD_TOOLS.test(file)),
        [],
      );
      await exercise(path.join(prefix, 'bin/food-delivery'));
    }
  } finally {
    await rm(top, { recursive: true, force: true });
  }
});

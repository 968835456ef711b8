// npm runs this before it packs the project, for `npm pack` and for an install from a git URL.
// Nothing may be installed yet, so it is plain JavaScript and imports only Node itself.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import path from 'node:path';

const { INIT_CWD = '.', npm_command: command = '', npm_config_global: global } = process.env;

// npm also runs it after every install in a checkout, where a build would only be a delay.
const isInCheckout = `${realpathSync(INIT_CWD)}${path.sep}`.startsWith(process.cwd() + path.sep);
const isShipping = !isInCheckout || global === 'true' || ['pack', 'publish'].includes(command);

// npm hands its own options down, and these would send the build's tools elsewhere or nowhere.
const OUTER_OPTIONS =
  /^npm_config_(global|location|prefix|omit|production|dry_run|json|install_links)$/i;

// Without this option, npm links a global install to a clone and deletes the clone midway.
const isFromGit = '_PACOTE_NO_PREPARE_' in process.env;
if (isFromGit && global === 'true' && process.env.npm_config_install_links !== 'true') {
  console.error('To install from git with --global, add --install-links.');
  process.exitCode = 1;
} else if (isShipping) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !OUTER_OPTIONS.test(name)),
  );
  // Standard output stays npm's, for those who read the tarball's name from it.
  const { status } = spawnSync('npm run build', { shell: true, env, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}

// Runs a throwaway PostgreSQL cluster: prints its URL, and removes it when standard input closes.
// That happens however the parent process ends, so even a killed test run leaves nothing behind.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { findPostgres } from './lib/find-postgres';
import { freePort } from './lib/free-port';

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function keepCluster(programs: string) {
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'food-delivery-postgres-'));
  const run = (program: string, ...args: string[]) =>
    execFileSync(path.join(programs, program), ['--pgdata=data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  try {
    if (user) chownSync(folder, user.uid, user.gid);
    const password = randomUUID();
    writeFileSync(path.join(folder, 'password'), password);
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
    run('initdb', ...access, '--encoding=UTF8', '--no-locale', '--no-sync');

    const port = await freePort();
    const settings = [
      `port = ${port}`,
      "listen_addresses = '127.0.0.1'",
      "unix_socket_directories = ''",
      'max_connections = 300',
      'fsync = off',
    ];
    writeFileSync(path.join(folder, 'data', 'postgresql.auto.conf'), settings.join('\n'));
    run('pg_ctl', '--log=log', '--wait', 'start');
    console.log(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
    await text(process.stdin);
  } finally {
    if (existsSync(path.join(folder, 'data', 'postmaster.pid'))) {
      run('pg_ctl', '--mode=immediate', '--wait', 'stop');
    }
    rmSync(folder, { recursive: true, force: true });
  }
}

const programs = findPostgres();
if (programs) {
  void keepCluster(programs);
} else {
  console.error('PostgreSQL was not found. Install it, or set POSTGRES_BIN or TEST_DATABASE_URL.');
  process.exitCode = 1;
}

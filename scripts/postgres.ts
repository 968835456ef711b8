// Runs a throwaway PostgreSQL cluster: prints its URL, and removes it when standard input closes.
// That happens however the parent process ends, so even a killed test run leaves nothing behind.
// Until then it obeys the lines `stop` and `start [MAX_FILE_BYTES]`, and answers each with a line.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { findPostgres } from './lib/find-postgres';
import { freePort } from './lib/free-port';
import { limitFiles } from './lib/limit-files';

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function keepCluster(programs: string) {
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'food-delivery-postgres-'));
  function run(program: string, args: string[], maxFileBytes?: number) {
    const [file, ...rest] = limitFiles(
      [path.join(programs, program), '--pgdata=data', ...args],
      maxFileBytes,
    );
    execFileSync(file, rest, { ...user, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  const start = (maxFileBytes?: number) =>
    run('pg_ctl', ['--log=log', '--wait', 'start'], maxFileBytes);
  function stop() {
    const isRunning = () => existsSync(path.join(folder, 'data', 'postmaster.pid'));
    try {
      if (isRunning()) run('pg_ctl', ['--mode=immediate', '--wait', 'stop']);
    } catch (error) {
      // A cluster that cannot write ends by itself, and may have done so just now.
      if (isRunning()) throw error;
    }
  }

  try {
    if (user) chownSync(folder, user.uid, user.gid);
    const password = randomUUID();
    writeFileSync(path.join(folder, 'password'), password);
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
    run('initdb', [...access, '--encoding=UTF8', '--no-locale', '--no-sync']);

    const port = await freePort();
    const settings = [
      `port = ${port}`,
      "listen_addresses = '127.0.0.1'",
      "unix_socket_directories = ''",
      'max_connections = 300',
      'fsync = off',
    ];
    writeFileSync(path.join(folder, 'data', 'postgresql.auto.conf'), settings.join('\n'));
    start();
    console.log(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
    for await (const line of createInterface(process.stdin)) {
      const [request, maxFileBytes] = line.split(' ');
      if (request === 'stop') stop();
      else start(maxFileBytes ? Number(maxFileBytes) : undefined);
      console.log('done');
    }
  } finally {
    stop();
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

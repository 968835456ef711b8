import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { databaseAddress, isListening, lockAddress, reachSockets } from './socket-address';

// A process claims the folder by listening on a socket in `run/<its id>/`, and owns the folder if
// no other claim answers after that. The system closes the socket however the process ends, so
// there is no expiry to wait for after a kill, and a paused process never loses its claim.

const ATTEMPTS = 5;
const DATABASE_START_POLL_MS = 100;

type Claims = Awaited<ReturnType<typeof openClaims>>;

export async function lockFolder(dataDir: string) {
  const claims = await openClaims(dataDir);
  try {
    for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
      const claim = await claimAlone(claims);
      if (claim) return { host: claim.host, release: () => claim.withdraw().then(claims.release) };
      // Two processes that start together see each other and both withdraw. Chance parts them.
      await sleep(randomInt(20, 150));
    }
    throw new Error('another process is using it; stop that one or set another DATA_DIR');
  } catch (error) {
    await claims.release();
    throw error;
  }
}

/** Finds the database of the folder's owner, waiting for it if the owner is still starting. */
export async function findRunningDatabase(dataDir: string) {
  const claims = await openClaims(dataDir);
  for (;;) {
    const owner = (await claims.list()).find((claim) => claim.isAlive);
    if (!owner) break;
    if (await isListening(databaseAddress(owner.host))) {
      return { host: owner.host, release: claims.release };
    }
    await sleep(DATABASE_START_POLL_MS);
  }
  await claims.release();
  return undefined;
}

async function openClaims(dataDir: string) {
  const folder = path.join(dataDir, 'run');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // The database's socket asks for no password, so this folder's mode is what keeps others out.
  await chmod(folder, 0o700);
  const { prefix, release } = await reachSockets(folder);
  const locate = (id: string) => ({ folder: path.join(folder, id), host: `${prefix}/${id}` });

  async function list() {
    const claims = (await readdir(folder)).map(locate);
    return Promise.all(
      claims.map(async (claim) => ({
        ...claim,
        isAlive: await isListening(lockAddress(claim.host)),
      })),
    );
  }
  return { locate, list, release };
}

async function claimAlone(claims: Claims) {
  const { folder, host } = claims.locate(randomBytes(4).toString('hex'));
  await mkdir(folder);
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(lockAddress(host)), 'listening');
  async function withdraw() {
    await once(server.close(), 'close');
    await removeClaim(folder);
  }

  const others = (await claims.list()).filter((claim) => claim.host !== host);
  if (others.some((claim) => claim.isAlive)) {
    await withdraw();
    return undefined;
  }
  await Promise.all(others.map((claim) => removeClaim(claim.folder)));
  return { host, withdraw };
}

const removeClaim = (folder: string) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

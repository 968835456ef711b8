import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';

/** No TCP port is opened: `pg` only uses this number to spell the socket's name. */
export const SOCKET_PORT = 5432;

// macOS allows 103 bytes for a socket's path, and ours add 23 to the folder's.
const LONGEST_FOLDER_BYTES = 80;

export const databaseAddress = (host: string) => `${host}/.s.PGSQL.${SOCKET_PORT}`;
export const lockAddress = (host: string) => `${host}/lock`;

/** A prefix under which this process can reach the sockets that belong to `folder`. */
export async function reachSockets(folder: string) {
  const nothingToRelease = () => Promise.resolve();
  if (process.platform === 'win32') {
    // Windows has named pipes instead. By default only their creator and administrators may write.
    return { prefix: '//./pipe/food-delivery', release: nothingToRelease };
  }
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER_BYTES) {
    return { prefix: folder, release: nothingToRelease };
  }
  // The sockets stay in the folder, where every process finds them. Only the way there is shorter.
  const shortcut = await mkdtemp('/tmp/food-delivery-');
  const prefix = path.join(shortcut, 'run');
  await symlink(folder, prefix);
  return { prefix, release: () => rm(shortcut, { recursive: true, force: true }) };
}

export function isListening(address: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(address, () => {
      socket.destroy();
      resolve(true);
    });
    // Any other failure, such as a full backlog, does not prove that the listener has gone.
    socket.on('error', ({ code }: NodeJS.ErrnoException) => {
      resolve(!['ECONNREFUSED', 'ENOENT', 'ENOTDIR'].includes(code ?? ''));
    });
  });
}

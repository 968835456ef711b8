// Loaded first in every thread of a database process. Records each fsync, and injects one fault.
import fs from 'node:fs';
import path from 'node:path';
import { isMainThread } from 'node:worker_threads';
import type { Fault } from './start';

const dataDir = String(process.env.DATA_DIR);
const fault = process.env.FAULT as Fault | undefined;
const { fsyncSync, writeSync } = fs;

fs.fsyncSync = (descriptor) => {
  if (fault === 'failing-disk' && fs.existsSync(path.join(dataDir, 'disk-has-failed'))) {
    throw new Error('EIO: i/o error, fsync');
  }
  fsyncSync(descriptor);
  fs.appendFileSync(path.join(dataDir, 'flushed-inodes'), `${fs.fstatSync(descriptor).ino}\n`);
};

if (fault === 'kill-while-writing') {
  let writes = 0;
  fs.writeSync = (...args: unknown[]) => {
    writes += 1;
    if (writes === 600) process.kill(process.pid, 'SIGKILL');
    return Reflect.apply(writeSync, fs, args);
  };
}

if (fault === 'fast-intervals' && isMainThread) {
  globalThis.setInterval = new Proxy(setInterval, {
    apply: (original, _, [callback, delay]) => original(callback, delay / 100),
  });
}

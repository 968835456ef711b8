import { fork } from 'node:child_process';
import { Problem, problem } from '@food-delivery/contract';
import pLimit from 'p-limit';
import type { ReaderReply, Reading, ReadRequest } from './reading';

const MAX_HEAP_MB = 256;
const TIME_LIMIT_MS = 15_000;
const UNCAUGHT_EXCEPTION = 1;

const inTurn = pLimit(2);

/**
 * Reads a file in a process of its own, so that it holds up no other request. A thread would not
 * do: a few bytes of workbook can ask for gigabytes at once, which aborts the thread's process.
 */
export const readApart = (request: ReadRequest) => inTurn(() => runReader(request));

function runReader(request: ReadRequest): Promise<Reading> {
  const reader = fork(new URL('./menu-reader.mjs', import.meta.url), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIME_LIMIT_MS,
  });
  return new Promise<Reading>((resolve, reject) => {
    reader.on('error', reject);
    reader.on('exit', (code) =>
      reject(
        code === UNCAUGHT_EXCEPTION
          ? new Error('The menu reader could not start')
          : problem('file-too-complex'),
      ),
    );
    reader.on('message', (reply: ReaderReply) => {
      if ('reading' in reply) resolve(reply.reading);
      else reject('refusal' in reply ? new Problem(reply.refusal) : reply.failure);
    });
    reader.send(request);
  }).finally(() => reader.kill());
}

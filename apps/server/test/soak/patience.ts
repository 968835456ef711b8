import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';

const POLL_MS = 50;
/** Only a run that is stuck waits this long, however slow the machine. */
const PATIENCE_MS = 180_000;

export async function until(what: string, isDone: () => boolean | Promise<boolean>) {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(POLL_MS);
  }
}

/** Each phone has its own copy of the contract's classes, so `isRefusal` would know none of them. */
const isRefused = (error: unknown) =>
  error instanceof Error && 'status' in error && Number(error.status) < 500 && error.status !== 401;

/** Tries again until the server has decided. Undefined is a refusal. */
export async function insist<Reply>(request: () => Promise<Reply>): Promise<Reply | undefined> {
  let reply: Reply | undefined;
  let lastFailure: unknown;
  await until('a request is answered', () =>
    request().then(
      (answer) => ((reply = answer), true),
      (error: unknown) => isRefused((lastFailure = error)) || sleep(300, false),
    ),
  ).catch((cause: unknown) => {
    throw new Error(`A request was never answered: ${inspect(lastFailure)}`, { cause });
  });
  return reply;
}

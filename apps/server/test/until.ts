import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 25;
const MAX_POLLS = 2_000;

/** Waits for something that happens in the background and sends no signal. */
export async function until(isTrue: () => boolean | Promise<boolean>): Promise<void> {
  for (let polls = 0; !(await isTrue()); polls += 1) {
    if (polls === MAX_POLLS) throw new Error(`This never came true: ${isTrue.toString()}`);
    await sleep(POLL_MS);
  }
}

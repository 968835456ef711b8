import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from './services';

/** In a rush, jobs gather between runs, and one batch costs little more than one job. */
const PAUSE_MS = 50;

/** Work that every instance repeats. It must be safe for several to run it at once. */
export interface Routine {
  name: string;
  everySeconds: number;
  run: (services: Services) => Promise<void>;
}

/** Runs a routine now, on its interval and when a job of its name is committed; never twice at once. */
export function startRoutine(routine: Routine, services: Services): () => Promise<void> {
  let running: Promise<void> | undefined;
  let isWanted = false;

  async function runWhileWanted() {
    for (let runs = 0; isWanted; runs += 1) {
      if (runs > 0) await sleep(PAUSE_MS);
      isWanted = false;
      await routine.run(services).catch((error: unknown) => {
        services.log.error({ err: error, routine: routine.name }, 'A routine failed');
      });
    }
    running = undefined;
  }

  function wake() {
    isWanted = true;
    running ??= runWhileWanted();
  }

  const timer = setInterval(wake, routine.everySeconds * 1000);
  services.newJobs.on(routine.name, wake);
  wake();

  return async function stop() {
    clearInterval(timer);
    services.newJobs.off(routine.name, wake);
    isWanted = false;
    await running;
  };
}

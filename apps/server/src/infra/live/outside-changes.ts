import { hintsOf, type SubjectName } from '@food-delivery/contract';
import type { Db } from '../db/database';
import { jobRunner } from '../outbox/job-runner';
import { defineJob } from '../outbox/jobs';

interface Change {
  restaurantId: string;
  touches: SubjectName[];
}

const changeJob = defineJob<Change>('outside-change', { maxAttempts: 1 });

/** An operator's command has no sockets, so it leaves word of its change for a server to pass on. */
export const touchFromOutside = (db: Db, change: Change) => changeJob.leave(db, change);

export const outsideChangeRunner = jobRunner(changeJob, ({ touches, restaurantId }, { live }) => {
  live.hint(hintsOf(touches, restaurantId));
  return Promise.resolve();
});

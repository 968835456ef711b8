import { HOUR, MINUTE, secondsAfter } from '../clock';
import { describeFailure } from '../db/describe-failure';
import { describeForLog } from '../log';
import type { Routine } from '../scheduler';
import type { Services } from '../services';
import { withinSeconds } from '../time-limit';
import type { JobKind } from './jobs';

const BATCH_SIZE = 50;
const POLL_SECONDS = 2;
const JOB_SECONDS = 30;
/** A job whose instance died is run again once its lease is over. */
const LEASE_SECONDS = MINUTE;

/** Each kind has a routine of its own, so that slow mail never holds up an order's alert. */
export function jobRunner<Payload extends object>(
  kind: JobKind<Payload>,
  perform: (payload: Payload, services: Services) => Promise<void>,
): Routine {
  async function run(services: Services) {
    for (let isFull = true; isFull;) {
      const jobs = await lease(services, kind.name);
      const done: number[] = [];
      await Promise.all(
        jobs.map((job) =>
          withinSeconds(JOB_SECONDS, perform(job.payload as Payload, services)).then(
            () => done.push(job.id),
            (error: unknown) => postpone(services, job, kind.maxAttempts, error),
          ),
        ),
      );
      if (done.length > 0) await services.db.deleteFrom('outbox').where('id', 'in', done).execute();
      isFull = jobs.length === BATCH_SIZE && !services.instance.isDraining;
    }
  }
  return { name: kind.name, everySeconds: POLL_SECONDS, run };
}

async function lease({ db, clock }: Services, kind: string) {
  const now = clock.now();
  const jobs = await db
    .with('due', (query) =>
      query
        .selectFrom('outbox')
        .select('id')
        .where('kind', '=', kind)
        .where('dueAt', '<=', now.toISOString())
        .orderBy('dueAt')
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('outbox')
    .set((row) => ({ dueAt: secondsAfter(now, LEASE_SECONDS), attempts: row('attempts', '+', 1) }))
    .where('id', 'in', (query) => query.selectFrom('due').select('due.id'))
    .returning(['id', 'kind', 'payload', 'attempts'])
    .execute();
  return jobs.sort((a, b) => a.id - b.id);
}

/** A job that has used up its attempts stays, with no due time, for the operator to see. */
async function postpone(
  { db, clock, log }: Services,
  { id, kind, attempts }: { id: number; kind: string; attempts: number },
  maxAttempts: number,
  error: unknown,
) {
  const lastError = describeFailure(error);
  // A mail server's refusal can quote the mail, so the log gets the error's code where it has one.
  const { code, message } = describeForLog(error);
  log.warn({ job: id, kind, attempts, cause: code ?? message }, 'A job failed');
  const backoff = Math.min(2 ** attempts, HOUR);
  const dueAt = attempts < maxAttempts ? secondsAfter(clock.now(), backoff) : null;
  await db.updateTable('outbox').set({ dueAt, lastError }).where('id', '=', id).execute();
}

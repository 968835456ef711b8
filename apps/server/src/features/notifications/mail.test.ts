import { startMailServer } from '../../../test/mail-server';
import { setUpServer } from '../../../test/test-server';
import { DAY, HOUR } from '../../infra/clock';
import { readConfig } from '../../infra/config';
import { countJobs, listJobs, retryFailedJobs } from '../../infra/outbox/outbox-store';
import { transact } from '../../infra/transaction';
import { mailJob, mailRunner } from './mail';
import { smtpSender } from './smtp';

const server = setUpServer();

let smtp: Awaited<ReturnType<typeof startMailServer>>;
beforeEach(async () => {
  smtp = await startMailServer();
  server.services.notifier.sendMail = smtpSender(readConfig({ SMTP_URL: smtp.url }));
  await server.services.db.deleteFrom('outbox').execute();
});
afterEach(() => smtp.stop());

const write = (subject: string) =>
  transact(server.services, (tx) =>
    mailJob.enqueue(tx, { to: 'cook@example.test', subject, body: 'Kumusta' }),
  );
const outbox = () => listJobs(server.services.db, mailJob.name, 10);

async function runAfter(seconds: number) {
  server.clock.advance(seconds);
  await mailRunner.run(server.services);
}

test('mail outlasts a server that is down and one that refuses, waits longer each time, and is sent once', async () => {
  const { notifier } = server.services;
  const working = notifier.sendMail;
  const down = await startMailServer();
  await down.stop();
  notifier.sendMail = smtpSender(readConfig({ SMTP_URL: down.url }));
  await write('Welcome');

  await runAfter(0);
  expect(await outbox()).toMatchObject([{ lastError: expect.stringContaining('ECONNREFUSED') }]);

  notifier.sendMail = working;
  smtp.inbox.isRefusing = true;
  for (let tries = 2; tries <= 8; tries += 1) await runAfter(HOUR);
  await runAfter(2 ** 7);
  expect(await outbox()).toMatchObject([
    { attempts: 8, lastError: expect.stringContaining('451') },
  ]);

  smtp.inbox.isRefusing = false;
  await runAfter(2 ** 7);
  await runAfter(HOUR);
  expect(smtp.inbox.accepted).toEqual([expect.stringContaining('Subject: Welcome')]);
  expect(await outbox()).toEqual([]);
});

test('mail fails after twelve attempts, until the operator has it tried again', async () => {
  const { db, clock } = server.services;
  smtp.inbox.isRefusing = true;
  await write('Welcome');
  for (let tries = 1; tries <= 13; tries += 1) await runAfter(HOUR);
  expect(smtp.inbox.refused).toHaveLength(12);
  expect(await countJobs(db)).toEqual([
    { kind: 'mail', waiting: 0, failed: 1, waitingSince: null },
  ]);

  smtp.inbox.isRefusing = false;
  expect(await retryFailedJobs(db, mailJob.name, clock.now())).toBe(1);
  await runAfter(1);
  expect(smtp.inbox.accepted).toHaveLength(1);
});

test('a failed job is forgotten after 30 days, and one that is still to be tried never is', async () => {
  const { db } = server.services;
  await write('Failed');
  await write('Waiting');
  await db.updateTable('outbox').set({ dueAt: '2099-01-01T00:00:00Z' }).execute();
  const failed = { subject: 'Failed' };
  await db.updateTable('outbox').set({ dueAt: null }).where('payload', '@>', failed).execute();

  server.clock.advance(29 * DAY);
  await server.runRoutines();
  expect(await outbox()).toHaveLength(2);

  server.clock.advance(2 * DAY);
  await server.runRoutines();
  expect(await outbox()).toMatchObject([{ payload: { subject: 'Waiting' } }]);
});

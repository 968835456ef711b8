import { check, emailInput } from '@food-delivery/contract';
import { type Mail, mailJob, smtpSender } from '../features/notifications';
import { readConfig } from '../infra/config';
import { describeFailure } from '../infra/db/describe-failure';
import { countJobs, listJobs, retryFailedJobs } from '../infra/outbox/outbox-store';
import { StartupError } from '../infra/startup-error';
import { assertDatabaseExists, withDatabase } from './with-database';

const MAX_SHOWN = 100;

type Job = Awaited<ReturnType<typeof listJobs>>[number];

/** Mail holds what people typed, which must not be able to command the operator's terminal. */
const printable = (text: string) => text.replace(/[^\P{Cc}\n]/gu, '\uFFFD');

export async function showMail(): Promise<void> {
  const config = readConfig(process.env);
  assertDatabaseExists(config);
  await withDatabase(config, async (db) => {
    const jobs = await listJobs(db, mailJob.name, MAX_SHOWN);
    for (const job of jobs.reverse()) console.log(printable(describeMail(job)));

    const counts = (await countJobs(db)).find(({ kind }) => kind === mailJob.name);
    const { waiting, failed } = counts ?? { waiting: 0, failed: 0 };
    const lines = [
      `${waiting} waiting, ${failed} failed. Mail that has been sent is not kept.`,
      waiting + failed > jobs.length && `Only the newest ${MAX_SHOWN} are shown.`,
      !config.SMTP_URL && 'SMTP_URL is not set, so nothing is being sent.',
      failed > 0 && 'To try the failed ones again: food-delivery mail retry',
    ];
    console.log(lines.filter(Boolean).join('\n'));
  });
}

function describeMail({ payload, createdAt, attempts, dueAt, lastError }: Job): string {
  const { to, subject, body } = payload as Mail;
  return [
    `To:      ${to}`,
    `Subject: ${subject}`,
    `Written: ${createdAt}`,
    `State:   ${dueAt ? `waiting until ${dueAt}` : 'failed'}; attempts so far: ${attempts}`,
    ...(lastError ? [`Error:   ${lastError}`] : []),
    `\n${body.replace(/^(?=.)/gm, '  ')}\n`,
  ].join('\n');
}

export async function retryMail(): Promise<void> {
  const config = readConfig(process.env);
  assertDatabaseExists(config);
  await withDatabase(config, async (db) => {
    console.log(
      `Waiting to be sent again: ${await retryFailedJobs(db, mailJob.name, new Date())}.`,
    );
  });
}

/** Goes around the outbox, so that the mail server's answer is seen at once. */
export async function testMail(typed: string): Promise<void> {
  const send = smtpSender(readConfig(process.env));
  if (!send) throw new StartupError('SMTP_URL is not set.');
  const checked = check(emailInput, { email: typed });
  if (checked.errors) throw new StartupError(`${typed} is not an email address.`);

  const { email } = checked.value;
  await send(email, 'Food Delivery test', 'Your server can send mail.').catch((error: unknown) => {
    throw new StartupError(printable(`The mail was not sent: ${describeFailure(error)}`));
  });
  console.log(`The mail server accepted a mail to ${email}.`);
}

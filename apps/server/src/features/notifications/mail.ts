import { jobRunner } from '../../infra/outbox/job-runner';
import { defineJob } from '../../infra/outbox/jobs';

export interface Mail {
  to: string;
  subject: string;
  body: string;
  /** Mail that is of no use after this time, such as a code, is then dropped unsent. */
  expiresAt?: string;
}

export const mailJob = defineJob<Mail>('mail', { maxAttempts: 12 });

export const mailRunner = jobRunner(mailJob, async (mail, { notifier, clock }) => {
  if (mail.expiresAt && new Date(mail.expiresAt) <= clock.now()) return;
  if (!notifier.sendMail) throw new Error('This server is not set up to send mail');
  await notifier.sendMail(mail.to, mail.subject, mail.body);
});

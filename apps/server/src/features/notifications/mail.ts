import { jobRunner } from '../../infra/outbox/job-runner';
import { defineJob } from '../../infra/outbox/jobs';

export const mailJob = defineJob<{ to: string; subject: string; body: string }>('mail', {
  maxAttempts: 12,
});

export const mailRunner = jobRunner(mailJob, async ({ to, subject, body }, { notifier }) => {
  if (!notifier.sendMail) throw new Error('This server is not set up to send mail');
  await notifier.sendMail(to, subject, body);
});

import { createTransport } from 'nodemailer';
import type { Config } from '../../infra/config';
import type { Notifier } from '../../infra/notifier';

/** Nodemailer's own are minutes long, and would outlast both a job's lease and a shutdown. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** Nodemailer would send a password in the clear to a server, or an impostor, that offers no TLS. */
function needsTls(url: string) {
  const { password, hostname, searchParams } = new URL(url);
  return password !== '' && !THIS_MACHINE.includes(hostname) && !searchParams.has('requireTLS');
}

/** Undefined when no mail server is set. */
export function smtpSender({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Notifier['sendMail'] {
  if (!SMTP_URL) return undefined;
  const transport = createTransport({
    ...TIMEOUTS_MS,
    ...(needsTls(SMTP_URL) && { requireTLS: true }),
    url: SMTP_URL,
  });
  const from = MAIL_FROM ?? `Food Delivery <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return async (address, subject, text) => {
    await transport.sendMail({ from, to: { name: '', address }, subject, text });
  };
}

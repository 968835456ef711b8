import { createTransport } from 'nodemailer';
import type { Config } from '../../infra/config';
import type { Notifier } from '../../infra/notifier';

/** Undefined when no mail server is set. */
export function smtpSender({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Notifier['sendMail'] {
  if (!SMTP_URL) return undefined;
  const transport = createTransport(SMTP_URL);
  const from = MAIL_FROM ?? `Food Delivery <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return async (address, subject, text) => {
    await transport.sendMail({ from, to: { name: '', address }, subject, text });
  };
}

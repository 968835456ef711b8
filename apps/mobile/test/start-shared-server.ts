import { buildStale } from '../../../scripts/build/build-stale';
import { type RunningServer, startServer } from '../../../scripts/lib/start-server';
import { catchMail } from './catch-mail';

declare global {
  var sharedServers: Pick<RunningServer, 'remove'>[];
}

/** Real servers for the whole run. Each test makes its own accounts and restaurants on them. */
export default async function startSharedServers() {
  await buildStale(['server']);
  const mail = await catchMail();
  const [usual, impatient, real] = await Promise.all([
    startServer({ command: 'serve', settings: { PAYMENTS: 'test', SMTP_URL: mail.url } }),
    startServer({ command: 'serve', settings: { ACCEPT_TIMEOUT_SECONDS: '8' } }),
    startServer({ command: 'serve' }),
  ]);
  globalThis.sharedServers = [usual, impatient, real, mail];
  process.env.MAIL_FOLDER = mail.folder;
  process.env.EXPO_PUBLIC_SERVER_URL = usual.url;
  process.env.SERVER_DATA_DIR = usual.dataDir;
  process.env.IMPATIENT_SERVER_URL = impatient.url;
  process.env.TRANSFER_SERVER_URL = real.url;
  process.env.TRANSFER_DATA_DIR = real.dataDir;
}

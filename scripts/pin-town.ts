// Has a release fill a town, and keeps its backup with a record of what its people hold.
import { execFileSync } from 'node:child_process';
import { constants, copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { connect } from '../apps/server/src/infra/db/connect';
import { startMailServer } from '../apps/server/test/mail-server';
import { releaseFile } from '../apps/server/test/releases';
import { runScript } from './lib/run-script';
import { startPostgres } from './lib/start-postgres';
import { type RunningServer, startServer } from './lib/start-server';
import { fillTown, fillWithOddMoney, type PastTown, TOWN_SETTINGS } from './past-town';
import { recordOf } from './past-town/record';
import { by, ONLINE, type Step } from './past-town/take-orders';

/** The server runs a job at once, so none would be waiting when the backup is taken. */
const HOLD_JOBS = `
  create function hold_job() returns trigger language plpgsql as
    $$ begin new.due_at = new.due_at + interval '1 minute'; return new; end $$;
  create trigger hold_job before insert on outbox for each row execute function hold_job()`;

/** Leaves a refund, a mail and the notices of one order in the outbox. */
async function leaveJobs(server: RunningServer, databaseUrl: string, town: PastTown) {
  const { cook, customer } = town.shop.people;
  const mail = await startMailServer();
  const settings = { PAYMENTS: 'test', PAYMENT_WEBHOOK_TOKEN: 'token', SMTP_URL: mail.url };
  await server.restart({ settings });
  const { pool, close } = await connect({ databaseUrl, dataDir: server.dataDir });
  await pool.query(HOLD_JOBS).finally(close);

  const asProvider = town.callers.callWith({ 'x-callback-token': settings.PAYMENT_WEBHOOK_TOKEN });
  const pay: Step = async (order) => {
    const { external_id } = await customer.call<{ external_id: string }>('POST', `${order}/pay`);
    await asProvider('POST', '/payments/webhook', { external_id, status: 'PAID' });
  };
  await town.orders.tell('refundWaiting', ONLINE, [pay, by(cook, 'reject', { reason: 'Closing' })]);
  await customer.call('POST', '/auth/code', { email: customer.email });
  await mail.stop();
}

runScript(async () => {
  const [cli, option] = process.argv.slice(2);
  const name = option === '--odd-money' ? 'odd-money' : 'town';
  if (!cli) throw new Error("Name the release's built command, such as dist/cli.mjs.");
  const release = execFileSync(process.execPath, [cli, '--version'], { encoding: 'utf8' }).trim();
  const DATABASE_URL = await startPostgres();
  const settings = { ...TOWN_SETTINGS, DATABASE_URL };
  const server = await startServer({ command: 'serve', cli, settings });
  try {
    const town = await (name === 'town' ? fillTown : fillWithOddMoney)(server);
    if (name === 'town') await leaveJobs(server, DATABASE_URL, town);
    const record = await recordOf(town);
    const backup = path.join(server.dataDir, 'town.backup');
    await server.run(['backup', backup]);

    // A release is pinned once.
    await copyFile(backup, releaseFile(release, `${name}-backup`), constants.COPYFILE_EXCL);
    // One line for each order and each request.
    const json = JSON.stringify(record).replace(
      /"\w+":\{"id":"[\w-]+","version"|\{"by"|"figures"/g,
      '\n$&',
    );
    await writeFile(releaseFile(release, `${name}.json`), `${json}\n`);
    console.log(`Pinned a town of ${release}. Commit the new files in apps/server/test/releases.`);
  } finally {
    await server.remove();
  }
});

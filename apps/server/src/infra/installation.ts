import { randomBytes } from 'node:crypto';
import type { Config } from './config';
import type { Db } from './db/database';
import { StartupError } from './startup-error';

/** What is settled at a database's first start, and then shared by every instance. */
export interface Installation {
  country: string;
  currency: string;
  tokenSecret: string;
  webhookToken: string;
}

const randomSecret = () => randomBytes(32).toString('base64url');

export async function loadInstallation(db: Db, config: Config): Promise<Installation> {
  await db
    .insertInto('installation')
    .values({
      country: config.COUNTRY ?? 'PH',
      currency: config.CURRENCY ?? 'PHP',
      tokenSecret: randomSecret(),
      webhookToken: randomSecret(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();

  assertUnchanged('COUNTRY', config.COUNTRY, stored.country);
  assertUnchanged('CURRENCY', config.CURRENCY, stored.currency);
  return { ...stored, webhookToken: config.PAYMENT_WEBHOOK_TOKEN ?? stored.webhookToken };
}

/** Another currency would silently reprice every menu and every past order. */
function assertUnchanged(name: string, given: string | undefined, stored: string) {
  if (given === undefined || given === stored) return;
  throw new StartupError(`${name} is ${given}, but this database was set up for ${stored}.`);
}

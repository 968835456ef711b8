import { check, emailInput } from '@food-delivery/contract';
import { issueResetToken, RESET_LINK_HOURS } from '../features/people';
import { readConfig } from '../infra/config';
import { StartupError } from '../infra/startup-error';
import { assertDatabaseExists, withDatabase } from './with-database';

export async function resetAccount(typed: string): Promise<void> {
  const config = readConfig(process.env);
  const checked = check(emailInput, { email: typed });
  if (checked.errors) throw new StartupError(`${typed} is not an email address.`);
  const { email } = checked.value;
  assertDatabaseExists(config);

  await withDatabase(config, async (db) => {
    const token = await issueResetToken(db, email, new Date());
    if (!token) throw new StartupError(`There is no account for ${email}.`);
    console.log(
      [
        `Give this link only to the holder of ${email}. Whoever opens it chooses a new password.`,
        `${config.PUBLIC_URL}/app/reset/${token}`,
        `It works once, for ${RESET_LINK_HOURS} hours.`,
      ].join('\n'),
    );
  });
}

import { randomInt } from 'node:crypto';
import { invalidField } from '@food-delivery/contract';
import { MINUTE, secondsAfter } from '../../../infra/clock';
import { sign } from '../../../infra/digest';
import { spendTry } from '../../../infra/rate-limit';
import type { Services } from '../../../infra/services';
import { transact, type Tx } from '../../../infra/transaction';
import { mailJob } from '../../notifications';
import { saveCode, takeCode } from './code-store';
import { CODE_TRIES, CODE_TRIES_A_DAY, CODES_SENT } from './limits';

const CODE_MINUTES = 10;

const hashOf = ({ installation }: Services, email: string, code: string) =>
  sign(`code:${email}:${code}`, installation.tokenSecret);

/** It never looks the address up, so its answer tells nothing about who has an account. */
export async function mailCode(services: Services, email: string): Promise<void> {
  await spendTry(services, CODES_SENT, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await transact(services, async (tx) => {
    const expiresAt = secondsAfter(tx.now, CODE_MINUTES * MINUTE);
    await saveCode(tx.db, { email, codeHash: hashOf(tx, email, code), expiresAt });
    mailJob.enqueue(tx, {
      to: email,
      subject: 'Your Food Delivery code',
      body: `Your code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this mail.`,
      expiresAt: expiresAt.toISOString(),
    });
  });
}

/** Does the work only for the right code, and uses the code up only if the work succeeds. */
export async function withCode<Result>(
  services: Services,
  { email, code }: { email: string; code: string },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  await spendTry(services, CODE_TRIES, email);
  await spendTry(services, CODE_TRIES_A_DAY, email);
  return transact(services, async (tx) => {
    const isRight = await takeCode(tx.db, { email, codeHash: hashOf(tx, email, code) }, tx.now);
    if (!isRight) throw invalidField('code', 'wrong-code');
    return work(tx);
  });
}

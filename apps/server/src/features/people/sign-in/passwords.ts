import { argon2id, hash, verify } from 'argon2';

/** OWASP's setting for argon2id: 19 MiB and two passes. */
const COST = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** Keyboards differ in how they write a letter such as ñ. */
const normalise = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalise(password), COST);
}

/** Takes as long without a hash, so the time does not tell whether an account exists. */
export async function isPasswordRight(password: string, passwordHash: string | null | undefined) {
  if (passwordHash) return verify(passwordHash, normalise(password));
  await hashPassword(password);
  return false;
}

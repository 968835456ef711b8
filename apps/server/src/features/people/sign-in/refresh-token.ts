import { isSameSecret, sign } from '../../../infra/digest';

/**
 * A session's refresh tokens are numbered, and each is derived from its number. Presenting one twice
 * therefore gives the same successor: a lost reply or two tabs at once sign nobody out.
 */
interface RefreshClaim {
  sessionId: string;
  generation: number;
}

export function writeRefreshToken({ sessionId, generation }: RefreshClaim, secret: string): string {
  const claim = `${sessionId}.${generation}`;
  return `${claim}.${sign(`refresh:${claim}`, secret)}`;
}

export function readRefreshToken(token: string, secret: string): RefreshClaim | undefined {
  const [sessionId = '', generation] = token.split('.');
  const claim = { sessionId, generation: Number(generation) };
  return isSameSecret(token, writeRefreshToken(claim, secret)) ? claim : undefined;
}

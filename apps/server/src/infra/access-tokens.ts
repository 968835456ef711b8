import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { type Clock, MINUTE } from './clock';

export const ACCESS_TOKEN_SECONDS = 15 * MINUTE;

/** The token says who is calling and nothing else: rights are read afresh for each request. */
interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;

export function createAccessTokens(key: string, clock: Clock) {
  const signToken = createSigner({ key, algorithm: 'HS256' });
  // The library reads only the system clock, so expiry is checked here.
  const verifyToken = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const nowInSeconds = () => Math.floor(clock.now().getTime() / 1000);

  return {
    sign(userId: string, sessionId: string): string {
      const iat = nowInSeconds();
      return signToken({ sub: userId, sid: sessionId, iat, exp: iat + ACCESS_TOKEN_SECONDS });
    },
    verify(token: string): { userId: string; sessionId: string; secondsLeft: number } | undefined {
      try {
        const { sub, sid, exp } = verifyToken(token) as Claims;
        const secondsLeft = exp - nowInSeconds();
        return secondsLeft > 0 ? { userId: sub, sessionId: sid, secondsLeft } : undefined;
      } catch (error) {
        if (error instanceof TokenError) return undefined;
        throw error;
      }
    },
  };
}

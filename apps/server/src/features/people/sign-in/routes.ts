import { authEndpoints } from '@food-delivery/contract';
import { implement } from '../../../infra/http/routes';
import { spendTry } from '../../../infra/rate-limit';
import { TRIES_PER_IP } from './limits';
import { signIn, signUp } from './password-sign-in';
import { clearSessionCookie, handOverSession, presentedRefreshToken } from './session-transport';
import { endSession, refreshSession } from './sessions';

export const authRoutes = implement(authEndpoints, {
  async signUp(call, services) {
    await spendTry(services, TRIES_PER_IP, call.request.ip);
    return handOverSession(
      call,
      await signUp(services, call.body, call.idempotency),
      services.config,
    );
  },

  async signIn(call, services) {
    await spendTry(services, TRIES_PER_IP, call.request.ip);
    return handOverSession(call, await signIn(services, call.body), services.config);
  },

  async refreshSession(call, services) {
    const session = await refreshSession(services, presentedRefreshToken(call));
    return handOverSession(call, session, services.config);
  },

  async signOut(call, services) {
    await endSession(services, presentedRefreshToken(call));
    clearSessionCookie(call);
  },
});

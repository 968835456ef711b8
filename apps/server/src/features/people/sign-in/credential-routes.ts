import { credentialEndpoints } from '@food-delivery/contract';
import { implement } from '../../../infra/http/routes';
import { spendTry } from '../../../infra/rate-limit';
import { resetPassword, setPassword } from './change-password';
import { confirmEmail, signInByCode } from './code-sign-in';
import { mailCode, withCode } from './email-codes';
import { TRIES_PER_IP } from './limits';
import { resetByLink } from './reset-links';
import { handOverSession } from './session-transport';

export const credentialRoutes = implement(credentialEndpoints, {
  async useEmailCode(call, services) {
    const { caller, body } = call;
    const { email, code } = body;
    await spendTry(services, TRIES_PER_IP, call.request.ip);
    if (code === undefined) return mailCode(services, email).then(() => ({}));
    if (caller?.email === email)
      return withCode(services, { email, code }, (tx) => confirmEmail(tx, caller));

    const session = await withCode(services, { email, code }, (tx) => signInByCode(tx, body));
    return handOverSession(call, session, services.config);
  },

  async resetPassword(call, services) {
    await spendTry(services, TRIES_PER_IP, call.request.ip);
    return handOverSession(call, await resetPassword(services, call.body), services.config);
  },

  async resetByLink(call, services) {
    await spendTry(services, TRIES_PER_IP, call.request.ip);
    return handOverSession(call, await resetByLink(services, call.body), services.config);
  },

  setPassword: ({ caller, body }, services) => setPassword(services, caller, body),
});

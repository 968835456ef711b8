import {
  type CallInput,
  createClient,
  type Endpoint,
  endpoints,
  isProblem,
  problem,
  Unreachable,
} from '@food-delivery/contract';
import { sendOnce, setOnline, useConnection } from './connection';
import { currentUserId } from './session-state';
import { accessToken, discardAccessToken } from './tokens';

const BACKOFF_MS = [300, 900, 2_700];

async function sendSignedIn(endpoint: Endpoint, input: CallInput) {
  const token = await accessToken();
  try {
    return await sendOnce(endpoint, input, token);
  } catch (error) {
    if (!isProblem(error, 'unauthenticated')) throw error;
    discardAccessToken(token);
    return sendOnce(endpoint, input, await accessToken());
  }
}

/** A request with no answer may have been carried out, so only these are sent again. */
function isSafeToRepeat(endpoint: Endpoint) {
  const { method, idempotent } = endpoint;
  return (
    method === 'GET' || method === 'PUT' || idempotent === true || endpoint === endpoints.quoteCart
  );
}

async function call(endpoint: Endpoint, input: CallInput): Promise<unknown> {
  const userId = currentUserId();
  const waits =
    isSafeToRepeat(endpoint) && useConnection.getState().isOnline ? [...BACKOFF_MS] : [];
  const isAnonymous =
    endpoint.access === 'anyone' || (endpoint.access === 'optionally-signed-in' && !userId);
  const attempt = isAnonymous ? sendOnce : sendSignedIn;
  const assertSamePerson = () => {
    if (!isAnonymous && currentUserId() !== userId) throw problem('unauthenticated');
  };

  for (;;) {
    try {
      const reply = await attempt(endpoint, input);
      setOnline(true);
      assertSamePerson();
      return reply;
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
      const wait = waits.shift();
      if (wait === undefined) {
        setOnline(false);
        throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, wait));
      assertSamePerson();
    }
  }
}

/** Every endpoint as a typed function. It signs the request, renews the token and retries. */
export const api = createClient(endpoints, call);

import {
  type CallInput,
  createClient,
  type Endpoint,
  endpoints,
  hintsOf,
  isProblem,
  problem,
  Unreachable,
} from '@food-delivery/contract';
import { sendOnce, setOnline, useConnection } from './connection';
import { followOwnWrite } from './freshness';
import { currentUserId, useSession } from './session-state';
import { accessToken, discardAccessToken } from './tokens';

const BACKOFF_MS = [300, 900, 2_700];
const MAX_TURNED_AWAY = 2;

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

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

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

  for (let turnedAway = 0; ;) {
    try {
      const reply = await attempt(endpoint, input);
      setOnline(true);
      assertSamePerson();
      const { user } = useSession.getState();
      followOwnWrite(hintsOf(endpoint.touches ?? [], input.params?.restaurantId, user));
      return reply;
    } catch (error) {
      // The server did nothing with it, so any request can be repeated. Phones must not return together.
      if (isProblem(error, 'overloaded') && turnedAway++ < MAX_TURNED_AWAY) {
        await pause((error.document.retryAfterSeconds ?? 1) * 1000 * (1 + Math.random()));
        assertSamePerson();
        continue;
      }
      if (!(error instanceof Unreachable)) throw error;
      const wait = waits.shift();
      if (wait === undefined) {
        setOnline(false);
        throw error;
      }
      await pause(wait);
      assertSamePerson();
    }
  }
}

/** Every endpoint as a typed function. It signs the request, renews the token and retries. */
export const api = createClient(endpoints, call);

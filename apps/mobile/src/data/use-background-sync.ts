import { type ServerMessage, topics } from '@food-delivery/contract';
import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onConnectivityChange } from '../platform/connectivity';
import { onForegroundChange } from '../platform/foreground';
import { sendQueuedCommands } from './command-queue';
import { checkConnection, onBackOnline, useConnection } from './connection';
import { followOrder } from './fetch-order';
import { holdRefetchesFor, keepQueriesFresh } from './freshness';
import { openLiveConnection, useLiveTopic, wantedTopics } from './live';
import { narrowOrders } from './order-cache';
import { watchForRefusals } from './rights';
import { loadServerInfo } from './server-info';
import { reloadUser, resumeSession } from './session';
import { useSession } from './session-state';
import { finishSignOut } from './tokens';
import { useRidingPlaces, useWorkplaceIfAny } from './workplace';

const RETRY_MS = 3_000;

/** What fails in the background is tried again on reconnecting; the offline banner tells why. */
const quietly = (work: Promise<unknown>) => void work.catch(() => undefined);

function catchUp() {
  quietly(loadServerInfo());
  finishSignOut();
  quietly(resumeSession());
  sendQueuedCommands();
}

function watchConnection() {
  const timer = setInterval(() => {
    if (useConnection.getState().isOnline) sendQueuedCommands();
    else checkConnection();
  }, RETRY_MS);
  const stops = [
    () => clearInterval(timer),
    keepQueriesFresh(),
    watchForRefusals(),
    onBackOnline(catchUp),
    onConnectivityChange(checkConnection),
    onForegroundChange((isInFront) => focusManager.setFocused(isInFront)),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

/** Someone signed out has a socket only while a menu is on screen. */
function stayLive(isSignedIn: boolean) {
  let close: (() => void) | undefined;
  function hangUp() {
    close?.();
    close = undefined;
  }
  function connectIfWanted() {
    if (isSignedIn || wantedTopics.getState().count > 0) close ??= openLiveConnection(isSignedIn);
    else hangUp();
  }
  // A new socket skips what is left of the old one's wait before its next try.
  function hurry() {
    if (useConnection.getState().isLive) return;
    hangUp();
    connectIfWanted();
  }
  const stops = [
    hangUp,
    wantedTopics.subscribe(connectIfWanted),
    onBackOnline(hurry),
    onForegroundChange(hurry),
  ];
  connectIfWanted();
  if (isSignedIn) sendQueuedCommands();
  return () => stops.forEach((stop) => stop());
}

/** An order is kept in several lists, so its news is followed here, once for them all. */
function followNews(message: ServerMessage) {
  if (message.type === 'order') followOrder(message.orderId, message.version);
  // The person's memberships carry their restaurants' names.
  if (message.type === 'account' || message.type === 'staff') quietly(reloadUser());
}

/** Keeps the session, the cache and the queue in step with the server. Mounted once. */
export function useBackgroundSync(): void {
  const userId = useSession((state) => state.user?.id);
  const restaurantId = useWorkplaceIfAny()?.restaurantId;
  // The board's topic tells of its own offers.
  const offers = useRidingPlaces()
    .filter((place) => place.restaurantId !== restaurantId)
    .map((place) => topics.offers(place.restaurantId));
  const isRestoring = useIsRestoring();

  useEffect(() => watchConnection(), []);
  useEffect(() => stayLive(userId !== undefined), [userId]);
  useEffect(() => {
    // Another tab may have saved the cache before it learnt that a right had ended.
    if (!isRestoring) narrowOrders();
  }, [isRestoring]);

  useLiveTopic(userId && topics.user(userId), (message) => {
    // The server subscribes a socket anew whenever the person's rights change. Rights come first,
    // so that nothing is asked for that they may no longer see.
    if (message.type === 'subscribed') quietly(holdRefetchesFor(reloadUser()));
    followNews(message);
  });
  useLiveTopic([...(restaurantId ? [topics.board(restaurantId)] : []), ...offers], (message) => {
    // A topic that is refused can be the first word of that, and would start its queries polling.
    if (message.type === 'error') quietly(holdRefetchesFor(reloadUser()));
    followNews(message);
  });
}

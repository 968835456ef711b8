import { type ServerMessage, topics } from '@food-delivery/contract';
import { focusManager, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onConnectivityChange } from '../platform/connectivity';
import { onForegroundChange } from '../platform/foreground';
import { sendQueuedCommands } from './command-queue';
import { checkConnection, onBackOnline, useConnection } from './connection';
import { reloadKitchen } from './kitchen';
import { openLiveConnection, useLiveTopic } from './live';
import { catchUpOn, orderKeys } from './order-cache';
import { refetchAfresh } from './query-client';
import { loadServerInfo } from './server-info';
import { reloadUser } from './session';
import { useSession } from './session-state';
import { finishSignOut } from './tokens';
import { useWorkplaceIfAny } from './workplace';

const RETRY_MS = 3_000;

/** What fails in the background is tried again on reconnecting; the offline banner tells why. */
const quietly = (work: Promise<unknown>) => void work.catch(() => undefined);

function catchUp() {
  quietly(loadServerInfo());
  finishSignOut();
  sendQueuedCommands();
}

function watchConnection() {
  const timer = setInterval(() => {
    if (useConnection.getState().isOnline) sendQueuedCommands();
    else checkConnection();
  }, RETRY_MS);
  const stops = [
    () => clearInterval(timer),
    onBackOnline(catchUp),
    onConnectivityChange(checkConnection),
    onForegroundChange((isInFront) => focusManager.setFocused(isInFront)),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

function stayLive() {
  let close = openLiveConnection();
  // A new socket skips what is left of the old one's wait before its next try.
  function hurry() {
    if (useConnection.getState().isLive) return;
    close();
    close = openLiveConnection();
  }
  const stops = [() => close(), onBackOnline(hurry), onForegroundChange(hurry)];
  sendQueuedCommands();
  return () => stops.forEach((stop) => stop());
}

function followOrders(message: ServerMessage, affected: QueryKey) {
  if (message.type === 'order') catchUpOn(message.orderId, message.version);
  if (message.type === 'subscribed') void refetchAfresh(affected);
}

/** Keeps the session, the cache and the queue in step with the server. Mounted once. */
export function useBackgroundSync(): void {
  const userId = useSession((state) => state.user?.id);
  const restaurantId = useWorkplaceIfAny()?.restaurantId;

  useEffect(() => watchConnection(), []);
  useEffect(() => (userId ? stayLive() : undefined), [userId]);

  useLiveTopic(userId && topics.user(userId), (message) => {
    // The server subscribes a socket anew whenever the person's rights change.
    if (message.type === 'subscribed') quietly(reloadUser());
    followOrders(message, orderKeys.all);
  });
  useLiveTopic(restaurantId && topics.board(restaurantId), (message) => {
    if (!restaurantId) return;
    if (message.type === 'kitchen') reloadKitchen(restaurantId);
    followOrders(message, orderKeys.board(restaurantId));
  });
}

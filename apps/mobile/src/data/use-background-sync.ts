import { type ServerMessage, topics } from '@food-delivery/contract';
import { isActive } from '@food-delivery/domain';
import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onConnectivityChange } from '../platform/connectivity';
import { onForegroundChange } from '../platform/foreground';
import { reloadCash } from './cash';
import { sendQueuedCommands } from './command-queue';
import { checkConnection, onBackOnline, useConnection } from './connection';
import { followOrder } from './fetch-order';
import { reloadKitchen } from './kitchen';
import { openLiveConnection, useLiveTopic } from './live';
import { narrowOrders, orderKeys } from './order-cache';
import { refetchAfresh } from './query-client';
import { watchForRefusals } from './rights';
import { loadServerInfo } from './server-info';
import { reloadUser } from './session';
import { useSession } from './session-state';
import { reloadStaff } from './staff';
import { finishSignOut } from './tokens';
import { useRidingPlaces, useWorkplaceIfAny } from './workplace';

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
    watchForRefusals(),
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

function followNews(message: ServerMessage) {
  if (message.type === 'order') followOrder(message.orderId, message.version);
  if (message.type === 'money' || (message.type === 'order' && !isActive(message.status)))
    void reloadCash();
}

/** Rights first, so that nothing is asked for that the person may no longer see. */
async function reloadOwn() {
  await reloadUser().catch(() => undefined);
  await Promise.all([refetchAfresh(orderKeys.all), reloadCash()]);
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
  useEffect(() => (userId ? stayLive() : undefined), [userId]);
  useEffect(() => {
    // Another tab may have saved the cache before it learnt that a right had ended.
    if (!isRestoring) narrowOrders();
  }, [isRestoring]);

  useLiveTopic(userId && topics.user(userId), (message) => {
    // The server subscribes a socket anew whenever the person's rights change.
    if (message.type === 'subscribed') void reloadOwn();
    followNews(message);
  });
  useLiveTopic(restaurantId && topics.board(restaurantId), (message) => {
    if (!restaurantId) return;
    if (message.type === 'subscribed') void refetchAfresh(orderKeys.board(restaurantId));
    if (message.type === 'subscribed' || message.type === 'staff') void reloadStaff();
    if (message.type === 'kitchen') reloadKitchen(restaurantId);
    followNews(message);
  });
  useLiveTopic(offers, (message) => {
    if (message.type === 'subscribed') void refetchAfresh(orderKeys.deliveries);
    followNews(message);
  });
}

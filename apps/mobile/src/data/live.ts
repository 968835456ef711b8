import { type ClientMessage, LIVE_PATH, type ServerMessage } from '@food-delivery/contract';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';
import '../platform/message-event';
import { serverUrl } from '../platform/server-url';
import { checkConnection, useConnection } from './connection';
import { learnServerTime } from './server-time';
import { accessToken, discardAccessToken } from './tokens';

/** Thousands of signed-out menus may be open, and none of them has an order to miss. */
const HEARTBEAT_MS = { signedIn: 5_000, signedOut: 20_000 };
const WAIT_WHEN_FULL_MS = 60_000;

type Listener = (message: ServerMessage) => void;

const listenersByTopic = new Map<string, Set<Listener>>();
const confirmed = new Set<string>();
let send: ((message: ClientMessage) => void) | undefined;

export const wantedTopics = createStore(() => ({ count: 0 }));

/** Whether the topic's events are arriving now. */
export const isHearing = (topic: string) => confirmed.has(topic);

export function listenTo(topic: string, listener: Listener): () => void {
  const listeners = listenersByTopic.get(topic) ?? new Set();
  if (listeners.size === 0) send?.({ type: 'subscribe', topic });
  listenersByTopic.set(topic, listeners.add(listener));
  wantedTopics.setState({ count: listenersByTopic.size });
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    listenersByTopic.delete(topic);
    confirmed.delete(topic);
    send?.({ type: 'unsubscribe', topic });
    wantedTopics.setState({ count: listenersByTopic.size });
  };
}

/**
 * Hears the events of a topic, or of several, for what is not a query: a query names its subjects
 * in its `meta`. `subscribed` comes first, and again after every gap in the feed.
 */
export function useLiveTopic(topics: string | string[] | undefined, listener: Listener): void {
  const hear = useEffectEvent(listener);
  const names = [topics ?? []].flat().join(' ');
  useEffect(() => {
    if (!names) return;
    const stops = names.split(' ').map((topic) => listenTo(topic, (message) => hear(message)));
    return () => stops.forEach((stop) => stop());
  }, [names]);
}

/** Keeps one socket up until the returned function is called. */
export function openLiveConnection(isSignedIn: boolean): () => void {
  let token = '';
  let isPongOwed = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const refused = new Set<string>();

  async function address() {
    if (isSignedIn) token = await accessToken();
    return serverUrl.replace(/^http/, 'ws') + LIVE_PATH;
  }
  const socket = new ReconnectingWebSocket(address, undefined, {
    minReconnectionDelay: 500 + Math.random() * 1_000,
    maxReconnectionDelay: 10_000,
    connectionTimeout: 10_000,
    maxEnqueuedMessages: 0,
  });
  const write = (message: ClientMessage) => socket.send(JSON.stringify(message));

  function markDown() {
    send = undefined;
    isPongOwed = false;
    confirmed.clear();
    useConnection.setState({ isLive: false });
  }

  // A right can be switched off and on again before the app has seen it go.
  function askAgain() {
    for (const topic of listenersByTopic.keys())
      if (refused.has(topic)) write({ type: 'subscribe', topic });
    refused.clear();
  }

  function waitForRoom() {
    markDown();
    socket.close();
    clearTimeout(retry);
    retry = setTimeout(() => socket.reconnect(), WAIT_WHEN_FULL_MS * (1 + Math.random()));
  }

  socket.onopen = () => {
    send = write;
    refused.clear();
    if (isSignedIn) write({ type: 'auth', token });
    for (const topic of listenersByTopic.keys()) write({ type: 'subscribe', topic });
    write({ type: 'ping' });
  };

  socket.onclose = () => {
    if (send) checkConnection();
    markDown();
  };

  socket.onmessage = ({ data }: { data: string }) => {
    const message = JSON.parse(data) as ServerMessage;
    isPongOwed = false;
    if (message.type === 'pong') learnServerTime(message.now);
    if (message.type === (isSignedIn ? 'authenticated' : 'subscribed'))
      useConnection.setState({ isLive: true, isOnline: true });
    if (message.type === 'error' && !message.topic) {
      if (message.code === 'unauthenticated' && isSignedIn) discardAccessToken(token);
      if (message.code === 'limit-reached') waitForRoom();
    }
    if (message.type === 'resync') askAgain();
    if ('topic' in message && message.topic) {
      if (message.type === 'subscribed') confirmed.add(message.topic);
      if (message.type === 'error') {
        refused.add(message.topic);
        confirmed.delete(message.topic);
      }
      for (const listener of listenersByTopic.get(message.topic) ?? []) listener(message);
    }
  };

  // A connection that has died can look open for an hour.
  const heartbeat = setInterval(
    () => {
      if (isPongOwed) socket.reconnect();
      else if (send) {
        isPongOwed = true;
        write({ type: 'ping' });
      }
    },
    HEARTBEAT_MS[isSignedIn ? 'signedIn' : 'signedOut'],
  );

  return function close() {
    clearInterval(heartbeat);
    clearTimeout(retry);
    markDown();
    socket.onclose = null;
    socket.close();
  };
}

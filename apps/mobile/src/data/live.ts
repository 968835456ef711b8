import { type ClientMessage, LIVE_PATH, type ServerMessage } from '@food-delivery/contract';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect, useEffectEvent } from 'react';
import '../platform/message-event';
import { serverUrl } from '../platform/server-url';
import { checkConnection, useConnection } from './connection';
import { learnServerTime } from './server-time';
import { accessToken, discardAccessToken } from './tokens';

const HEARTBEAT_MS = 5_000;

type Listener = (message: ServerMessage) => void;

const listenersByTopic = new Map<string, Set<Listener>>();
let send: ((message: ClientMessage) => void) | undefined;

function listenTo(topic: string, listener: Listener): () => void {
  const listeners = listenersByTopic.get(topic) ?? new Set();
  if (listeners.size === 0) send?.({ type: 'subscribe', topic });
  listenersByTopic.set(topic, listeners.add(listener));
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    listenersByTopic.delete(topic);
    send?.({ type: 'unsubscribe', topic });
  };
}

/**
 * Hears the events of a topic, or of several. `subscribed` comes first, and again after every gap
 * in the feed: that is the moment to refetch.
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

/** Keeps one socket up for the signed-in person until the returned function is called. */
export function openLiveConnection(): () => void {
  let token = '';
  let isPongOwed = false;
  const refused = new Set<string>();

  async function address() {
    token = await accessToken();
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
    useConnection.setState({ isLive: false });
  }

  // A right can be switched off and on again before the app has seen it go.
  function askAgain() {
    for (const topic of listenersByTopic.keys())
      if (refused.has(topic)) write({ type: 'subscribe', topic });
    refused.clear();
  }

  socket.onopen = () => {
    send = write;
    refused.clear();
    write({ type: 'auth', token });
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
    if (message.type === 'authenticated') useConnection.setState({ isLive: true, isOnline: true });
    if (message.type === 'error' && message.code === 'unauthenticated') discardAccessToken(token);
    if (message.type === 'resync') askAgain();
    if ('topic' in message && message.topic) {
      if (message.type === 'error') refused.add(message.topic);
      for (const listener of listenersByTopic.get(message.topic) ?? []) listener(message);
    }
  };

  // A connection that has died can look open for an hour.
  const heartbeat = setInterval(() => {
    if (isPongOwed) socket.reconnect();
    else if (send) {
      isPongOwed = true;
      write({ type: 'ping' });
    }
  }, HEARTBEAT_MS);

  return function close() {
    clearInterval(heartbeat);
    markDown();
    socket.onclose = null;
    socket.close();
  };
}

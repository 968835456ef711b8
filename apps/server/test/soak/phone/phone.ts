import type { Order } from '@food-delivery/contract';
import WebSocket from 'ws';
import type { Dice } from '../../dice';
import type { Witness } from '../witness';
import type { Launch } from './bundle-app';
import type { Network } from './network';

export type Phone = ReturnType<typeof createPhone>;

/** One person's device. Its disk outlives the app, which can be killed and opened again. */
export function createPhone(
  userId: string,
  {
    launch,
    network,
    witness,
    dice,
  }: { launch: Launch; network: Network; witness: Witness; dice: Dice },
) {
  const disk = new Map<string, string>();
  const heardSockets = new Set<WebSocket>();
  let signalBackAt = 0;
  let isOffline = false;
  let launches = 0;
  let app = open();

  /** One that is not among `heardSockets` still looks open, and carries nothing either way. */
  function socketClass(isReachable: () => boolean) {
    return class extends WebSocket {
      constructor(path: string) {
        super(network.nextUrl().replace('http', 'ws') + path);
        heardSockets.add(this);
        this.on('error', () => undefined).on('close', () => heardSockets.delete(this));
      }
      override emit(event: string, ...values: unknown[]) {
        const isLost = event === 'message' && !(heardSockets.has(this) && isReachable());
        if (isLost) heardSockets.delete(this);
        return !isLost && super.emit(event, ...values);
      }
      override send(text: string) {
        if (heardSockets.has(this)) super.send(text);
      }
    };
  }

  function open() {
    const launchNumber = ++launches;
    const isAlive = () => launchNumber === launches;
    const isReachable = () => isAlive() && !isOffline && performance.now() >= signalBackAt;
    const newestShown = new Map<string, number>();

    async function fetch(path: string, init: RequestInit) {
      const response = isReachable() && (await network.send(userId, dice, path, init));
      if (!response || !isReachable()) throw new Error('The phone has no signal.');
      return response;
    }

    function onShow(list: string, orders: Order[]) {
      for (const { id, version } of orders) {
        if (version < (newestShown.get(list + id) ?? 0))
          witness.faults.add(`A phone went back to an older version of order ${id} (${list})`);
        else newestShown.set(list + id, version);
      }
    }

    function write(key: string, value: string | undefined) {
      if (!isAlive()) return;
      if (value === undefined) disk.delete(key);
      else disk.set(key, value);
    }

    // The network chooses the instance, so the app's addresses are bare paths.
    const handset = {
      serverUrl: '',
      read: (key: string) => disk.get(key),
      keys: () => [...disk.keys()],
      write,
      onShow,
    };
    return launch({ handset, fetch, WebSocket: socketClass(isReachable) });
  }

  return {
    userId,
    app: () => app,
    countTap: () => void witness.taps.set(userId, (witness.taps.get(userId) ?? 0) + 1),
    silenceSockets: () => heardSockets.clear(),
    loseSignal: (ms: number) => void (signalBackAt = performance.now() + ms),
    /** Has no signal for as long as this takes. */
    async offlineDuring(happening: () => Promise<void>) {
      isOffline = true;
      await happening();
      isOffline = false;
    },
    relaunch() {
      const killed = app;
      app = open();
      killed.close();
    },
    switchOff() {
      launches += 1;
      app.close();
    },
  };
}

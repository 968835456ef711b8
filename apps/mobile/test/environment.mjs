import { TestEnvironment } from 'jest-environment-node';
import { WebSocket } from 'ws';

/** React Native's test environment, with a way to the real network: the preset's fetch is a stub. */
export default class NetworkedEnvironment extends TestEnvironment {
  /** @override */
  customExportConditions = ['require', 'react-native'];

  /** @override */
  async setup() {
    await super.setup();
    this.global.realNetwork = { fetch, WebSocket };
    // React Native has no such global, and a library that needs one must fail here as it would there.
    Reflect.deleteProperty(this.global, 'MessageEvent');
    this.global.setTimeout = this.#tracked(setTimeout);
    this.global.setInterval = this.#tracked(setInterval);
  }

  /** @override */
  async teardown() {
    // The app's heartbeat and cache timers run for as long as it does, and would keep Jest alive.
    for (const timer of this.#timers) clearTimeout(timer);
    this.#hasEnded = true;
    await super.teardown();
  }

  /** @type {Set<NodeJS.Timeout>} */
  #timers = new Set();
  #hasEnded = false;

  /**
   * @template {typeof setTimeout | typeof setInterval} Schedule
   * @param {Schedule} schedule
   */
  #tracked(schedule) {
    return new Proxy(schedule, {
      apply: (target, _, args) => {
        const timer = Reflect.apply(target, undefined, args);
        // Work that was under way at the end can still ask for a retry or a cache timer.
        if (this.#hasEnded) clearTimeout(timer);
        else this.#timers.add(timer);
        return timer;
      },
    });
  }
}

// partysocket copies every message into a MessageEvent, which React Native keeps to itself.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init: { data?: unknown } = {}) {
      super(type);
      this.data = init.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}

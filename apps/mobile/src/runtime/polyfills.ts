// partysocket constructs a MessageEvent for each socket message, and React Native has no such global.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init?: { data?: unknown }) {
      super(type);
      this.data = init?.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}

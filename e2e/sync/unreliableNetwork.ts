import { WebSocket } from 'ws';

export type Fault = 'none' | 'loseRequest' | 'loseResponse' | 'duplicateRequest' | 'serviceUnavailable';

/** One device's connection to the server. `chooseFault` is called for each request, append and publication. */
export function createUnreliableNetwork() {
  const sockets = new Set<WebSocket>();
  const settings = { isOnline: true, chooseFault: (): Fault => 'none' };

  async function sendRequest(request: Request) {
    const fault = settings.isOnline ? settings.chooseFault() : 'loseRequest';
    if (fault === 'loseRequest') throw new TypeError('The request was lost');
    if (fault === 'serviceUnavailable') return new Response(null, { status: 503 });
    if (fault === 'duplicateRequest') await (await fetch(request.clone())).arrayBuffer();

    const response = await fetch(request);
    if (fault !== 'loseResponse' && settings.isOnline) return response;
    await response.arrayBuffer();
    throw new TypeError('The response was lost');
  }

  class UnreliableWebSocket extends WebSocket {
    constructor(url: string) {
      super(url);
      sockets.add(this);
      this.on('close', () => sockets.delete(this));
      // ws reports a socket that is closed while it connects as an error, after its user has stopped listening.
      this.on('error', () => undefined);
      if (!settings.isOnline) queueMicrotask(() => this.terminate());
    }

    override send(text: string) {
      const fault = text.includes('"append"') ? settings.chooseFault() : 'none';
      if (fault !== 'loseRequest') super.send(text);
      if (fault === 'duplicateRequest') super.send(text);
    }

    override emit(eventName: string, ...args: unknown[]) {
      const canBeLost = eventName === 'message' && /"(appended|publication)"/.test(String(args[0]));
      return canBeLost && settings.chooseFault() === 'loseResponse' ? false : super.emit(eventName, ...args);
    }
  }

  return {
    fetch: sendRequest,
    WebSocket: UnreliableWebSocket,
    isOnline: () => settings.isOnline,
    setOnline(isOnline: boolean) {
      settings.isOnline = isOnline;
      if (!isOnline) for (const socket of sockets) socket.terminate();
    },
    setFaults(chooseFault: () => Fault) {
      settings.chooseFault = chooseFault;
    },
  };
}

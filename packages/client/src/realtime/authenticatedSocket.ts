import {
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  ServerMessageSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientMessage,
  type ServerMessage,
} from '@table-tennis/contract';
import ReconnectingWebSocket from 'partysocket/ws';
import * as v from 'valibot';
import { getRetryDelayMs } from '../backoff';
import type { CancelTimer, Clock } from '../clock';

const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

const FrameSchema = v.pipe(v.string(), v.parseJson(), ServerMessageSchema);

export type WebSocketConstructor = new (url: string) => unknown;

export type SocketOptions = {
  baseUrl: string;
  getToken: () => string | null;
  WebSocket: WebSocketConstructor;
  clock: Clock;
  /** The server rejected the token. The socket stays closed. */
  onUnauthorized: () => void;
};

type SocketListener = { onMessage: (message: ServerMessage) => void; onDisconnect: () => void };

type AuthenticatedSocket = {
  connect: () => void;
  disconnect: () => void;
  sendMessage: (message: ClientMessage) => void;
};

/** A socket that authenticates after every reconnect, and reconnects when the heartbeats stop. */
export function createAuthenticatedSocket(options: SocketOptions, listener: SocketListener): AuthenticatedSocket {
  const socket = new ReconnectingWebSocket(options.baseUrl.replace(/^http/, 'ws') + REALTIME_PATH, null, {
    WebSocket: options.WebSocket,
    startClosed: true,
    maxEnqueuedMessages: 0,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    minReconnectionDelay: getRetryDelayMs(1),
    maxReconnectionDelay: getRetryDelayMs(4),
  });
  let cancelHeartbeatTimeout: CancelTimer | undefined;

  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function handleDisconnect(): void {
    cancelHeartbeatTimeout?.();
    listener.onDisconnect();
  }

  function reconnectSocket(): void {
    handleDisconnect();
    socket.reconnect();
  }

  function restartHeartbeatTimeout(): void {
    cancelHeartbeatTimeout?.();
    cancelHeartbeatTimeout = options.clock.setTimer(reconnectSocket, HEARTBEAT_TIMEOUT_MS);
  }

  socket.onopen = () => {
    restartHeartbeatTimeout();
    sendMessage({ type: 'authenticate', token: options.getToken() ?? '' });
  };
  socket.onmessage = (event) => {
    restartHeartbeatTimeout();
    // A newer server may send message types that this release does not support.
    const result = v.safeParse(FrameSchema, event.data);
    if (result.success) listener.onMessage(result.output);
  };
  socket.onclose = (event) => {
    handleDisconnect();
    if (event.code !== UNAUTHORIZED_CLOSE_CODE) return;
    socket.close();
    options.onUnauthorized();
  };

  return {
    connect: reconnectSocket,
    disconnect() {
      socket.close();
      handleDisconnect();
    },
    sendMessage,
  };
}

import type {
  AppendEventsInput,
  Channel,
  ChannelPayload,
  ErrorCode,
  MatchProgress,
  ServerMessage,
} from '@table-tennis/contract';
import { createStore } from 'zustand/vanilla';
import { createRequestError } from '../errors';
import type { ReadonlyStore } from '../readonlyStore';
import { createAuthenticatedSocket, type SocketOptions } from './authenticatedSocket';

const APPEND_TIMEOUT_MS = 3_000;

export type ChannelListener = {
  onPayload: (payload: ChannelPayload) => void;
  /** Called whenever the subscription starts, also after a reconnect. Refetch here: earlier payloads were missed. */
  onSubscribed?: () => void;
  onRejected?: (code: ErrorCode) => void;
  /** Called with each heartbeat, on match channels only. */
  onMatchProgress?: (progress: MatchProgress) => void;
};

export type RealtimeConnection = {
  status: ReadonlyStore<{ isConnected: boolean }>;
  /** Connects at once unless connected, and keeps reconnecting until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
  /** Returns the function that ends the subscription. */
  subscribe: (channel: Channel, listener: ChannelListener) => () => void;
  appendEvents: (input: AppendEventsInput) => Promise<{ lastSeq: number }>;
};

export function createRealtimeConnection(options: SocketOptions): RealtimeConnection {
  const status = createStore(() => ({ isConnected: false }));
  const listenersByChannel = new Map<Channel, Set<ChannelListener>>();
  const rateLimitedChannels = new Set<Channel>();
  const settleByRequestId = new Map<number, (result: number | Error) => void>();
  const socket = createAuthenticatedSocket(options, { onMessage: handleMessage, onDisconnect: handleDisconnect });
  let lastRequestId = 0;

  function getListeners(channel: Channel): ChannelListener[] {
    return [...(listenersByChannel.get(channel) ?? [])];
  }

  function requestSubscription(channel: Channel): void {
    rateLimitedChannels.delete(channel);
    if (status.getState().isConnected && listenersByChannel.has(channel))
      socket.sendMessage({ type: 'subscribe', channel });
  }

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'publication':
        for (const listener of getListeners(message.channel)) listener.onPayload(message.payload);
        break;
      case 'appended':
        settleByRequestId.get(message.requestId)?.(message.lastSeq);
        break;
      case 'appendRejected':
        settleByRequestId.get(message.requestId)?.(createRequestError(message.code, message.message));
        break;
      case 'authenticated':
        status.setState({ isConnected: true });
        for (const channel of listenersByChannel.keys()) requestSubscription(channel);
        break;
      case 'subscribed':
        for (const listener of getListeners(message.channel)) listener.onSubscribed?.();
        break;
      case 'subscriptionRejected':
        if (message.code === 'TOO_MANY_REQUESTS') rateLimitedChannels.add(message.channel);
        for (const listener of getListeners(message.channel)) listener.onRejected?.(message.code);
        break;
      case 'heartbeat':
        for (const channel of rateLimitedChannels) requestSubscription(channel);
        for (const progress of message.matches) {
          for (const listener of getListeners(`match:${progress.matchId}`)) listener.onMatchProgress?.(progress);
        }
        break;
      case 'error':
        // The server closes the socket after this message.
        break;
    }
  }

  function handleDisconnect(): void {
    if (status.getState().isConnected) status.setState({ isConnected: false });
    for (const settleAppend of settleByRequestId.values())
      settleAppend(new Error('The socket closed before the server responded to the append'));
  }

  function appendEvents(input: AppendEventsInput): Promise<{ lastSeq: number }> {
    lastRequestId += 1;
    const requestId = lastRequestId;
    return new Promise((resolve, reject) => {
      // After a timeout the connection is considered lost. Reconnecting rejects the pending append.
      const cancelTimeout = options.clock.setTimer(socket.connect, APPEND_TIMEOUT_MS);
      settleByRequestId.set(requestId, (result) => {
        cancelTimeout();
        settleByRequestId.delete(requestId);
        if (typeof result === 'number') resolve({ lastSeq: result });
        else reject(result);
      });
      socket.sendMessage({ type: 'append', requestId, input });
    });
  }

  return {
    status,
    connect() {
      if (!status.getState().isConnected) socket.connect();
    },
    disconnect: socket.disconnect,
    subscribe(channel, listener) {
      const listeners = listenersByChannel.get(channel) ?? new Set();
      listenersByChannel.set(channel, listeners.add(listener));
      requestSubscription(channel);
      return () => {
        if (!listeners.delete(listener) || listeners.size > 0) return;
        listenersByChannel.delete(channel);
        if (status.getState().isConnected) socket.sendMessage({ type: 'unsubscribe', channel });
      };
    },
    appendEvents,
  };
}

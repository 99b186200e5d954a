import type { Channel, ChannelPayload, ServerMessage } from '@table-tennis/contract';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createPeerNotifier, type PeerMessage } from './peerNotifier';

export type Subscriber = {
  caller: { id: string } | null;
  sendText: (text: string) => void;
  closeAsUnauthorized: () => void;
};

export type RealtimeHub = {
  instanceId: string;
  /** Sends `payload` to the channels' subscribers on every instance. Call it after the commit. */
  publish: (channels: Channel[], payload: ChannelPayload) => void;
  /** Closes the sockets of sessions or screens on every instance. Call it after deleting their rows. */
  revokeCredentials: (credentialIds: string[]) => void;
  /** Ends a caller's subscriptions to `channel` on every instance. Call it after they have lost access to it. */
  revokeSubscriptions: (channel: Channel, callerId: string) => void;
  addSubscriber: (channel: Channel, subscriber: Subscriber) => void;
  removeSubscriber: (channel: Channel, subscriber: Subscriber) => void;
  /** Both return how many sockets the session or screen then has on this instance. */
  addCredentialSocket: (credentialId: string, subscriber: Subscriber) => number;
  removeCredentialSocket: (credentialId: string, subscriber: Subscriber) => number;
  deliverToLocalSubscribers: (message: PeerMessage) => void;
  /** Resolves when the other instances have been sent everything published so far. */
  flush: () => Promise<void>;
};

export function getUserChannels(userIds: readonly string[]): Channel[] {
  return userIds.map((userId): Channel => `user:${userId}`);
}

export function createRealtimeHub(pool: pg.Pool, logger: Logger): RealtimeHub {
  // A key is a channel or a credential id.
  const subscribersByKey = new Map<string, Set<Subscriber>>();
  const peerNotifier = createPeerNotifier(pool, logger);

  function addSubscriber(key: string, subscriber: Subscriber): number {
    const subscribers = subscribersByKey.get(key) ?? new Set<Subscriber>();
    subscribersByKey.set(key, subscribers.add(subscriber));
    return subscribers.size;
  }

  function removeSubscriber(key: string, subscriber: Subscriber): number {
    const subscribers = subscribersByKey.get(key);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) subscribersByKey.delete(key);
    return subscribers?.size ?? 0;
  }

  function deliverToLocalSubscribers(message: PeerMessage): void {
    if ('payload' in message) {
      for (const channel of message.channels) sendPublication(channel, message.payload);
    } else if ('unsubscribedCallerId' in message) {
      for (const channel of message.channels) unsubscribeCaller(channel, message.unsubscribedCallerId);
    } else {
      for (const subscriber of subscribersByKey.get(message.revokedCredentialId) ?? [])
        subscriber.closeAsUnauthorized();
    }
  }

  function sendPublication(channel: Channel, payload: ChannelPayload): void {
    const subscribers = subscribersByKey.get(channel);
    if (subscribers === undefined) return;
    const text = JSON.stringify({ type: 'publication', channel, payload } satisfies ServerMessage);
    for (const subscriber of subscribers) subscriber.sendText(text);
  }

  function unsubscribeCaller(channel: Channel, callerId: string): void {
    for (const subscriber of subscribersByKey.get(channel) ?? []) {
      if (subscriber.caller?.id === callerId) removeSubscriber(channel, subscriber);
    }
  }

  function broadcastMessage(message: PeerMessage): void {
    peerNotifier.enqueueMessage(message);
    deliverToLocalSubscribers(message);
  }

  return {
    instanceId: peerNotifier.instanceId,
    publish: (channels, payload) => broadcastMessage({ channels, payload }),
    revokeCredentials(credentialIds) {
      for (const revokedCredentialId of credentialIds) broadcastMessage({ revokedCredentialId });
    },
    revokeSubscriptions: (channel, callerId) =>
      broadcastMessage({ channels: [channel], unsubscribedCallerId: callerId }),
    addSubscriber,
    removeSubscriber,
    addCredentialSocket: addSubscriber,
    removeCredentialSocket: removeSubscriber,
    deliverToLocalSubscribers,
    flush: peerNotifier.flush,
  };
}

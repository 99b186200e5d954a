import type { Channel, ChannelPayload, ServerMessage } from '@table-tennis/contract';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createPeerNotifier, type PeerMessage } from './peerNotifier';

export type Subscriber = { sendText: (text: string) => void };

export type RealtimeHub = {
  instanceId: string;
  /** Sends `payload` to the channels' subscribers on every instance. Call it after the commit. */
  publish: (channels: Channel[], payload: ChannelPayload) => void;
  /** Closes the sockets of sessions or screens on every instance. Call it after deleting their rows. */
  revokeCredentials: (credentialIds: string[]) => void;
  addSubscriber: (channel: Channel, subscriber: Subscriber) => void;
  removeSubscriber: (channel: Channel, subscriber: Subscriber) => void;
  setRevocationListener: (listener: (credentialId: string) => void) => void;
  deliverLocally: (message: PeerMessage) => void;
  /** Resolves when the other instances have been sent everything published so far. */
  flush: () => Promise<void>;
};

export function getUserChannels(userIds: readonly string[]): Channel[] {
  return userIds.map((userId): Channel => `user:${userId}`);
}

export function createRealtimeHub(pool: pg.Pool, logger: Logger): RealtimeHub {
  const subscribersByChannel = new Map<Channel, Set<Subscriber>>();
  const peerNotifier = createPeerNotifier(pool, logger);
  let revocationListener: ((credentialId: string) => void) | undefined;

  function deliverLocally(message: PeerMessage): void {
    if ('revokedCredentialId' in message) {
      revocationListener?.(message.revokedCredentialId);
      return;
    }
    for (const channel of message.channels) {
      const subscribers = subscribersByChannel.get(channel);
      if (subscribers === undefined) continue;
      const text = JSON.stringify({ type: 'publication', channel, payload: message.payload } satisfies ServerMessage);
      for (const subscriber of subscribers) subscriber.sendText(text);
    }
  }

  function broadcastMessage(message: PeerMessage): void {
    peerNotifier.enqueueMessage(message);
    deliverLocally(message);
  }

  return {
    instanceId: peerNotifier.instanceId,
    publish: (channels, payload) => broadcastMessage({ channels, payload }),
    revokeCredentials(credentialIds) {
      for (const revokedCredentialId of credentialIds) broadcastMessage({ revokedCredentialId });
    },
    addSubscriber(channel, subscriber) {
      subscribersByChannel.set(channel, (subscribersByChannel.get(channel) ?? new Set<Subscriber>()).add(subscriber));
    },
    removeSubscriber(channel, subscriber) {
      const subscribers = subscribersByChannel.get(channel);
      subscribers?.delete(subscriber);
      if (subscribers?.size === 0) subscribersByChannel.delete(channel);
    },
    setRevocationListener(listener) {
      revocationListener = listener;
    },
    deliverLocally,
    flush: peerNotifier.flush,
  };
}

import pg from 'pg';
import type { ServerContext } from '../context';
import { NOTIFY_CHANNEL, type PeerEnvelope } from './peerNotifier';

const RECONNECT_DELAY_MS = 500;

/**
 * Delivers the other instances' messages to this instance's sockets. Messages sent while the LISTEN
 * connection is down are lost, so `onReconnect` must make the clients refetch.
 */
export async function startPeerListener(
  { config, logger, realtime }: ServerContext,
  onReconnect: () => void,
): Promise<{ stop: () => Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function handleNotification({ payload }: pg.Notification): void {
    if (payload === undefined || payload.includes(realtime.instanceId)) return;
    // Only instances of this server notify on the channel.
    const envelope = JSON.parse(payload) as PeerEnvelope;
    for (const message of envelope.messages) realtime.deliverToLocalSubscribers(message);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: config.databaseUrl, keepAlive: true });
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', handleNotification);
    await client.connect();
    try {
      await client.query(`LISTEN ${NOTIFY_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => void connectClient().then(onReconnect, scheduleReconnect), RECONNECT_DELAY_MS);
  }

  await connectClient();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}

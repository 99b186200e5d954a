import { once } from 'node:events';
import { REALTIME_PATH, type Channel, type ServerMessage } from '@table-tennis/contract';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };

/** Opens a socket that records what it receives, and closes it after the test. With a token, it authenticates first. */
export async function openTestSocket(server: { url: string }, token: string | null) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + REALTIME_PATH);
  const messages: ServerMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  function sendMessage(message: unknown) {
    socket.send(JSON.stringify(message));
  }

  function waitForMessage(type: ServerMessage['type']) {
    return vi.waitUntil(() => messages.find((message) => message.type === type), WAIT_OPTIONS);
  }

  function getPayloads() {
    return messages.flatMap((message) => (message.type === 'publication' ? [message.payload] : []));
  }

  function waitForPayload(type: string) {
    return vi.waitUntil(() => getPayloads().find((payload) => payload.type === type), WAIT_OPTIONS);
  }

  /** Resolves with the server's answer: a 'subscribed' or a 'subscriptionRejected' message. */
  function subscribeTo(channel: Channel) {
    sendMessage({ type: 'subscribe', channel });
    return vi.waitUntil(
      () =>
        messages.find(
          (message) => message.type !== 'publication' && 'channel' in message && message.channel === channel,
        ),
      WAIT_OPTIONS,
    );
  }

  if (token !== null) {
    sendMessage({ type: 'authenticate', token });
    await waitForMessage('authenticated');
  }
  return { socket, messages, closeCode, sendMessage, waitForMessage, getPayloads, waitForPayload, subscribeTo };
}

import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@table-tennis/contract';
import type { PlayerOptions, TestPlayer, TestServer } from './testServer';

export function createPushToken() {
  return `ExponentPushToken[${randomUUID()}]`;
}

/** Returns the pushes sent to `token`, once every job has run. */
export async function getPushesTo(server: TestServer, token: string) {
  await server.waitForJobs();
  return server.fakes.pushSender.sentPushes.filter((push) => push.token === token);
}

export async function createPlayerWithPushToken(server: TestServer, options: PlayerOptions = {}) {
  const player = await server.createPlayer(options);
  const pushToken = createPushToken();
  await player.api.notifications.savePushToken({ token: pushToken });
  return { ...player, pushToken, getPushes: () => getPushesTo(server, pushToken) };
}

export async function sendMessageTo(sender: TestPlayer, recipients: TestPlayer[], content: Partial<MessageInput> = {}) {
  const { id: conversationId } = await sender.api.chat.openConversation({ userIds: recipients.map(({ id }) => id) });
  const messageKey = { conversationId, messageId: randomUUID() };
  await sender.api.chat.sendMessage({ ...messageKey, content: { kind: 'text', body: 'Hello', ...content } });
  return messageKey;
}

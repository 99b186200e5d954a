import { randomUUID } from 'node:crypto';
import type { MessageInput } from '@table-tennis/contract';
import type { TestPlayer } from './testServer';

/** Returns the id of the conversation of `player` and `others`. */
export async function openChat(player: TestPlayer, ...others: { id: string }[]) {
  const conversation = await player.api.chat.openConversation({ userIds: others.map(({ id }) => id) });
  return conversation.id;
}

export function sendText(sender: TestPlayer, conversationId: string, body: string, messageId: string = randomUUID()) {
  return sender.api.chat.sendMessage({ conversationId, messageId, content: { kind: 'text', body } });
}

/** Returns the key that `answerProposal` and `getMessage` take. */
export async function sendProposal(
  sender: TestPlayer,
  conversationId: string,
  proposal: { proposalAt: string; body?: string; venueId?: string; isChallenge?: boolean },
) {
  const key = { conversationId, messageId: randomUUID() };
  await sender.api.chat.sendMessage({ ...key, content: { kind: 'proposal', ...proposal } });
  return key;
}

/** Opens the conversation, sends one message and returns its key. */
export async function sendMessageTo(sender: TestPlayer, recipients: TestPlayer[], content: Partial<MessageInput> = {}) {
  const key = { conversationId: await openChat(sender, ...recipients), messageId: randomUUID() };
  await sender.api.chat.sendMessage({ ...key, content: { kind: 'text', body: 'Hello', ...content } });
  return key;
}

export async function listConversations(player: TestPlayer) {
  return (await player.api.chat.listConversations({})).conversations;
}

/** The contents of the latest page, oldest first. */
export async function listContents(reader: TestPlayer, conversationId: string) {
  const { messages } = await reader.api.chat.listMessages({ conversationId });
  return messages.map((message) => message.content).reverse();
}

export async function listTexts(reader: TestPlayer, conversationId: string) {
  return (await listContents(reader, conversationId)).flatMap((content) =>
    content.kind === 'text' ? content.body : [],
  );
}

type PlayerFactory = { createPlayer: (options: { displayName: string }) => Promise<TestPlayer> };

/** Two new players and their empty conversation. */
export async function createDirectChat({ createPlayer }: PlayerFactory) {
  const mara = await createPlayer({ displayName: 'Mara Keller' });
  const lena = await createPlayer({ displayName: 'Lena Roth' });
  return { mara, lena, conversationId: await openChat(mara, lena) };
}

/** Three new players and their empty conversation. */
export async function createGroupChat(factory: PlayerFactory) {
  const { mara, lena } = await createDirectChat(factory);
  const jonas = await factory.createPlayer({ displayName: 'Jonas Weber' });
  return { mara, lena, jonas, conversationId: await openChat(mara, lena, jonas) };
}

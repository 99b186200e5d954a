import { randomUUID } from 'node:crypto';
import { createPointEvents } from '@table-tennis/scoring/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import * as backend from '../../../../server/test/backend/backendClient';
import {
  createDirectChat,
  createGroupChat,
  listContents,
  listTexts,
  sendProposal,
  sendText,
} from '../../../../server/test/chat';
import { MATCH_TO_A, playMatch, startMatch } from '../../../../server/test/matches';
import { enterText, pressButton, renderApp, selectOption } from '../../../test/renderApp';
import { createTestAdapters } from '../../../test/testAdapters';

const HOUR_MS = 3_600_000;

/** Mara's phone shows her conversation with Lena, who has written 'Hello'. */
async function openConversation() {
  const chat = await createDirectChat(backend);
  const message = await sendText(chat.lena, chat.conversationId, 'Hello');
  const url = `/chats/${chat.conversationId}`;
  const app = renderApp({ player: chat.mara, url });
  await screen.findByText('Hello');
  const setOnline = (isOnline: boolean) => act(() => app.adapters.network.setState({ isOnline }));
  return { ...chat, ...app, url, message, setOnline };
}

async function writeMessage(text: string) {
  await enterText('Your message', text);
  await pressButton('Send');
}

test('a message arrives in the open conversation', async () => {
  const { lena, conversationId } = await openConversation();

  await sendText(lena, conversationId, 'Are you there?');

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
});

test('opening an unread conversation from the list marks it as read', async () => {
  const { mara, lena, conversationId } = await createDirectChat(backend);
  renderApp({ player: mara, url: '/chats' });
  await screen.findByText('No chats yet');
  await sendText(lena, conversationId, 'Hello');

  await pressButton(/^Lena Roth · 1 unread message · Hello/);

  await waitFor(async () => expect(await mara.api.chat.getUnreadCount()).toEqual({ unreadCount: 0 }));
});

test('earlier messages load on request', async () => {
  const { mara, lena, conversationId } = await createDirectChat(backend);
  for (let index = 1; index <= 32; index++) await sendText(lena, conversationId, `Message ${index}`);
  renderApp({ player: mara, url: `/chats/${conversationId}` });
  const getLoadedCount = () => screen.UNSAFE_getAllByProps({ inverted: true })[0].props.data.length;

  await waitFor(() => {
    const button = screen.queryByRole('button', { name: 'Load earlier messages' });
    if (button !== null) fireEvent.press(button);
    expect(getLoadedCount()).toBe(32);
  });
});

test('messages written offline survive a restart and are sent once, in order', async () => {
  const { adapters, killApp, lena, conversationId, setOnline } = await openConversation();
  setOnline(false);
  await writeMessage('First');
  await writeMessage('Second');
  await screen.findByText('Sends when you’re online');

  killApp();
  renderApp({ adapters });
  setOnline(true);

  await waitFor(async () => expect(await listTexts(lena, conversationId)).toEqual(['Hello', 'First', 'Second']));
});

/** Mara writes offline, and Lena blocks her before the message is sent. */
async function writeMessageBeforeBlock() {
  const { mara, lena, setOnline } = await openConversation();
  setOnline(false);
  await writeMessage('Still on for tonight?');
  await lena.api.blocks.create({ userId: mara.id });
  setOnline(true);
  await screen.findByText('This chat isn’t available');
}

test('a refused message stays visible with its cause', async () => {
  await writeMessageBeforeBlock();

  expect(await screen.findByText('Not sent: this chat was no longer available.')).toBeOnTheScreen();
  expect(screen.getByText('Still on for tonight?')).toBeOnTheScreen();
});

test('a refused message in an unavailable chat offers no Send again', async () => {
  await writeMessageBeforeBlock();
  await screen.findByText(/^Not sent/);

  expect(screen.queryAllByRole('button', { name: 'Send again' }).length).toBe(0);
});

test('a draft survives a restart', async () => {
  const { adapters, killApp, url } = await openConversation();
  await enterText('Your message', 'Half a thought');

  killApp();
  renderApp({ adapters, url });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('Challenge opens the proposal form, which sends a challenge and closes onto the conversation', async () => {
  const { mara, lena, conversationId } = await createDirectChat(backend);
  const adapters = createTestAdapters();
  const nowMs = adapters.clock.getNowMs();
  adapters.clock.getNowMs = () => nowMs;
  const { getPathname } = renderApp({ player: mara, adapters, url: `/chats/with/${lena.id}?intent=challenge` });
  const expectedTime = addDays(nowMs, 2);
  expectedTime.setHours(19, 30, 0, 0);

  await pressButton('Date: later');
  await pressButton('Time: later');
  await pressButton('Send challenge');

  await screen.findByRole('button', { name: 'Call off' });
  expect(getPathname()).toBe(`/chats/${conversationId}`);
  expect(await listContents(lena, conversationId)).toMatchObject([
    { isChallenge: true, proposalAt: expectedTime.toISOString() },
  ]);
});

test('the proposal form refuses a time in the past', async () => {
  await openConversation();
  await pressButton('Propose a match');

  await pressButton('Date: earlier');
  await pressButton('Date: earlier');
  await pressButton('Send proposal');

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
});

test('a proposal at a venue that the server lacks can be sent without the venue', async () => {
  const { lena, conversationId, url } = await openConversation();
  act(() => router.push(`${url}/proposal?venueId=${randomUUID()}&venueName=Nordpark`));
  await pressButton('Send proposal');

  await pressButton('Send without it');

  await screen.findByRole('button', { name: 'Call off' });
  const proposals = (await listContents(lena, conversationId)).filter(({ kind }) => kind === 'proposal');
  expect(proposals).toMatchObject([{ venue: null }]);
});

test("an accepted proposal appears on its sender's Home", async () => {
  const { mara, lena, conversationId } = await createDirectChat(backend);
  const key = await sendProposal(mara, conversationId, { proposalAt: new Date(Date.now() + HOUR_MS).toISOString() });
  renderApp({ player: mara });
  await screen.findByText('No matches yet');

  await lena.api.chat.answerProposal({ ...key, answer: 'accepted' });

  expect(await screen.findByText('Lena Roth')).toBeOnTheScreen();
});

test('Add players opens a group with the chosen player', async () => {
  const { mara, jonas, lena } = await createGroupChat(backend);
  await playMatch(mara, jonas);
  renderApp({ player: mara, url: `/chats/with/${lena.id}` });

  await pressButton('Chat details: Lena Roth');
  await pressButton(/^Add players/);
  await pressButton(/Jonas Weber/);
  await pressButton('Start group chat');

  expect(await screen.findByRole('button', { name: 'Chat details: Jonas, Lena' })).toBeOnTheScreen();
});

test('leaving a group removes it from the list', async () => {
  const { mara, lena, conversationId } = await createGroupChat(backend);
  await sendText(lena, conversationId, 'Hello');
  renderApp({ player: mara, url: '/chats' });

  await pressButton(/^Jonas, Lena/);
  await pressButton('Chat details: Jonas, Lena');
  await pressButton('Leave chat');
  await pressButton('Leave');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test("a member who leaves disappears from the open group's header", async () => {
  const { mara, lena, conversationId } = await createGroupChat(backend);
  await sendText(lena, conversationId, 'Hello');
  renderApp({ player: mara, url: `/chats/${conversationId}` });
  await screen.findByText('Hello');

  await lena.api.chat.leaveConversation({ conversationId });

  await screen.findByText('Lena left the chat');
  expect(await screen.findByRole('button', { name: 'Chat details: Jonas, You' })).toBeOnTheScreen();
});

test('the match card follows the score, then shows the result', async () => {
  const { mara, lena, conversationId } = await openConversation();
  const { matchId } = await startMatch(lena, mara, { conversationId });
  const events = createPointEvents(MATCH_TO_A);
  const appendEvents = (start: number, end?: number) =>
    lena.api.matches.appendEvents({ matchId, expectedSeq: start, events: events.slice(start, end) });

  await appendEvents(0, 1);
  await screen.findByText('1–0');
  await appendEvents(1, 3);
  await screen.findByText('3–0');
  await appendEvents(3);
  await lena.api.matches.finish({ matchId, expectedSeq: events.length, outcome: 'completed' });

  expect(await screen.findByText('Lena won')).toBeOnTheScreen();
});

test("blocking removes the conversation from the blocker's list", async () => {
  const { mara, lena, conversationId } = await createDirectChat(backend);
  await sendText(lena, conversationId, 'Hello');
  renderApp({ player: mara, url: '/chats' });

  await pressButton(/^Lena Roth/);
  await pressButton('Chat details: Lena Roth');
  await pressButton('Block player');
  await pressButton('Block');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test("a block removes the blocker from the blocked player's cache", async () => {
  const { mara, lena, getUser } = await openConversation();
  const getCachedText = () => JSON.stringify(getUser().queryClient.getQueriesData({}));
  act(() => router.dismissTo('/chats'));
  await screen.findByRole('button', { name: /^Lena Roth/ });

  await lena.api.blocks.create({ userId: mara.id });

  await waitFor(() => expect(getCachedText()).not.toMatch(/Lena|Hello/));
});

test('reporting a message creates a moderation record', async () => {
  const { mara, message } = await openConversation();

  fireEvent(screen.getByText('Hello'), 'longPress');
  await pressButton('Report message');
  await selectOption('Spam or advertising');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  const records = await backend.runSql('SELECT * FROM moderation_records WHERE subject_id = $1', [message.id]);
  expect(records).toMatchObject([{ subject: 'message', reporter_id: mara.id, reason: 'spam' }]);
});

test('the details of a report are kept when its sheet closes', async () => {
  await openConversation();
  await pressButton('Chat details: Lena Roth');
  await pressButton('Report player');
  await enterText('What happened? (optional)', 'A long account');

  await pressButton('Close');
  await pressButton('Report player');

  expect(screen.getByDisplayValue('A long account')).toBeOnTheScreen();
});

test('a member who does not play sees the live score', async () => {
  const { mara, lena, jonas, conversationId } = await createGroupChat(backend);
  const match = await startMatch(lena, jonas, { conversationId, points: 'A' });
  renderApp({ player: mara, url: `/chats/${conversationId}` });
  await screen.findByText('1–0');

  const events = createPointEvents('B');
  await lena.api.matches.appendEvents({ ...match, events });

  expect(await screen.findByText('1–1')).toBeOnTheScreen();
});

test("a deleted user's message is shown under 'Deleted user'", async () => {
  const { mara, lena, conversationId } = await createGroupChat(backend);
  await sendText(lena, conversationId, 'Goodbye');
  await backend.runSql('DELETE FROM users WHERE id = $1', [lena.id]);

  renderApp({ player: mara, url: `/chats/${conversationId}` });

  expect(await screen.findByLabelText('Deleted user: Goodbye')).toBeOnTheScreen();
});

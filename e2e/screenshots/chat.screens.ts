import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createPlayer, createSessionFor, runSql } from '../../apps/server/test/backend/backendClient';
import { openChat, sendProposal, sendText } from '../../apps/server/test/chat';
import { playMatch, startMatch } from '../../apps/server/test/matches';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests, stallRequests } from './captureScreen';

const DAY_MS = 24 * 60 * 60 * 1_000;

function getEveningInDays(dayCount: number) {
  return `${new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10)}T18:00:00Z`;
}

async function createChat() {
  const player = await createPlayer({ displayName: 'Ida Brandt' });
  const other = await createPlayer({ displayName: 'Konstantin-Alexander Obermaier' });
  const conversationId = await openChat(player, other);
  return { player, other, conversationId, path: `/chats/${conversationId}` };
}

function setOnline(phone: Page, isOnline: boolean) {
  return phone.evaluate((state) => window.preview.adapters.network.setState(state), { isOnline });
}

/** For `beforeLoad`: keeps the demo data's messages unread for other scenarios. */
const stubReadPositionRequests = (page: Page) => page.route('**/read-position', (route) => route.fulfill({ json: {} }));

test('the demo chats', async ({ openPhone }) => {
  const player = await createSessionFor('mara@example.com');
  const phone = await openPhone({ player, path: '/chats', beforeLoad: stubReadPositionRequests });
  await getButton(phone, /^Lena Roth/).waitFor();
  await captureScreen(phone, 'chat/list');

  for (const [title, content, name] of [
    ['Lena Roth', /^I’ve been practising/, 'open-proposal'],
    ['Jonas Weber', /^Jonas accepted/, 'accepted-proposal'],
    ['Jonas, Lena, Sofia', /^Fine by me/, 'group'],
    ['Ana Ruiz', /^Hi Ana/, 'coaching-request'],
  ] as const) {
    await getButton(phone, new RegExp(`^${title} ·`)).click();
    await phone.getByText(content).waitFor();
    await captureScreen(phone, `chat/${name}`);
    await getButton(phone, 'Back').click();
  }
});

test('details, Add players and a new chat', async ({ openPhone }) => {
  const player = await createSessionFor('mara@example.com');
  const phone = await openPhone({ player, path: '/chats', beforeLoad: stubReadPositionRequests });
  await getButton(phone, 'New chat').click();
  await phone.getByText('Players you know').waitFor();
  await captureScreen(phone, 'chat/new-chat');
  await getButton(phone, 'Close').click();

  await getButton(phone, /^Lena Roth/).click();
  await getButton(phone, /^Chat details/).click();
  await captureScreen(phone, 'chat/details');

  await getButton(phone, /^Add players/).click();
  await getButton(phone, /Sofia Conti/).click();
  await captureScreen(phone, 'chat/add-players');
});

test('an accepted proposal on Home', async ({ openPhone }) => {
  const { player, other, conversationId } = await createChat();
  const key = await sendProposal(other, conversationId, { proposalAt: getEveningInDays(2) });
  await player.api.chat.answerProposal({ ...key, answer: 'accepted' });
  const phone = await openPhone({ player });
  await phone.getByText(other.displayName).waitFor();
  await captureScreen(phone, 'chat/home-proposal');
});

test('a challenge', async ({ openPhone }) => {
  const { player, other } = await createChat();
  const phone = await openPhone({ player, path: `/chats/with/${other.id}?intent=challenge` });
  await getButton(phone, 'Send challenge').waitFor();
  await captureScreen(phone, 'chat/challenge-form');

  await getButton(phone, 'Close').click();
  await phone.getByText('Say hello').waitFor();
  await captureScreen(phone, 'chat/conversation-empty');
});

test('a proposal at a venue, with a past time', async ({ openPhone }) => {
  const { player, other } = await createChat();
  await playMatch(player, other, { rated: false });
  const [venue] = await runSql("SELECT id FROM venues WHERE name = 'Riverside Sports Hall'");
  const phone = await openPhone({ player, path: `/venues/${venue?.id}` });
  await getButton(phone, /^Propose a match/).click();
  await getButton(phone, new RegExp(other.displayName)).click();
  await getButton(phone, 'Choose a time').click();
  await getButton(phone, 'Date: earlier').click();
  await getButton(phone, 'Date: earlier').click();
  await getButton(phone, 'Send proposal').click();
  await phone.getByText('Choose a time in the future.').waitFor();
  await captureScreen(phone, 'chat/proposal-form-error');

  await getButton(phone, 'Date: later').click();
  await getButton(phone, 'Date: later').click();
  await getButton(phone, 'Send proposal').click();
  await getButton(phone, 'Call off').waitFor();
  await captureScreen(phone, 'chat/own-proposal');
});

test('a proposal at a venue that the server lacks', async ({ openPhone }) => {
  const { player, other } = await createChat();
  await playMatch(player, other, { rated: false });
  const phone = await openPhone({ player, path: `/chats/new?venueId=${randomUUID()}&venueName=Nordpark` });
  await getButton(phone, new RegExp(other.displayName)).last().click();
  await getButton(phone, 'Choose a time').click();
  await getButton(phone, 'Send proposal').click();
  await getButton(phone, 'Send without it').waitFor();
  await captureScreen(phone, 'chat/proposal-refused');
});

test('earlier pages of a long conversation', async ({ openPhone }) => {
  const { player, other, conversationId, path } = await createChat();
  for (let index = 1; index <= 70; index++)
    await sendText(index % 2 === 0 ? player : other, conversationId, `Message ${index}`);
  const phone = await openPhone({ player, path });
  await phone.getByText('Message 70').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -1_500);
    await expect(phone.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await captureScreen(phone, 'chat/scrolled-back');
});

test('closed proposals and a live match', async ({ openPhone }) => {
  const { player, other, conversationId, path } = await createChat();
  const expired = await sendProposal(other, conversationId, { proposalAt: getEveningInDays(1) });
  await runSql('UPDATE messages SET proposal_at = $1 WHERE id = $2', [getEveningInDays(-1), expired.messageId]);
  const declined = await sendProposal(player, conversationId, { proposalAt: getEveningInDays(20) });
  await other.api.chat.answerProposal({ ...declined, answer: 'declined' });
  await sendProposal(player, conversationId, { proposalAt: getEveningInDays(4), isChallenge: true });
  await startMatch(other, player, { conversationId, points: 'AAAAAAAAAAABBABBAB' });
  const phone = await openPhone({ player, path });
  await getButton(phone, /2–5/).waitFor();
  await captureScreen(phone, 'chat/live-match');

  await getButton(phone, 'Call off').click();
  await captureScreen(phone, 'chat/call-off');
});

test('queued and refused messages', async ({ openPhone }) => {
  const { player, other, conversationId, path } = await createChat();
  await sendText(other, conversationId, 'Are you on your way?');
  const phone = await openPhone({ player, path });
  await phone.getByText('Are you on your way?').waitFor();
  await setOnline(phone, false);
  await phone.getByLabel('Your message').fill('In the underground, ten more minutes');
  await getButton(phone, 'Send').click();
  await phone.getByLabel('Your message').fill('Start warming up');
  await captureScreen(phone, 'chat/offline');

  await other.api.blocks.create({ userId: player.id });
  await setOnline(phone, true);
  await phone.getByText('This chat isn’t available').waitFor();
  await phone.getByText(/^Not sent/).waitFor();
  await captureScreen(phone, 'chat/refused');

  await getButton(phone, 'Go to your chats').click();
  await phone.getByText('No chats yet').waitFor();
  await captureScreen(phone, 'chat/list-empty');
});

test('a deleted user and a removed message', async ({ openPhone }) => {
  const { player, other, conversationId, path } = await createChat();
  await sendText(other, conversationId, `Cheap rubbers: https://example.com/${'a'.repeat(80)}`);
  const { id } = await sendText(other, conversationId, 'Spam');
  await runSql("UPDATE messages SET is_removed = true, body = '' WHERE id = $1", [id]);
  await runSql('DELETE FROM users WHERE id = $1', [other.id]);
  const phone = await openPhone({ player, path });
  await phone.getByText('Removed by a moderator').waitFor();
  await captureScreen(phone, 'chat/deleted-user');
});

test('leaving a group', async ({ openPhone }) => {
  const { player, other } = await createChat();
  const [tom, eva] = [
    await createPlayer({ displayName: 'Tom Adler' }),
    await createPlayer({ displayName: 'Eva Lenz' }),
  ];
  const conversationId = await openChat(player, other, tom, eva);
  await sendText(tom, conversationId, 'Doubles on Friday?');
  await sendText(other, conversationId, 'Not for me, sorry.');
  await other.api.chat.leaveConversation({ conversationId });
  const phone = await openPhone({ player, path: `/chats/${conversationId}` });
  await phone.getByText(/left the chat$/).waitFor();
  await captureScreen(phone, 'chat/departure');

  await getButton(phone, /^Chat details/).click();
  await captureScreen(phone, 'chat/group-details');

  await getButton(phone, 'Leave chat').click();
  await captureScreen(phone, 'chat/leave');
});

test('an abandoned match and a message that is too long', async ({ openPhone }) => {
  const { player, other, conversationId, path } = await createChat();
  const match = await startMatch(other, player, { conversationId, points: 'AAB' });
  await other.api.matches.finish({ ...match, outcome: 'abandoned' });
  const phone = await openPhone({ player, path });
  await getButton(phone, /^Abandoned/).waitFor();
  await phone.getByLabel('Your message').fill('What happened there? '.repeat(100));
  await captureScreen(phone, 'chat/message-too-long');
});

test('reporting and blocking', async ({ openPhone }) => {
  const { player, other, conversationId, path } = await createChat();
  await sendText(other, conversationId, 'Buy my old bat, last chance!');
  const phone = await openPhone({ player, path });
  await phone.getByText(/^Buy my old bat/).click({ delay: 1_000 });
  await getButton(phone, 'Report message').waitFor();
  await captureScreen(phone, 'safety/message-options');

  await getButton(phone, 'Report message').click();
  await getButton(phone, 'Send report').click();
  await phone.getByText('Choose a reason.').waitFor();
  await captureScreen(phone, 'safety/report');
  await getButton(phone, 'Close').click();

  await getButton(phone, /^Chat details/).click();
  await getButton(phone, 'Block player').click();
  await captureScreen(phone, 'safety/block');
});

test('blocked players', async ({ openPhone }) => {
  const { player, other } = await createChat();
  await player.api.blocks.create({ userId: other.id });
  const phone = await openPhone({ player, path: '/settings/blocked' });
  await phone.getByText(other.displayName).waitFor();
  await captureScreen(phone, 'safety/blocked-list');

  await phone.getByText(other.displayName).click();
  await captureScreen(phone, 'safety/unblock');

  await getButton(phone, 'Unblock').click();
  await getButton(phone, 'Unblock').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'safety/blocked-empty');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`the list and a conversation in the ${state} state`, async ({ openPhone }) => {
    const { player, path } = await createChat();
    for (const [name, screenPath, pattern] of [
      ['list', '/chats', '**/v1/conversations*'],
      ['conversation', path, '**/messages*'],
    ] as const) {
      const phone = await openPhone({ player, path: screenPath, beforeLoad: interceptRequests(pattern) });
      await getButton(phone, name === 'list' ? 'New chat' : 'Send').waitFor();
      if (state === 'error') await getButton(phone, 'Try again').waitFor();
      await captureScreen(phone, `chat/${name}-${state}`);
    }
  });
}

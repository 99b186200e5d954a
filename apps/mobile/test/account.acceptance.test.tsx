import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createPlayer } from '../../server/test/backend/backendClient';
import { playMatch, startMatch } from '../../server/test/matches';
import { createI18n } from '../src/i18n/createI18n';
import { pressButton, renderApp, selectOption } from './renderApp';
import { createAdaptersInTimeZone } from './testAdapters';

/** Finds English text that is in no catalog. */
const ENGLISH_WORD_PATTERN = /\b(the|you|your|and|with|this|for|yet|of|matches)\b/i;

function listRouteUrls(params: Record<string, string>) {
  return readdirSync(path.join(__dirname, '../src/app/(player)'), { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .map((url) => url.replace(/\[(\w+)\]/g, (_segment, name) => params[name] ?? randomUUID()));
}

/** The English messages without placeholders that Italian words differently. */
function listEnglishOnlyMessages() {
  const listMessages = (language) =>
    Object.values(createI18n(language, null).messages).flatMap((parts) => (parts.length === 1 ? parts : []));
  const italianMessages = new Set(listMessages('it'));
  return new Set(listMessages('en').filter((message) => !italianMessages.has(message)));
}

/** Includes what a screen reader announces. */
function listRenderedTexts(node = screen.toJSON()) {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap((child) => listRenderedTexts(child));
  const labels = [node.props.accessibilityLabel, node.props['aria-label'], node.props.placeholder];
  return [...labels.filter(Boolean), ...listRenderedTexts(node.children)];
}

test('acceptance check 7: at 0 matches left New match shows the paywall, and after buying Plus the quota is unlimited', async () => {
  // Midnight is hours away in this time zone, so the quota's month cannot end during the test.
  const timeZone = new Date().getUTCHours() < 12 ? 'Europe/Berlin' : 'America/Mexico_City';
  const player = await createPlayer({ timeZone });
  const opponent = await createPlayer();
  for (let matchIndex = 0; matchIndex < 10; matchIndex += 1) await playMatch(player, opponent);
  renderApp({ player, adapters: createAdaptersInTimeZone(timeZone) });
  await screen.findByText('0 of 10 matches left');

  await pressButton('New match');
  expect(await screen.findByText('Keep playing.')).toBeOnTheScreen();
  await pressButton(/^Get Plus for \D*24.99\D* a year$/);

  expect(await screen.findByRole('button', { name: 'Start match' })).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('Unlimited')).toBeOnTheScreen();
  expect(await player.api.me.get()).toMatchObject({ tier: 'plus', remainingMatchCount: null });
});

test('acceptance check 11: after changing the language to Italian, every screen is in Italian', async () => {
  const player = await createPlayer({ displayName: 'Giulia Rossi', tier: 'pro' });
  const opponent = await createPlayer({ displayName: 'Luca Bianchi' });
  const match = await playMatch(player, opponent);
  const liveMatch = await startMatch(player, opponent, { points: 'AB' });
  const club = await player.api.clubs.create({
    name: 'TT Milano',
    city: 'Milano',
    regionCode: 'IT-25',
    latitude: 45.5,
    longitude: 9.2,
    language: 'it',
  });
  const conversation = await player.api.chat.openConversation({ userIds: [opponent.id] });
  const urls = listRouteUrls({
    matchId: match.id,
    userId: opponent.id,
    clubId: club.id,
    conversationId: conversation.id,
  });
  const englishMessages = listEnglishOnlyMessages();
  const { getUser } = renderApp({ player, url: '/settings' });

  await pressButton(/^Language/);
  await selectOption('Italiano');

  expect(screen.getByText('Impostazioni')).toBeOnTheScreen();
  const englishTexts = [];
  for (const url of [...urls, `/matches/${liveMatch.matchId}/live`]) {
    await act(async () => router.replace(url));
    await waitFor(() => expect(getUser().queryClient.isFetching()).toBe(0));
    const texts = listRenderedTexts().filter((text) => englishMessages.has(text) || ENGLISH_WORD_PATTERN.test(text));
    englishTexts.push(...texts.map((text) => `${url}: ${text}`));
  }
  expect(englishTexts).toEqual([]);
});

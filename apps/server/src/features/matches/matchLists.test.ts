import { LIMITS } from '@table-tennis/contract';
import { expect, test } from 'vitest';
import { playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { suspendUser } from '../moderation/suspension';

const server = await setUpTestServer();
const opponent = await server.createPlayer({ tier: 'plus' });

test('the open list holds only matches in progress, with their current score', async () => {
  const player = await server.createPlayer();
  await playMatch(opponent, player);
  const { matchId } = await startMatch(opponent, player, { points: 'ABB' });

  expect((await player.api.matches.listOpen()).matches).toMatchObject([{ id: matchId, games: [{ a: 1, b: 2 }] }]);
});

test('history pages hold every match once, newest first', async () => {
  const player = await server.createPlayer();
  const expectedIds = [];
  for (let matchIndex = 0; matchIndex <= LIMITS.pageSize; matchIndex += 1) {
    server.clock.advanceBy(1_000);
    expectedIds.unshift((await playMatch(opponent, player)).id);
  }

  const firstPage = await player.api.matches.listHistory({});
  const secondPage = await player.api.matches.listHistory({ cursor: firstPage.nextCursor ?? undefined });

  expect([...firstPage.matches, ...secondPage.matches].map((match) => match.id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeNull();
});

test.each([
  { state: 'suspended', removeCreator: (creator) => suspendUser(server.context, creator.id) },
  { state: 'deleted', removeCreator: (creator) => creator.api.account.delete() },
])("a $state creator's match leaves the other player's open list", async ({ removeCreator }) => {
  const [creator, player] = await Promise.all([server.createPlayer(), server.createPlayer()]);
  await startMatch(creator, player);

  await removeCreator(creator);

  expect((await player.api.matches.listOpen()).matches).toEqual([]);
});

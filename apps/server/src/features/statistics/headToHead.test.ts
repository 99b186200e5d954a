import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createOpponents, playDoublesWithGuestPartner, playResults } from '../../../test/statistics';

const server = await setUpTestServer();

test('head to head counts only the singles against that opponent', async () => {
  const [player, opponent] = await createOpponents(server);
  const otherOpponent = await server.createPlayer();
  await playResults(player, opponent, 'WWL');
  await playResults(player, otherOpponent, 'W');
  await playDoublesWithGuestPartner(player, [opponent, otherOpponent]);

  expect(await player.api.statistics.getHeadToHead({ opponentId: opponent.id })).toMatchObject({
    matches: { wonCount: 2, totalCount: 3 },
    games: { wonCount: 4, totalCount: 6 },
    points: { wonCount: 44, totalCount: 66 },
  });
});

test('head to head lists the latest five results, newest first', async () => {
  const [player, opponent] = await createOpponents(server);
  const matchIds = await playResults(player, opponent, 'WWWWWL');

  const { recentResults } = await player.api.statistics.getHeadToHead({ opponentId: opponent.id });

  expect(recentResults.map((result) => result.matchId)).toEqual(matchIds.slice(1).reverse());
});

test('a blocked opponent is not found', async () => {
  const [player, opponent] = await createOpponents(server);
  await opponent.api.blocks.create({ userId: player.id });

  await expect(player.api.statistics.getHeadToHead({ opponentId: opponent.id })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

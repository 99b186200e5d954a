import { expect, test } from 'vitest';
import { playMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createOpponents, playResults } from '../../../test/statistics';

const server = await setUpTestServer();

test.each([
  { results: 'LWWW', ratedMatchCount: 10, expectedHighlights: { isBestRating: true, winStreakLength: 3 } },
  { results: 'LLW', ratedMatchCount: 10, expectedHighlights: { isBestRating: false, winStreakLength: 1 } },
  { results: 'WL', ratedMatchCount: 10, expectedHighlights: { isBestRating: false, winStreakLength: 0 } },
  { results: 'W', ratedMatchCount: 0, expectedHighlights: { isBestRating: false, winStreakLength: 1 } },
])(
  '$results after $ratedMatchCount rated matches gives $expectedHighlights',
  async ({ results, ratedMatchCount, expectedHighlights }) => {
    const [player, opponent] = await createOpponents(server, { ratedMatchCount });
    const matchIds = await playResults(player, opponent, results);

    expect(await player.api.statistics.getMatchHighlights({ matchId: matchIds.at(-1) })).toMatchObject(
      expectedHighlights,
    );
  },
);

test("another player's match is not found", async () => {
  const { id: matchId } = await playMatch(...(await createOpponents(server)));
  const otherPlayer = await server.createPlayer();

  await expect(otherPlayer.api.statistics.getMatchHighlights({ matchId })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

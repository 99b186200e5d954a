import { MAX_RATING_HISTORY_LENGTH } from '@table-tennis/contract';
import { expect, test } from 'vitest';
import { playMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import { createOpponents, playResults } from '../../../test/statistics';

const server = await setUpTestServer();

test('the history lists each change with its opponent, oldest first', async () => {
  const [player, opponent] = await createOpponents(server, {}, { displayName: 'Jonas Weber' });

  await playResults(player, opponent, 'WL');

  expect(await player.api.statistics.get({})).toMatchObject({
    rating: 1199,
    ratingChange: -1,
    ratingHistory: [
      { kind: 'result', ratingBefore: 1200, ratingAfter: 1216, opponentName: 'Jonas Weber' },
      { kind: 'result', ratingBefore: 1216, ratingAfter: 1199, opponentName: 'Jonas Weber' },
    ],
  });
});

test('the history does not name a blocked opponent', async () => {
  const [player, opponent] = await createOpponents(server);
  await playMatch(player, opponent);

  await opponent.api.blocks.create({ userId: player.id });

  expect((await player.api.statistics.get({})).ratingHistory).toMatchObject([{ opponentName: null }]);
});

test('the history lists every second change once there is one too many, ending with the latest', async () => {
  const player = await server.createPlayer();
  await server.context.pool.query(
    `WITH created_matches AS (
         INSERT INTO matches (id, type, best_of, first_serving_side, rated, scoring_device_id, scorer_id, created_at)
         SELECT gen_random_uuid(), 'singles', 3, 'A', true, 'phone-1', $1, $2 FROM generate_series(1, $3) RETURNING id
       )
       INSERT INTO rating_changes (match_id, user_id, kind, rating_before, rating_after, opponent_average_rating, created_at)
       SELECT id, $1, 'result', 999 + row_number() OVER (), 1000 + row_number() OVER (), 1200, $2 FROM created_matches`,
    [player.id, TEST_START_TIME, MAX_RATING_HISTORY_LENGTH + 1],
  );

  const { ratingHistory } = await player.api.statistics.get({});

  const expectedRatings = Array.from({ length: 101 }, (_value, index) => 1001 + 2 * index);
  expect(ratingHistory.map((entry) => entry.ratingAfter)).toEqual(expectedRatings);
});

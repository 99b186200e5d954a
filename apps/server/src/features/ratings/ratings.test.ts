import { expect, test } from 'vitest';
import { MATCH_TO_A, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import type { PlayerOptions, TestPlayer } from '../../../test/testServer';

const server = await setUpTestServer();

function createPlayers(...options: PlayerOptions[]) {
  return Promise.all(options.map((playerOptions) => server.createPlayer(playerOptions)));
}

async function getRatings(players: TestPlayer[]) {
  const users = await Promise.all(players.map((player) => player.api.me.get()));
  return users.map((user) => user.rating);
}

function playDoubles([first, second, third, fourth]: TestPlayer[]) {
  return playMatch(first, third, {
    type: 'doubles',
    sideA: [{ userId: first.id }, { userId: second.id }],
    sideB: [{ userId: third.id }, { userId: fourth.id }],
  });
}

test.each([
  { situation: 'equal new players', winner: {}, loser: {}, expectedRatings: [1216, 1184] },
  {
    situation: 'the stronger player wins',
    winner: { rating: 1330 },
    loser: { rating: 1241 },
    expectedRatings: [1342, 1229],
  },
  {
    situation: 'the weaker player wins',
    winner: { rating: 1241 },
    loser: { rating: 1330 },
    expectedRatings: [1261, 1310],
  },
  {
    situation: "the winner's 30th match has K 32",
    winner: { ratedMatchCount: 29 },
    loser: {},
    expectedRatings: [1216, 1184],
  },
  {
    situation: "the winner's 31st match has K 16",
    winner: { ratedMatchCount: 30 },
    loser: {},
    expectedRatings: [1208, 1184],
  },
  { situation: 'the floor is 100', winner: { rating: 105 }, loser: { rating: 105 }, expectedRatings: [121, 100] },
])('singles, $situation: the new ratings are $expectedRatings', async ({ winner, loser, expectedRatings }) => {
  const players = await createPlayers(winner, loser);

  await playMatch(players[0], players[1]);

  expect(await getRatings(players)).toEqual(expectedRatings);
});

test('doubles compares side averages, and partners get the same change', async () => {
  const players = await createPlayers({ rating: 1000 }, { rating: 1400 }, {}, {});

  await playDoubles(players);

  expect(await getRatings(players)).toEqual([1016, 1416, 1184, 1184]);
});

test('partners with K 32 and K 16 both use 24', async () => {
  const players = await createPlayers({}, { ratedMatchCount: 30 }, {}, {});

  await playDoubles(players);

  expect(await getRatings(players)).toEqual([1212, 1212, 1184, 1184]);
});

test.each([
  { score: 1, winProbability: 0.609375, expectedChange: 13 },
  { score: 0, winProbability: 0.390625, expectedChange: -13 },
])(
  'a change of exactly 12.5 rounds away from zero to $expectedChange',
  async ({ score, winProbability, expectedChange }) => {
    const { rows } = await server.context.pool.query('SELECT calculate_rating_change(32, $1, $2) AS change', [
      score,
      winProbability,
    ]);

    expect(rows).toEqual([{ change: expectedChange }]);
  },
);

test('an unrated match changes no rating', async () => {
  const players = await createPlayers({}, {});

  await playMatch(players[0], players[1], { rated: false });

  expect(await getRatings(players)).toEqual([1200, 1200]);
});

test('the preview equals the applied change', async () => {
  const [winner, loser] = await createPlayers({ rating: 1417, ratedMatchCount: 40 }, { rating: 1533 });
  const { outcomes } = await winner.api.ratings.preview({ sideA: [winner.id], sideB: [loser.id] });

  await playMatch(winner, loser);

  const [ratingAfterWin, ratingAfterLoss] = await getRatings([winner, loser]);
  expect(outcomes).toContainEqual(expect.objectContaining({ userId: winner.id, ratingAfterWin }));
  expect(outcomes).toContainEqual(expect.objectContaining({ userId: loser.id, ratingAfterLoss }));
});

test('concurrent finishes that share a player each build on the previous rating', async () => {
  const [sharedPlayer, ...opponents] = await createPlayers({}, {}, {}, {}, {});
  const positions = await Promise.all(
    opponents.map((opponent) => startMatch(sharedPlayer, opponent, { points: MATCH_TO_A })),
  );

  await Promise.all(
    positions.map((position) => sharedPlayer.api.matches.finish({ ...position, outcome: 'completed' })),
  );

  expect((await sharedPlayer.api.me.get()).recentRatings).toEqual([1200, 1216, 1231, 1246, 1260]);
});

import { LIMITS } from '@table-tennis/contract';
import { beforeEach, expect, test } from 'vitest';
import { MATCH_TO_A, MATCH_TO_B, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import { DEFAULT_PROFILE, type TestPlayer } from '../../../test/testServer';
import { addMilliseconds, DAY_MS } from '../../time';

const server = await setUpTestServer();
const { db } = server;

// The world ranking is shared, so each test starts without players.
beforeEach(async () => {
  await db.deleteFrom('users').execute();
});

function createRankedPlayers(...ratings: number[]) {
  return Promise.all(ratings.map((rating) => server.createPlayer({ rating, ratedMatchCount: 10 })));
}

async function moveToNewClub(players: TestPlayer[]) {
  const club = { name: 'TTC Test', city: 'Munich', regionCode: 'DE-BY', latitude: 48, longitude: 11, language: 'en' };
  const { id: clubId } = await db
    .insertInto('clubs')
    .values({ ...club, createdAt: TEST_START_TIME })
    .returning('id')
    .executeTakeFirstOrThrow();
  const playerIds = players.map((player) => player.id);
  await db.updateTable('players').set({ clubId, clubJoinedAt: TEST_START_TIME }).where('id', 'in', playerIds).execute();
}

/** Returns [rank, userId] for the entries of all pages. */
async function listRanks(viewer: TestPlayer, scope = 'world') {
  const ranks = [];
  let cursor;
  do {
    const page = await viewer.api.rankings.list({ scope, cursor });
    ranks.push(...page.entries.map(({ rank, userId }) => [rank, userId]));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ranks;
}

function assignRanks(players: { id: string }[]) {
  return players.map((player, index) => [index + 1, player.id]);
}

async function getOwnPosition(player: TestPlayer, scope = 'world') {
  const { currentUserEntry, rankedPlayerCount } = await player.api.rankings.list({ scope });
  return `${currentUserEntry?.rank ?? 'none'} of ${rankedPlayerCount}`;
}

test('players are ordered by rating', async () => {
  const [second, first, third] = await createRankedPlayers(1300, 1400, 1200);

  expect(await listRanks(third)).toEqual(assignRanks([first, second, third]));
});

test('a tie goes to more rated matches, and then to the lower id', async () => {
  const tiedPlayers = await createRankedPlayers(1300, 1300);
  const frequentPlayer = await server.createPlayer({ rating: 1300, ratedMatchCount: 11 });
  tiedPlayers.sort((first, second) => (first.id < second.id ? -1 : 1));

  expect(await listRanks(frequentPlayer)).toEqual(assignRanks([frequentPlayer, ...tiedPlayers]));
});

test('pages and own ranks agree when a tie spans a page boundary', async () => {
  const players = await createRankedPlayers(1400, ...Array(LIMITS.pageSize + 3).fill(1300), 1200);

  const ranks = await listRanks(players[0]);

  const pages = await Promise.all(players.map((player) => player.api.rankings.list({ scope: 'world' })));
  const ownRanks = pages.map(({ currentUserEntry }) => [currentUserEntry.rank, currentUserEntry.userId]);
  expect(ranks).toEqual(ownRanks.sort(([first], [second]) => first - second));
});

test.each([
  { earlierMatchCount: 3, expectedPosition: 'none of 0' },
  { earlierMatchCount: 4, expectedPosition: '1 of 1' },
])(
  'a rated match after $earlierMatchCount others gives the rank $expectedPosition',
  async ({ earlierMatchCount, expectedPosition }) => {
    const player = await server.createPlayer({ ratedMatchCount: earlierMatchCount });

    await playMatch(player, await server.createPlayer());

    expect(await getOwnPosition(player)).toBe(expectedPosition);
  },
);

test('a dispute of the 5th rated match removes the rank', async () => {
  const [player, opponent] = [await server.createPlayer({ ratedMatchCount: 4 }), await server.createPlayer()];
  const { id: matchId } = await playMatch(player, opponent);

  await opponent.api.disputes.dispute({ matchId });

  expect(await getOwnPosition(player)).toBe('none of 0');
});

test('a change of region moves the player between the regional rankings', async () => {
  const [movingPlayer, remainingPlayer] = await createRankedPlayers(1400, 1300);
  const berlinPlayer = await server.createPlayer({ ratedMatchCount: 10, regionCode: 'DE-BE' });

  await movingPlayer.api.me.saveProfile({ ...DEFAULT_PROFILE, regionCode: 'DE-BE' });

  expect(await getOwnPosition(remainingPlayer, 'region')).toBe('1 of 1');
  expect(await getOwnPosition(berlinPlayer, 'region')).toBe('2 of 2');
});

test('the club ranking lists only members', async () => {
  const [, firstMember, secondMember] = await createRankedPlayers(1500, 1400, 1300);

  await moveToNewClub([firstMember, secondMember]);

  expect(await listRanks(secondMember, 'club')).toEqual(assignRanks([firstMember, secondMember]));
});

test('a change of club raises the ranks in the previous club', async () => {
  const [movingPlayer, ...remainingPlayers] = await createRankedPlayers(1500, 1400, 1300);
  await moveToNewClub([movingPlayer, ...remainingPlayers]);

  await moveToNewClub([movingPlayer]);

  expect(await getOwnPosition(remainingPlayers[1], 'club')).toBe('2 of 2');
});

test('the club ranking of a player without a club is empty', async () => {
  const [player] = await createRankedPlayers(1300);

  expect(await player.api.rankings.list({ scope: 'club' })).toMatchObject({ entries: [], currentUserEntry: null });
});

test('a deleted account leaves the ranking', async () => {
  const [deletedPlayer, player] = await createRankedPlayers(1400, 1300);

  await db.deleteFrom('users').where('id', '=', deletedPlayer.id).execute();

  expect(await getOwnPosition(player)).toBe('1 of 1');
});

test('a suspended player leaves the ranking', async () => {
  const [suspendedPlayer, player] = await createRankedPlayers(1400, 1300);

  await db.updateTable('players').set({ suspendedAt: TEST_START_TIME }).where('id', '=', suspendedPlayer.id).execute();

  expect(await listRanks(player)).toEqual(assignRanks([player]));
});

test('a blocked player is left out, and the others keep their ranks', async () => {
  const [blocker, player] = await createRankedPlayers(1400, 1300);

  await blocker.api.blocks.create({ userId: player.id });

  expect(await listRanks(player)).toEqual([[2, player.id]]);
});

test('the trend sums the changes of the last 30 days', async () => {
  const [player, earlierOpponent, laterOpponent] = await createRankedPlayers(1200, 1200, 1184);
  server.clock.setTime(addMilliseconds(TEST_START_TIME, -30 * DAY_MS));
  await playMatch(player, earlierOpponent, { points: MATCH_TO_B });
  server.clock.advanceBy(DAY_MS);
  await playMatch(player, laterOpponent);
  server.clock.setTime(TEST_START_TIME);

  const { currentUserEntry } = await player.api.rankings.list({ scope: 'world' });

  expect(currentUserEntry).toMatchObject({ rating: 1200, trend: 16 });
});

test('the own entry has the rating gap to the next higher rank', async () => {
  const [, , player] = await createRankedPlayers(1500, 1309, 1300);

  expect((await player.api.rankings.list({ scope: 'world' })).currentUserEntry.ratingGap).toBe(9);
});

test('concurrent finishes that move players between the same ratings keep the ranks right', async () => {
  // In every match, the winner moves from 1200 to 1217 and the loser from 1217 to 1200.
  const pairs = await Promise.all(Array.from({ length: 12 }, () => createRankedPlayers(1200, 1217)));
  const [observer] = await createRankedPlayers(1210);
  const positions = await Promise.all(
    pairs.map(([winner, loser]) => startMatch(winner, loser, { points: MATCH_TO_A })),
  );

  await Promise.all(
    pairs.map(([winner], index) => winner.api.matches.finish({ ...positions[index], outcome: 'completed' })),
  );

  expect(await getOwnPosition(observer)).toBe('13 of 25');
});

test.each(['', '1300', '9999999999_5_00000000-0000-4000-8000-000000000001'])(
  "cursor '%s' is refused",
  async (cursor) => {
    const player = await server.createPlayer();

    await expect(player.api.rankings.list({ scope: 'world', cursor })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  },
);

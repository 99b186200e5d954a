import { LIMITS, MAX_SEARCH_ORIGINS_PER_DAY } from '@table-tennis/contract';
import ngeohash from 'ngeohash';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';
import type { PlayerOptions } from '../../../test/testServer';

const server = await setUpTestServer();
const viewer = await server.createPlayer({ rating: 1300 });

const HOME_CELL = 'u281z';
const getCellToNorth = (cellCount: number) => ngeohash.neighbor(HOME_CELL, [cellCount, 0]);

beforeEach(() => server.db.updateTable('players').set({ geohash: null }).execute());

async function createSharingPlayer(geohash: string, options: PlayerOptions = {}) {
  const player = await server.createPlayer(options);
  await player.api.discover.shareLocation({ geohash });
  return player;
}

function createSharingPlayers(geohash: string, playerCount: number) {
  return Promise.all(Array.from({ length: playerCount }, () => createSharingPlayer(geohash)));
}

async function listPlayers(input = {}) {
  return (await viewer.api.discover.listPlayers({ geohash: HOME_CELL, ...input })).players;
}

async function listCounts() {
  const { cells } = await viewer.api.discover.countPlayers({ geohash: HOME_CELL });
  return cells.map((cell) => cell.playerCount);
}

describe('location sharing', () => {
  test('is off by default', async () => {
    const { api } = await server.createPlayer();

    expect(await api.discover.getSharedLocation()).toEqual({ cellCenter: null });
  });

  test.each(['u281z7', 'u281', 'U281Z', 'u28a1', ''])('refuses the geohash %j', async (geohash) => {
    await expect(viewer.api.discover.shareLocation({ geohash })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });

  test('turning it off leaves the cell in no table', async () => {
    const player = await createSharingPlayer(HOME_CELL);

    await player.api.discover.deleteSharedLocation();

    expect(await server.db.selectFrom('players').select('id').where('geohash', '=', HOME_CELL).execute()).toEqual([]);
    expect(await server.db.selectFrom('playerCellCounts').selectAll().execute()).toEqual([]);
  });
});

describe('nearby players', () => {
  test.each([
    [0, [5]],
    [1, [5]],
    [2, [10]],
    [5, [25]],
    [6, []],
  ])('a player %i cells away has the bands %j', async (cellCount, expectedBands) => {
    await createSharingPlayer(getCellToNorth(cellCount));

    expect((await listPlayers()).map((player) => player.distanceBandKm)).toEqual(expectedBands);
  });

  test('a player across the antimeridian is in the nearest band', async () => {
    await createSharingPlayer(ngeohash.encode(-16.8, -179.99, 5));

    expect(await listPlayers({ geohash: ngeohash.encode(-16.8, 179.99, 5) })).toMatchObject([{ distanceBandKm: 5 }]);
  });

  test('an entry has the public summary and the band, and nothing else', async () => {
    const player = await createSharingPlayer(HOME_CELL);

    expect(await listPlayers()).toEqual([
      {
        userId: player.id,
        displayName: 'Test Player',
        level: 'club',
        rating: 1200,
        ratedMatchCount: 0,
        clubName: null,
        distanceBandKm: 5,
      },
    ]);
  });

  test('the order is by band and then by closeness of rating, never by cell', async () => {
    await createSharingPlayer(getCellToNorth(2), { rating: 1300 });
    await createSharingPlayer(HOME_CELL, { rating: 1500 });
    await createSharingPlayer(getCellToNorth(1), { rating: 1250 });
    await createSharingPlayer(HOME_CELL, { rating: 1310 });

    expect((await listPlayers()).map((player) => player.rating)).toEqual([1310, 1250, 1500, 1300]);
  });

  test('the level filter keeps only that level', async () => {
    await createSharingPlayer(HOME_CELL, { level: 'casual' });
    await createSharingPlayer(HOME_CELL, { level: 'competitive' });

    expect(await listPlayers({ level: 'casual' })).toMatchObject([{ level: 'casual' }]);
  });

  test('a similar rating is within 100 points either way', async () => {
    for (const rating of [1199, 1200, 1400, 1401]) await createSharingPlayer(HOME_CELL, { rating });

    const players = await listPlayers({ ratingRange: 'similar' });

    expect(players.map((player) => player.rating).sort()).toEqual([1200, 1400]);
  });

  test.each([
    ['the rating of the viewer', [1300]],
    ['equal differences above and below', [1290, 1310]],
  ])('paging lists each player once when they have %s', async (_description, ratings) => {
    const nearPlayers = await Promise.all(
      Array.from({ length: LIMITS.pageSize + 3 }, (_value, index) =>
        createSharingPlayer(getCellToNorth(index % 2), { rating: ratings[index % ratings.length] }),
      ),
    );
    const farPlayer = await createSharingPlayer(getCellToNorth(2), { rating: 1300 });

    const firstPage = await viewer.api.discover.listPlayers({ geohash: HOME_CELL });
    const players = [...firstPage.players, ...(await listPlayers({ cursor: firstPage.nextCursor }))];

    expect(players.map(({ userId }) => userId)).toEqual([...nearPlayers.map(({ id }) => id).sort(), farPlayer.id]);
  });

  test('a malformed cursor is refused', async () => {
    await expect(listPlayers({ cursor: '5_1_x' })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });
});

describe('player counts', () => {
  test('a cell with one player is omitted', async () => {
    await createSharingPlayers(HOME_CELL, 2);
    await createSharingPlayer(getCellToNorth(1));

    expect(await listCounts()).toEqual([2]);
  });

  test('a count has the centre of its cell, and nothing else', async () => {
    await createSharingPlayers(HOME_CELL, 2);
    const { latitude, longitude } = ngeohash.decode(HOME_CELL);

    expect(await viewer.api.discover.countPlayers({ geohash: HOME_CELL })).toEqual({
      cells: [{ latitude, longitude, playerCount: 2 }],
    });
  });

  test('a player who moves is counted in the new cell only', async () => {
    const [player] = await createSharingPlayers(HOME_CELL, 3);
    await createSharingPlayer(getCellToNorth(1));

    await player.api.discover.shareLocation({ geohash: getCellToNorth(1) });

    expect(await listCounts()).toEqual([2, 2]);
  });
});

describe.each(['listPlayers', 'countPlayers'])('a scan with %s', (routeName) => {
  /** Searches from `originCount` cells at once, and returns the number of searches that were answered. */
  async function scanCells({ api }, originCount: number) {
    const results = await Promise.allSettled(
      Array.from({ length: originCount }, (_value, index) =>
        api.discover[routeName]({ geohash: getCellToNorth(index) }),
      ),
    );
    return results.filter(({ status }) => status === 'fulfilled').length;
  }

  test('is answered for only 20 origins, also in parallel', async () => {
    expect(await scanCells(await server.createPlayer(), 25)).toBe(20);
  });

  test('gains nothing by repeating a refused origin', async () => {
    const player = await server.createPlayer();
    await scanCells(player, MAX_SEARCH_ORIGINS_PER_DAY);
    const searchNewCell = () => player.api.discover[routeName]({ geohash: 'zzzzz' });
    await Promise.allSettled([searchNewCell()]);

    await expect(searchNewCell()).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });

  test('leaves the earlier origins available', async () => {
    const player = await server.createPlayer();
    await scanCells(player, MAX_SEARCH_ORIGINS_PER_DAY);

    expect(await scanCells(player, 1)).toBe(1);
  });
});

describe('hidden players', () => {
  test('the viewer is neither listed nor counted', async () => {
    await createSharingPlayers(HOME_CELL, 2);

    await viewer.api.discover.shareLocation({ geohash: HOME_CELL });

    expect(await listPlayers()).toHaveLength(2);
    expect(await listCounts()).toEqual([2]);
  });

  test.each([
    ['a player whom the viewer blocked', ({ id }) => viewer.api.blocks.create({ userId: id })],
    ['a player who blocked the viewer', ({ api }) => api.blocks.create({ userId: viewer.id })],
    [
      'a suspended player',
      ({ id }) => server.db.updateTable('players').set({ suspendedAt: new Date() }).where('id', '=', id).execute(),
    ],
    ['a deleted user', ({ api }) => api.account.delete()],
  ])('%s is neither listed nor counted', async (_description, hidePlayer) => {
    const [player] = await createSharingPlayers(HOME_CELL, 3);

    await hidePlayer(player);

    expect(await listPlayers()).toHaveLength(2);
    expect(await listCounts()).toEqual([2]);
  });
});

describe('profiles', () => {
  test('a profile holds neither the geohash nor the email address', async () => {
    const player = await createSharingPlayer(HOME_CELL);

    const profile = await viewer.api.profiles.get({ userId: player.id });

    expect(JSON.stringify(profile)).not.toMatch(new RegExp(`${HOME_CELL}|@|latitude`));
  });

  test('a block hides both profiles', async () => {
    const player = await server.createPlayer();

    await player.api.blocks.create({ userId: viewer.id });

    await expect(viewer.api.profiles.get({ userId: player.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(player.api.profiles.get({ userId: viewer.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

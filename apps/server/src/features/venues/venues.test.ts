import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { CLUB_FIELDS, createTestClub } from '../../../test/clubs';
import { MATCH_TO_A, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const viewer = await server.createPlayer();

const GRAZ = { latitude: 47.07, longitude: 15.44 };
const NEW_VENUE = { name: 'Stadtpark', tableCount: 2, isIndoor: false, ...GRAZ };

beforeEach(async () => {
  await server.db.deleteFrom('clubs').execute();
  await server.db.deleteFrom('venues').execute();
});

function insertVenues(venues: object[]) {
  const rows = venues.map((venue) => ({ ...GRAZ, ...venue }));
  return server.db.insertInto('venues').values(rows).returning('id').execute();
}

function insertClub(overrides = {}) {
  const club = { name: 'TTC Mur', city: 'Graz', regionCode: 'AT-6', language: 'de', createdAt: new Date(), ...GRAZ };
  return server.db
    .insertInto('clubs')
    .values({ ...club, ...overrides })
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function listNames(input = {}) {
  const { venues } = await viewer.api.venues.listNearby({ ...GRAZ, ...input });
  return venues.map(({ name }) => name);
}

describe('nearby venues', () => {
  test('lists venues within 50 km, nearest first', async () => {
    await insertVenues([
      { name: '49 km', latitude: 47.51 },
      { name: '1 km', latitude: 47.08 },
      { name: '51 km', latitude: 47.53 },
    ]);

    expect(await listNames()).toEqual(['1 km', '49 km']);
  });

  test('finds a venue across the antimeridian', async () => {
    await insertVenues([{ name: 'Taveuni', latitude: -16.8, longitude: -179.99 }]);

    expect(await listNames({ latitude: -16.8, longitude: 179.99 })).toEqual(['Taveuni']);
  });

  test.each([' MÜHLE ', 'muehle', 'muhle', 'strasse alte', 'ringstraße', 'Mühle+Ring'])(
    '%j matches name or address',
    async (query) => {
      const { api } = await server.createPlayer();
      await api.venues.create(NEW_VENUE);
      await api.venues.create({ ...NEW_VENUE, name: 'Alte Mühle', address: 'Ringstraße 4' });

      expect(await listNames({ query })).toEqual(['Alte Mühle']);
    },
  );

  test('a removed venue is reported only by its id', async () => {
    const [{ id }] = await insertVenues([{ name: 'Closed', removedAt: new Date() }]);

    expect(await viewer.api.venues.listNearby(GRAZ)).toEqual({ venues: [], removedVenueIds: [id] });
  });

  test.each([{ latitude: 91 }, { longitude: 'east' }, { query: '\u0000' }])('%j is refused', async (input) => {
    await expect(listNames(input)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });
});

describe('a club', () => {
  test('is listed once, under its current name', async () => {
    await insertClub();

    await server.db.updateTable('clubs').set({ name: 'TTC Graz' }).execute();

    expect(await listNames()).toEqual(['TTC Graz']);
  });

  test('is found by its new name after a rename', async () => {
    const { api } = await server.createPlayer();
    const { id: clubId } = await api.clubs.create({ ...CLUB_FIELDS, ...GRAZ });
    onTestFinished(() => api.clubs.delete({ clubId }));

    await api.clubs.update({ clubId, ...CLUB_FIELDS, ...GRAZ, name: 'Grün-Weiß Graz' });

    expect(await listNames({ query: 'gruen weiss' })).toEqual(['Grün-Weiß Graz']);
  });

  test('is listed behind more venues than fit in a response', async () => {
    await insertVenues(Array.from({ length: 101 }, () => ({})));
    await insertClub({ latitude: 47.2 });

    expect(await listNames()).toContain('TTC Mur');
  });

  test('has the count of its registered tables', async () => {
    const { id: clubId } = await insertClub();
    const tables = ['AAAAAA', 'BBBBBB'].map((code) => ({ clubId, code, label: code, createdAt: new Date() }));
    await server.db.insertInto('clubTables').values(tables).execute();

    expect(await viewer.api.venues.getForClub({ clubId })).toMatchObject({ tableCount: 2, freeTableCount: 2 });
  });
});

describe('adding a venue', () => {
  test('makes it visible to other players', async () => {
    await (await server.createPlayer()).api.venues.create(NEW_VENUE);

    expect(await listNames()).toEqual(['Stadtpark']);
  });

  test('beside an unnamed one is refused with the id of that venue', async () => {
    const [{ id }] = await insertVenues([{ latitude: GRAZ.latitude + 0.0001 }]);

    await expect(viewer.api.venues.create(NEW_VENUE)).rejects.toMatchObject({
      code: 'VENUE_EXISTS',
      data: { venueId: id },
    });
  });

  test('twice at the same time stores it once', async () => {
    await Promise.allSettled([viewer.api.venues.create(NEW_VENUE), viewer.api.venues.create(NEW_VENUE)]);

    expect(await listNames()).toEqual(['Stadtpark']);
  });

  test('is limited to 10 a day', async () => {
    const { api } = await server.createPlayer();
    for (let latitude = 1; latitude <= 10; latitude += 1) await api.venues.create({ ...NEW_VENUE, latitude });

    await expect(api.venues.create(NEW_VENUE)).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });
});

test.each([
  { progress: 'incomplete', points: 'A', expectedCount: 0 },
  { progress: 'complete', points: MATCH_TO_A, expectedCount: 1 },
])(
  'a club whose only table has an unconfirmed, $progress match has $expectedCount free',
  async ({ points, expectedCount }) => {
    const { admin, clubId, tableCode } = await createTestClub(await server.createPlayer());
    onTestFinished(() => admin.api.clubs.delete({ clubId }));

    await startMatch(admin, viewer, { points, tableCode });

    expect((await viewer.api.venues.getForClub({ clubId })).freeTableCount).toBe(expectedCount);
  },
);

import { decodeVenueBundle } from '@table-tennis/contract';
import { beforeEach, expect, test } from 'vitest';
import { CLUB_FIELDS } from '../../../../test/clubs';
import { setUpTestServer } from '../../../../test/setUpTestServer';
import { createVenueBundle } from '../createVenueBundle';
import { listNearbyVenues, selectListedVenues } from '../venueQueries';
import { readVenueFile } from './readVenueFile';
import { saveVenueFile } from './saveVenueFile';

const { db, createPlayer } = await setUpTestServer();

beforeEach(() => db.deleteFrom('venues').execute());

function importRows(...rows: string[]) {
  return saveVenueFile(db, readVenueFile(['id,lat,lon,name,tables,access', ...rows].join('\n')), new Date());
}

const listVenues = () => selectListedVenues(db).orderBy('latitude').execute();

test('a second import of a file changes nothing', async () => {
  const rows = ['node/1,47.1234567,15,Stadtpark,2', ',48.123456789,16,,'];
  await importRows(...rows);

  expect(await importRows(...rows)).toEqual({ addedCount: 0, updatedCount: 0, unchangedCount: 2, removedCount: 0 });
});

test('a changed record updates its venue', async () => {
  await importRows('node/1,47,15,Stadtpark,2');

  await importRows('node/1,47.01,15,Volksgarten,3');

  expect(await listVenues()).toMatchObject([{ latitude: 47.01, name: 'Volksgarten', tableCount: 3 }]);
});

test('a renamed venue is found by its new name', async () => {
  await importRows('node/1,47,15,Stadtpark');

  await importRows('node/1,47,15,Alte Mühle');

  const { venues } = await listNearbyVenues(db, { latitude: 47, longitude: 15, query: 'muehle' });
  expect(venues).toMatchObject([{ name: 'Alte Mühle' }]);
});

test('a record from another source only completes the venue beside it', async () => {
  await importRows('node/1,47,15,,2');

  await importRows(',47.0001,15,Stadtpark,5');

  expect(await listVenues()).toMatchObject([{ latitude: 47, name: 'Stadtpark', tableCount: 2 }]);
});

test('a table that became private is removed', async () => {
  await importRows('node/1,47,15,,1,yes');

  await importRows('node/1,47,15,,1,private');

  expect(await listVenues()).toEqual([]);
});

test('a public table beside one that became private is added', async () => {
  await importRows('node/1,47,15,,1,yes');

  await importRows('node/1,47,15,,1,private', 'node/2,47.0001,15,,1,yes');

  expect(await listVenues()).toMatchObject([{ latitude: 47.0001 }]);
});

test.each([
  ['its own record', 'node/1,47,15,,2'],
  ['the record of another source', ',47.0001,15,,2'],
])('a removed venue is not restored by %s', async (_description, row) => {
  await importRows('node/1,47,15,,1');
  await db.updateTable('venues').set({ removedAt: new Date() }).execute();

  await importRows(row);

  expect(await listVenues()).toEqual([]);
});

test('a record at the position of a club leaves the club as it is', async () => {
  await (await createPlayer()).api.clubs.create({ ...CLUB_FIELDS, latitude: 47, longitude: 15 });

  await importRows('way/1,47,15,,6');

  expect(await listVenues()).toMatchObject([{ name: CLUB_FIELDS.name, tableCount: null }]);
});

test('the bundle holds the listed venues with their ids', async () => {
  await importRows('node/1,-33.86882,151.20929,Harbour Hall,2', 'node/2,47.00001,-15,,1');

  const { bundle } = await createVenueBundle(db);

  expect(decodeVenueBundle(bundle)).toEqual(await listVenues());
});

import { randomUUID } from 'node:crypto';
import { UNAUTHORIZED_CLOSE_CODE } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { CLUB_FIELDS, createTestClub } from '../../../test/clubs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';

const server = await setUpTestServer();
const { createPlayer } = server;

test('the creator of a club is its member and its only admin', async () => {
  const creator = await createPlayer();

  const club = await creator.api.clubs.create(CLUB_FIELDS);

  expect(club).toMatchObject({ ...CLUB_FIELDS, role: 'admin', isOnlyAdmin: true, memberCount: 1 });
});

test('a member of a club cannot create a second one', async () => {
  const { admin } = await createTestClub(await createPlayer());

  await expect(admin.api.clubs.create(CLUB_FIELDS)).rejects.toMatchObject({ code: 'ALREADY_IN_CLUB' });
});

test.each([{ name: ' x ' }, { name: 'x'.repeat(51) }, { city: '' }, { latitude: 91 }, { regionCode: 'Bavaria' }])(
  'a club with %j is rejected',
  async (fields) => {
    const creator = await createPlayer();

    await expect(creator.api.clubs.create({ ...CLUB_FIELDS, ...fields })).rejects.toMatchObject({ status: 400 });
  },
);

test('any player sees an edited club', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  const visitor = await createPlayer();

  await admin.api.clubs.update({ ...CLUB_FIELDS, clubId, name: 'TTC Au' });

  expect(await visitor.api.clubs.get({ clubId })).toMatchObject({ name: 'TTC Au', role: 'visitor' });
});

test('an unknown club is not found', async () => {
  const player = await createPlayer();

  await expect(player.api.clubs.get({ clubId: randomUUID() })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

const searchedClub = await createTestClub(await createPlayer(), { name: 'SV Grün-Weiß 09', city: 'Würzburg' });

test.each([
  ['gruen weiss', true],
  [' WURZ ', true],
  ['sv 09 würzburg', true],
  ["grün' | \\ & !", true],
  ['grün berlin', false],
  ['%', false],
])('a search for %j finds the club: %s', async (query, isFound) => {
  const { clubs } = await searchedClub.admin.api.clubs.search({ query });

  expect(clubs.some((club) => club.id === searchedClub.clubId)).toBe(isFound);
});

test('a search with a city’s centre finds its clubs under any spelling, and not the next city’s', async () => {
  const cologne = { latitude: 50.93, longitude: 6.95 };
  const { admin, clubId } = await createTestClub(await createPlayer(), { ...cologne, city: 'Köln-Deutz' });
  await createTestClub(await createPlayer(), { latitude: 50.73, longitude: 7.1, city: 'Bonn' });

  const { clubs } = await admin.api.clubs.search({ query: 'Cologne', ...cologne });

  expect(clubs.map((club) => club.id)).toEqual([clubId]);
});

test('without a query, the clubs of the own region are listed', async () => {
  const { clubId } = await createTestClub(await createPlayer(), { regionCode: 'DE-HH' });
  const player = await createPlayer({ regionCode: 'DE-HH' });

  const { clubs } = await player.api.clubs.search({});

  expect(clubs.map((club) => club.id)).toEqual([clubId]);
});

test('deleting a club ends its memberships', async () => {
  const { admin, clubId, addMember } = await createTestClub(await createPlayer());
  const member = await addMember(await createPlayer());

  await admin.api.clubs.delete({ clubId });

  expect((await member.api.me.get()).club).toBeNull();
});

test('deleting a club disconnects its screens', async () => {
  const { admin, clubId, pairScreen } = await createTestClub(await createPlayer());
  const socket = await openTestSocket(server, (await pairScreen()).screenToken);

  await admin.api.clubs.delete({ clubId });

  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('a club with two admins cannot be deleted', async () => {
  const { admin, clubId, addMember } = await createTestClub(await createPlayer());
  const member = await addMember(await createPlayer());
  await admin.api.clubs.updateMember({ clubId, userId: member.id, isAdmin: true });

  await expect(admin.api.clubs.delete({ clubId })).rejects.toMatchObject({ code: 'OTHER_ADMINS_REMAIN' });
});

describe('a member who is not an admin', async () => {
  const { admin, clubId, tableId, addMember, pairScreen } = await createTestClub(await createPlayer());
  const { api, id: memberId } = await addMember(await createPlayer());
  const { screenId } = await pairScreen();

  test.each([
    ['edit the club', () => api.clubs.update({ ...CLUB_FIELDS, clubId })],
    ['delete the club', () => api.clubs.delete({ clubId })],
    ['appoint an admin', () => api.clubs.updateMember({ clubId, userId: memberId, isAdmin: true })],
    ['remove another member', () => api.clubs.removeMember({ clubId, userId: admin.id })],
    ['list join requests', () => api.clubs.listJoinRequests({ clubId })],
    ['answer a join request', () => api.clubs.answerJoinRequest({ clubId, userId: memberId, isApproved: true })],
    ['list table codes', () => api.tables.listManaged({ clubId })],
    ['add a table', () => api.tables.create({ clubId, label: 'Mine' })],
    ['rename a table', () => api.tables.update({ tableId, label: 'Mine' })],
    ['remove a table', () => api.tables.delete({ tableId })],
    ['regenerate a code', () => api.tables.regenerateCode({ tableId })],
    ['release a table', () => api.tables.release({ tableId })],
    ['print the codes', () => api.tables.createCodeSheetLink({ clubId })],
    ['create a pairing code', () => api.screens.createPairingCode({ clubId, tableId })],
    ['unpair a screen', () => api.screens.unpair({ screenId })],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'ADMIN_REQUIRED' });
  });
});

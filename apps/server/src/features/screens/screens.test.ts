import { formatTypedCode, PAIRING_CODE_LIFETIME_MS } from '@table-tennis/contract';
import { createEvent } from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { createTestClub } from '../../../test/clubs';
import { playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { MINUTE_MS } from '../../time';

const server = await setUpTestServer();
const { createPlayer, createApi, anonymousApi, clock } = server;

async function createClubWithScreen({ isTouchScoringEnabled = true } = {}) {
  const club = await createTestClub(await createPlayer());
  await club.admin.api.tables.update({ tableId: club.tableId, isTouchScoringEnabled });
  const credentials = await club.pairScreen();
  const screenApi = createApi(credentials.screenToken);
  const takeOverMatch = (matchId: string) =>
    screenApi.matches.appendEvents({
      matchId,
      expectedSeq: 0,
      events: [createEvent({ type: 'takeover', afterSeq: 0 }, { sourceDevice: 'screen' })],
    });
  return { ...club, ...credentials, screenApi, takeOverMatch };
}

async function startMatchAt(tableCode: string) {
  return (await startMatch(await createPlayer(), await createPlayer(), { tableCode })).matchId;
}

test('a pairing code works in lower case and with spaces', async () => {
  const { createPairingCode, tableCode } = await createTestClub(await createPlayer());
  const pairingCode = formatTypedCode(await createPairingCode()).toLowerCase();

  const { screenToken } = await anonymousApi.screens.pair({ pairingCode });

  expect((await createApi(screenToken).screens.getContent()).ownTable?.url).toBe(
    `https://tt.example.com/t/${tableCode}`,
  );
});

test('a pairing code works once, even for two simultaneous requests', async () => {
  const pairingCode = await (await createTestClub(await createPlayer())).createPairingCode();

  const results = await Promise.allSettled([1, 2].map(() => anonymousApi.screens.pair({ pairingCode })));

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a pairing code expires after 10 minutes', async () => {
  const pairingCode = await (await createTestClub(await createPlayer())).createPairingCode();

  clock.advanceBy(PAIRING_CODE_LIFETIME_MS);

  await expect(anonymousApi.screens.pair({ pairingCode })).rejects.toMatchObject({ code: 'INVALID_CODE' });
});

test('an admin gets no pairing code for another club’s table', async () => {
  const { createPairingCode } = await createTestClub(await createPlayer());
  const otherClub = await createTestClub(await createPlayer());

  await expect(createPairingCode(otherClub.tableId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

type ClubWithScreen = Awaited<ReturnType<typeof createClubWithScreen>>;

test.each([
  ['pairing another screen', (club: ClubWithScreen) => club.pairScreen()],
  ['unpairing', ({ admin, screenId }: ClubWithScreen) => admin.api.screens.unpair({ screenId })],
  ['removing the table', ({ admin, tableId }: ClubWithScreen) => admin.api.tables.delete({ tableId })],
])('%s revokes the screen’s token', async (_action, revokeToken) => {
  const club = await createClubWithScreen();

  await revokeToken(club);

  await expect(club.screenApi.screens.getContent()).rejects.toMatchObject({ status: 401 });
});

test('a screen is connected for as long as its socket is open', async () => {
  const { admin, tableId, screenToken } = await createClubWithScreen();
  const getConnection = async () => (await admin.api.tables.getStatus({ tableId })).screenConnection;

  const { socket } = await openTestSocket(server, screenToken);
  expect(await getConnection()).toBe('connected');

  socket.close();
  await expect.poll(getConnection, { timeout: 10_000 }).toBe('disconnected');
});

test('the top three are the club’s best ranked players', async () => {
  const { addMember, screenApi } = await createClubWithScreen();
  for (const rating of [1300, 1600, 1400, 1500]) await addMember(await createPlayer({ rating, ratedMatchCount: 5 }));
  await addMember(await createPlayer({ rating: 1900, ratedMatchCount: 4 }));

  const { topPlayers } = await screenApi.screens.getContent();

  expect(topPlayers.map((player) => player.rating)).toEqual([1600, 1500, 1400]);
});

test.each([
  { minuteCount: 2, isShown: true },
  { minuteCount: 3, isShown: false },
])('a result is on the board $minuteCount minutes later: $isShown', async ({ minuteCount, isShown }) => {
  const { admin, tableCode, screenApi } = await createClubWithScreen();
  const match = await playMatch(admin, await createPlayer(), { tableCode });

  clock.advanceBy(minuteCount * MINUTE_MS);

  expect((await screenApi.screens.getContent()).boards[0].matchId).toBe(isShown ? match.id : null);
});

test('the hall view reads a table’s match but never its code', async () => {
  const { pairScreen, tableCode } = await createTestClub(await createPlayer());
  const matchId = await startMatchAt(tableCode);
  const hallApi = createApi((await pairScreen(null)).screenToken);

  const responses = [await hallApi.screens.getContent(), await hallApi.matches.get({ matchId })];

  expect(responses).toMatchObject([{ boards: [{ matchId }] }, { id: matchId }]);
  expect(JSON.stringify(responses)).not.toContain(tableCode);
});

test('a screen cannot read another club’s match', async () => {
  const { screenApi } = await createClubWithScreen();
  const matchId = await startMatchAt((await createTestClub(await createPlayer())).tableCode);

  await expect(screenApi.matches.get({ matchId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a screen cannot follow another club’s table', async () => {
  const { screenToken } = await createClubWithScreen();
  const { tableId } = await createTestClub(await createPlayer());
  const socket = await openTestSocket(server, screenToken);

  expect((await socket.subscribeTo(`table:${tableId}`)).type).toBe('subscriptionRejected');
});

test('a screen cannot call a player’s routes', async () => {
  const { screenApi, clubId } = await createClubWithScreen();

  await expect(screenApi.clubs.listMembers({ clubId })).rejects.toMatchObject({ status: 401 });
});

test('a screen scores its table’s current match', async () => {
  const { tableCode, takeOverMatch } = await createClubWithScreen();

  expect(await takeOverMatch(await startMatchAt(tableCode))).toEqual({ lastSeq: 1 });
});

test('a screen cannot score while touch scoring is off', async () => {
  const { tableCode, takeOverMatch } = await createClubWithScreen({ isTouchScoringEnabled: false });

  await expect(takeOverMatch(await startMatchAt(tableCode))).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a screen cannot score the next table’s match', async () => {
  const { admin, clubId, takeOverMatch } = await createClubWithScreen();
  const nextTable = await admin.api.tables.create({ clubId, label: 'Table 2' });
  await admin.api.tables.update({ tableId: nextTable.id, isTouchScoringEnabled: true });

  await expect(takeOverMatch(await startMatchAt(nextTable.code))).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a screen cannot score a match that has left its table', async () => {
  const { admin, tableId, tableCode, takeOverMatch } = await createClubWithScreen();
  const matchId = await startMatchAt(tableCode);

  await admin.api.tables.release({ tableId });

  await expect(takeOverMatch(matchId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a screen cannot resume a match that a phone scores', async () => {
  const { admin, tableId, tableCode, screenApi } = await createClubWithScreen();
  const matchId = await startMatchAt(tableCode);

  await admin.api.tables.release({ tableId });

  await expect(screenApi.screens.resumeMatch({ matchId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a resumed match does not displace one in progress', async () => {
  const { admin, tableId, tableCode, screenApi, takeOverMatch } = await createClubWithScreen();
  const matchId = await startMatchAt(tableCode);
  await takeOverMatch(matchId);
  await admin.api.tables.release({ tableId });

  await startMatchAt(tableCode);

  await expect(screenApi.screens.resumeMatch({ matchId })).rejects.toMatchObject({ code: 'TABLE_IN_USE' });
});

import { beforeEach, expect, test } from 'vitest';
import { MATCH_TO_A, MATCH_TO_B } from '../../apps/server/test/matches';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { createOpposingPhones, waitUntil, type Phone } from './phones';

const server = await setUpTestServer();
const { db } = server;
let maraPhone: Phone;
let jonasPhone: Phone;

beforeEach(async () => {
  [maraPhone, jonasPhone] = await createOpposingPhones(server);
});

/** Copies Mara's matches. The returned function restores them and the initial ratings, with both phones offline. */
async function createBackup() {
  const playerIds = [maraPhone.player.id, jonasPhone.player.id];
  const matchIds = db.selectFrom('matches').select('id').where('creatorId', 'in', playerIds);
  const rowsByTable = {
    matches: await db.selectFrom('matches').selectAll().where('id', 'in', matchIds).execute(),
    matchPlayers: await db.selectFrom('matchPlayers').selectAll().where('matchId', 'in', matchIds).execute(),
    matchParticipants: await db.selectFrom('matchParticipants').selectAll().where('matchId', 'in', matchIds).execute(),
    matchEvents: await db.selectFrom('matchEvents').selectAll().where('matchId', 'in', matchIds).execute(),
  };

  return async function restoreBackup() {
    maraPhone.setOnline(false);
    jonasPhone.setOnline(false);
    await server.waitForJobs();
    await db.deleteFrom('matches').where('id', 'in', matchIds).execute();
    await db.updateTable('players').set({ rating: 1200, ratedMatchCount: 0 }).where('id', 'in', playerIds).execute();
    for (const [table, rows] of Object.entries(rowsByTable)) {
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
  };
}

async function waitForHistory(matchCount: number) {
  const listHistory = async () => (await jonasPhone.player.api.matches.listHistory({})).matches;
  await waitUntil(async () => (await listHistory()).length === matchCount);
  return listHistory();
}

async function uploadPoints(phone: Phone, matchId: string, points: string) {
  phone.scorePoints(matchId, points);
  await phone.store.uploadPendingMatches();
}

test('points that the backup lacks are uploaded again', async () => {
  const matchId = maraPhone.startMatch('');
  await uploadPoints(maraPhone, matchId, 'A');
  const restoreBackup = await createBackup();
  await uploadPoints(maraPhone, matchId, 'AB');
  await restoreBackup();

  maraPhone.scorePoints(matchId, 'B');
  await maraPhone.reconnect();

  expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 2, b: 2 }]);
});

test('a match in progress that the backup lacks is uploaded again', async () => {
  const restoreBackup = await createBackup();
  const matchId = maraPhone.startMatch('AAB');
  await maraPhone.store.uploadPendingMatches();
  await restoreBackup();

  maraPhone.scorePoints(matchId, 'B');
  await maraPhone.reconnect();

  expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 2, b: 2 }]);
});

test('finished matches that the backup lacks are rated again in the order of play', async () => {
  const restoreBackup = await createBackup();
  maraPhone.playMatch(MATCH_TO_B);
  maraPhone.playMatch(MATCH_TO_A);
  await maraPhone.store.uploadPendingMatches();
  await restoreBackup();

  await maraPhone.reconnect();

  await waitForHistory(2);
  expect((await maraPhone.player.api.me.get()).rating).toBe(1201);
});

test('a retirement that the backup lacks is uploaded again', async () => {
  const matchId = maraPhone.startMatch('AAB');
  await maraPhone.store.uploadPendingMatches();
  const restoreBackup = await createBackup();
  maraPhone.store.endMatch(matchId, { outcome: 'retired', retiringSide: 'A' });
  await maraPhone.store.uploadPendingMatches();
  await restoreBackup();

  await maraPhone.reconnect();

  expect(await waitForHistory(1)).toMatchObject([{ outcome: 'retired', winningSide: 'B' }]);
});

test('a disputed result is uploaded again without its ending', async () => {
  const restoreBackup = await createBackup();
  const matchId = maraPhone.playMatch(MATCH_TO_A);
  await maraPhone.store.uploadPendingMatches();
  await jonasPhone.player.api.disputes.dispute({ matchId });
  await maraPhone.store.refreshMatch(matchId);
  await restoreBackup();

  maraPhone.network.setOnline(true);
  await maraPhone.store.refreshMatch(matchId);
  await maraPhone.store.uploadPendingMatches();

  expect(await jonasPhone.player.api.matches.get({ matchId })).toMatchObject({ status: 'live' });
});

test('the second phone continues after the first has uploaded a takeover that the backup lacks', async () => {
  const matchId = maraPhone.startMatch('');
  await uploadPoints(maraPhone, matchId, 'A');
  const restoreBackup = await createBackup();
  await uploadPoints(maraPhone, matchId, 'A');
  await jonasPhone.store.refreshMatch(matchId);
  jonasPhone.store.takeOverScoring(matchId);
  await uploadPoints(jonasPhone, matchId, 'B');
  await maraPhone.store.refreshMatch(matchId);
  await restoreBackup();
  jonasPhone.scorePoints(matchId, 'BB');

  maraPhone.network.setOnline(true);
  await maraPhone.store.refreshMatch(matchId);
  await maraPhone.store.uploadPendingMatches();
  await jonasPhone.reconnect();

  expect(await jonasPhone.getServerGames(matchId)).toEqual([{ a: 2, b: 3 }]);
});

test.each(['B', 'BBBB'])('points that the backup lacks are kept after a takeover that scores %s', async (points) => {
  const matchId = maraPhone.startMatch('');
  await uploadPoints(maraPhone, matchId, 'A');
  const restoreBackup = await createBackup();
  await uploadPoints(maraPhone, matchId, 'AAA');
  await restoreBackup();
  await jonasPhone.reconnect();
  await jonasPhone.store.refreshMatch(matchId);
  jonasPhone.store.takeOverScoring(matchId);
  await uploadPoints(jonasPhone, matchId, points);

  await maraPhone.reconnect();
  await maraPhone.store.refreshMatch(matchId);

  expect(maraPhone.store.getMatch(matchId)).toMatchObject({
    state: { currentGame: { a: 1, b: points.length } },
    ownVersionState: { currentGame: { a: 4, b: 0 } },
  });
});

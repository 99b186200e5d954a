import { expect, test } from 'vitest';
import { createActivePlayer } from '../../../test/activePlayer';
import { CLUB_FIELDS } from '../../../test/clubs';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { EXPORT_SECTIONS } from './exportSections';

const server = await setUpTestServer();
const { player, opponent, clubId, privateValues, tokens } = await createActivePlayer(server);
const { sections } = await player.api.account.exportData();
const exportText = JSON.stringify(sections);

test('every foreign key to a user belongs to a section of the export', async () => {
  const { rows } = await server.context.pool.query(`
    SELECT DISTINCT conrelid::regclass || '.' || attname AS reference
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
    WHERE confrelid IN ('users'::regclass, 'players'::regclass)`);

  const exportedReferences = Object.values(EXPORT_SECTIONS).flatMap((section) => section.userReferences);

  expect(exportedReferences.sort()).toEqual(rows.map((row) => row.reference).sort());
});

test('a club admin who has used every feature has records in every section but the join requests', () => {
  expect(Object.keys(EXPORT_SECTIONS).filter((name) => sections[name].length === 0)).toEqual(['clubJoinRequests']);
});

test('a pending join request is exported', async () => {
  const { api } = await server.createPlayer();
  await api.clubs.requestToJoin({ clubId });

  expect((await api.account.exportData()).sections.clubJoinRequests).toMatchObject([{ clubName: CLUB_FIELDS.name }]);
});

test("a new player's export holds nobody else's records", async () => {
  const { api } = await server.createPlayer();

  const recordCounts = Object.entries((await api.account.exportData()).sections).map(([name, records]) => [
    name,
    records.length,
  ]);

  expect(Object.fromEntries(recordCounts.filter(([, count]) => count > 0))).toEqual({
    account: 1,
    profile: 1,
    sessions: 1,
  });
});

test("the export holds the user's email address, name and location", () => {
  expect(privateValues.filter((value) => !exportText.includes(value))).toEqual([]);
});

test("the export holds no token and no other user's email address", () => {
  expect([...tokens, opponent.email].filter((value) => exportText.includes(value))).toEqual([]);
});

test('the export does not reveal who has blocked the user', async () => {
  const blockedPlayer = await server.createPlayer();
  await player.api.blocks.create({ userId: blockedPlayer.id });

  expect(JSON.stringify(await blockedPlayer.api.account.exportData())).not.toContain(player.id);
});

test('a user gets 10 exports an hour', async () => {
  const { api } = await server.createPlayer();

  const results = await Promise.allSettled(Array.from({ length: 11 }, () => api.account.exportData()));

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([{ reason: { status: 429 } }]);
});

import { formatTypedCode, TABLE_LIMITS } from '@table-tennis/contract';
import { GAME_TO_B } from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { createTestClub } from '../../../test/clubs';
import { MATCH_TO_A, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { HOUR_MS } from '../../time';
import { generateTypedCode } from './codes';

const server = await setUpTestServer();
const { createPlayer } = server;

function fetchFromTestServer(publicUrl: string) {
  const { pathname, search } = new URL(publicUrl);
  return fetch(server.url + pathname + search);
}

test('a code has no look-alike characters', () => {
  expect(generateTypedCode(2_000)).toMatch(/^[^01OILBGSVZ]{2000}$/);
});

test('tables are listed in numeric order', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  for (const label of ['Table 10', 'Table 2']) await admin.api.tables.create({ clubId, label });

  const { tables } = await admin.api.tables.list({ clubId });

  expect(tables.map((table) => table.label)).toEqual(['Table 1', 'Table 2', 'Table 10']);
});

test('a visitor sees a table’s live score', async () => {
  const { admin, clubId, tableCode } = await createTestClub(await createPlayer());
  await startMatch(admin, await createPlayer(), { tableCode, points: `${GAME_TO_B}AAB` });
  const visitor = await createPlayer();

  const { tables } = await visitor.api.tables.list({ clubId });

  expect(tables[0].liveMatch).toMatchObject({ currentGame: { a: 2, b: 1 }, gamesWon: { a: 0, b: 1 } });
});

test('a visitor does not get a table’s code', async () => {
  const { admin, clubId, tableCode } = await createTestClub(await createPlayer());
  await startMatch(admin, await createPlayer(), { tableCode, points: 'A' });
  const visitor = await createPlayer();

  const { tables } = await visitor.api.tables.list({ clubId });

  expect(tables).toHaveLength(1);
  expect(JSON.stringify(tables)).not.toContain(tableCode);
});

test('a blocked player is anonymous in a live score', async () => {
  const { admin, clubId, tableCode } = await createTestClub(await createPlayer());
  await startMatch(admin, await createPlayer(), { tableCode });
  const visitor = await createPlayer();
  await visitor.api.blocks.create({ userId: admin.id });

  const { tables } = await visitor.api.tables.list({ clubId });

  expect(tables[0].liveMatch?.sideA).toMatchObject([{ kind: 'anonymous', userId: null, name: null }]);
});

test('a table with a complete match is listed as free', async () => {
  const { admin, clubId, tableCode } = await createTestClub(await createPlayer());

  await startMatch(admin, await createPlayer(), { tableCode, points: MATCH_TO_A });

  expect((await admin.api.tables.list({ clubId })).tables[0].liveMatch).toBeNull();
});

test('a label that differs only in letter case is taken', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());

  await expect(admin.api.tables.create({ clubId, label: 'TABLE 1' })).rejects.toMatchObject({
    code: 'TABLE_LABEL_TAKEN',
  });
});

test('a table past the club’s limit is rejected', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  for (let index = 1; index < TABLE_LIMITS.tablesPerClub; index += 1)
    await admin.api.tables.create({ clubId, label: `Court ${index}` });

  await expect(admin.api.tables.create({ clubId, label: 'Extra' })).rejects.toMatchObject({ code: 'LIMIT_EXCEEDED' });
});

test.each([{ isMirrored: true }, { label: 'Centre' }, {}])('the update %j changes nothing else', async (changes) => {
  const { admin, clubId, tableId } = await createTestClub(await createPlayer());
  const [table] = (await admin.api.tables.listManaged({ clubId })).tables;

  await admin.api.tables.update({ tableId, ...changes });

  expect((await admin.api.tables.listManaged({ clubId })).tables).toEqual([{ ...table, ...changes }]);
});

test('the printable sheet shows each code in the club’s language', async () => {
  const { admin, clubId, tableCode } = await createTestClub(await createPlayer(), { language: 'de' });
  const { url } = await admin.api.tables.createCodeSheetLink({ clubId });

  const html = await (await fetchFromTestServer(url)).text();

  expect(html).toContain(formatTypedCode(tableCode));
  expect(html).toContain('Tischcodes');
});

test('the printable sheet shows a club’s name as text', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer(), { name: '<b>Spin</b>' });
  const { url } = await admin.api.tables.createCodeSheetLink({ clubId });

  const html = await (await fetchFromTestServer(url)).text();

  expect(html).toContain('&lt;b&gt;Spin');
  expect(html).not.toContain('<b>');
});

test('the link to the printable sheet expires after an hour', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  const { url } = await admin.api.tables.createCodeSheetLink({ clubId });

  server.clock.advanceBy(HOUR_MS);

  expect((await fetchFromTestServer(url)).status).toBe(404);
});

test.each(['', '?token=x', '?token=a&token=b'])('the printable sheet is not found with the query %j', async (query) => {
  expect((await fetch(`${server.url}/table-codes${query}`)).status).toBe(404);
});

import { UNAUTHORIZED_CLOSE_CODE } from '@table-tennis/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createActivePlayer } from '../../../test/activePlayer';
import { CLUB_FIELDS } from '../../../test/clubs';
import { waitForBlockedQueries } from '../../../test/locks';
import { MATCH_TO_A, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { deleteAccount } from './deleteAccount';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Searches the text of every row in every schema, the job queue's included. */
async function findTablesContaining(values: string[]) {
  const { pool } = server.context;
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(`SELECT FROM ${name} AS record WHERE record::text ILIKE ANY ($1)`, [
      patterns,
    ]);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function createDeletedPlayer() {
  const activePlayer = await createActivePlayer(server);
  await activePlayer.player.api.account.delete();
  return activePlayer;
}

test("before deletion, the search finds the user's data", async () => {
  const { privateValues, tokens } = await createActivePlayer(server);

  expect(await findTablesContaining([...privateValues, ...tokens])).toEqual(
    expect.arrayContaining(
      [
        'users',
        'players',
        'identities',
        'email_codes',
        'subscriptions',
        'push_tokens',
        'coach_profiles',
        'match_players',
      ].map((name) => `public.${name}`),
    ),
  );
});

test('the search covers the job queue', async () => {
  await sql`SELECT graphile_worker.add_job('probe', '{"text": "probe-payload"}', run_at => 'infinity')`.execute(
    server.db,
  );

  expect(await findTablesContaining(['probe-payload'])).toEqual([expect.stringMatching(/^graphile_worker\./)]);
});

test('deletion removes the address, name, geohash and tokens from every table', async () => {
  const { privateValues, tokens } = await createDeletedPlayer();

  expect(await findTablesContaining([...privateValues, ...tokens])).toEqual([]);
});

test('deletion succeeds while Apple is unreachable, and the waiting job does not reveal the refresh token', async () => {
  server.fakes.identityProviders.setReachable(false);
  onTestFinished(() => server.fakes.identityProviders.setReachable(true));

  const { refreshToken } = await createDeletedPlayer();
  await server.waitForJobs();

  expect(await findTablesContaining(['encryptedRefreshToken'])).toHaveLength(1);
  expect(await findTablesContaining([refreshToken])).toEqual([]);
});

describe('after a deletion', async () => {
  const { opponent, match, conversationId, clubId } = await createDeletedPlayer();

  test('the opponent keeps the match, with its score and their own rating change', async () => {
    expect((await opponent.api.matches.listHistory({})).matches).toMatchObject([
      { id: match.id, games: match.games, sideA: [{ kind: 'deleted', name: null }], sideB: match.sideB },
    ]);
  });

  test('the opponent keeps their rating', async () => {
    expect(await opponent.api.me.get()).toMatchObject({
      rating: 1184,
      ratedMatchCount: 6,
      recentRatings: [1200, 1184],
    });
  });

  test('messages remain without a sender', async () => {
    const { messages } = await opponent.api.chat.listMessages({ conversationId });

    expect(messages).toContainEqual(
      expect.objectContaining({ senderId: null, content: { kind: 'text', body: 'Rematch on Friday?' } }),
    );
  });

  test('the player leaves the rankings', async () => {
    const { entries } = await opponent.api.rankings.list({ scope: 'club' });

    expect(entries).toMatchObject([{ rank: 1, userId: opponent.id }]);
  });

  test("a sole admin's club passes to a member", async () => {
    expect(await opponent.api.clubs.get({ clubId })).toMatchObject({ role: 'admin', memberCount: 1 });
  });
});

test('deletion revokes the session', async () => {
  const { api } = await server.createPlayer();

  await api.account.delete();

  await expect(api.me.get()).rejects.toMatchObject({ status: 401 });
});

test("deletion closes the session's socket", async () => {
  const player = await server.createPlayer();
  const socket = await openTestSocket(server, player.token);

  await player.api.account.delete();

  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('the address can open a new account', async () => {
  const player = await server.createPlayer({ rating: 1500 });
  await player.api.account.delete();

  const { token } = await server.anonymousApi.auth.createSession({
    provider: 'google',
    identityToken: `fake.1.${player.email}`,
  });

  expect(await server.createApi(token).me.get()).toMatchObject({ displayName: null, rating: 1200 });
});

test('concurrent deletions of one account both succeed', async () => {
  const player = await server.createPlayer();
  await player.api.clubs.create(CLUB_FIELDS);

  const results = await Promise.allSettled([
    deleteAccount(server.context, player.id),
    deleteAccount(server.context, player.id),
  ]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

test('a deletion does not deadlock with the finish of one of its matches', async () => {
  const player = await server.createPlayer();
  const { matchId } = await startMatch(player, await server.createPlayer(), { points: MATCH_TO_A });
  let deletion;

  // A finish locks the match first, and then its players.
  await server.db.transaction().execute(async (transaction) => {
    await sql`SELECT FROM matches WHERE id = ${matchId} FOR NO KEY UPDATE`.execute(transaction);
    deletion = Promise.allSettled([deleteAccount(server.context, player.id)]);
    await waitForBlockedQueries(server.db);
    await sql`SELECT FROM players WHERE id = ${player.id} FOR NO KEY UPDATE`.execute(transaction);
  });

  expect(await deletion).toMatchObject([{ status: 'fulfilled' }]);
});

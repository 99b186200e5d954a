import { describe, expect, test } from 'vitest';
import { playMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { DEFAULT_PROFILE } from '../../../test/testServer';

const server = await setUpTestServer();
const viewer = await server.createPlayer({ displayName: 'Vera Viewer' });
await server.createPlayer({ displayName: 'Jürgen Müller-Weiß' });

async function searchNames(query: string) {
  const { players } = await viewer.api.players.search({ query });
  return players.map((player) => player.displayName);
}

describe('search', () => {
  test.each(['jür', ' JURGEN ', 'Mueller', 'weiss', 'jurgen mul', 'Müller-Weiß, Jürgen'])(
    '%j finds the player',
    async (query) => {
      expect(await searchNames(query)).toEqual(['Jürgen Müller-Weiß']);
    },
  );

  test.each(['%', '_', "' OR 1=1 --", 'Vera'])('%j finds nobody', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });

  test("players of the viewer's region come first", async () => {
    await server.createPlayer({ displayName: 'Kim Abel', countryCode: 'FR', regionCode: 'FR-IDF' });
    await server.createPlayer({ displayName: 'Kim Zorn' });

    expect(await searchNames('kim')).toEqual(['Kim Zorn', 'Kim Abel']);
  });

  test('a player is found behind more suspended namesakes than fit in a response', async () => {
    await Promise.all(Array.from({ length: 20 }, () => server.createPlayer({ displayName: 'Ola Aho' })));
    await server.db
      .updateTable('players')
      .set({ suspendedAt: new Date() })
      .where('displayName', '=', 'Ola Aho')
      .execute();
    await server.createPlayer({ displayName: 'Ola Berg' });

    expect(await searchNames('ola')).toEqual(['Ola Berg']);
  });

  test('a renamed player is no longer found by the old name', async () => {
    const player = await server.createPlayer({ displayName: 'Old Name' });

    await player.api.me.saveProfile({ ...DEFAULT_PROFILE, displayName: 'New Name' });

    expect(await searchNames('old')).toEqual([]);
  });
});

describe('suggestions', () => {
  test('recent opponents are listed once, latest first', async () => {
    const [player, firstOpponent, secondOpponent] = await Promise.all([
      server.createPlayer(),
      server.createPlayer(),
      server.createPlayer(),
    ]);
    for (const opponent of [secondOpponent, firstOpponent, secondOpponent]) {
      await playMatch(player, opponent);
      server.clock.advanceBy(1_000);
    }

    const { recentPlayers } = await player.api.players.listSuggestions();

    expect(recentPlayers.map(({ userId }) => userId)).toEqual([secondOpponent.id, firstOpponent.id]);
  });

  test('recent guest names are listed', async () => {
    const player = await server.createPlayer();
    await playMatch(player, player, { sideB: [{ guestName: 'Uncle Bob' }] });

    expect((await player.api.players.listSuggestions()).recentGuestNames).toEqual(['Uncle Bob']);
  });
});

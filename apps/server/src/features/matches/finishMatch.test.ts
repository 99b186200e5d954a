import { beforeEach, expect, test } from 'vitest';
import { MATCH_TO_A, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';

const server = await setUpTestServer();
let mara: TestPlayer;
let jonas: TestPlayer;

beforeEach(async () => {
  [mara, jonas] = await Promise.all([server.createPlayer(), server.createPlayer()]);
});

test('the result comes from replaying the log', async () => {
  expect(await playMatch(mara, jonas)).toMatchObject({
    status: 'finished',
    winningSide: 'A',
    games: [
      { a: 11, b: 0 },
      { a: 11, b: 0 },
    ],
    durationSeconds: 210,
  });
});

test('concurrent copies of one finish apply the rating once', async () => {
  const position = await startMatch(mara, jonas, { points: MATCH_TO_A });

  await Promise.all(Array.from({ length: 4 }, () => mara.api.matches.finish({ ...position, outcome: 'completed' })));

  expect(await mara.api.me.get()).toMatchObject({ rating: 1216, ratedMatchCount: 1 });
});

test('a finish at an outdated seq conflicts', async () => {
  const { matchId } = await startMatch(mara, jonas, { points: MATCH_TO_A });

  await expect(mara.api.matches.finish({ matchId, expectedSeq: 21, outcome: 'completed' })).rejects.toMatchObject({
    code: 'SEQ_CONFLICT',
  });
});

test.each([
  { situation: 'an incomplete match', points: 'AAA', ending: { outcome: 'completed' } },
  { situation: 'a complete match', points: MATCH_TO_A, ending: { outcome: 'abandoned' } },
  { situation: 'a complete match', points: MATCH_TO_A, ending: { outcome: 'retired', retiringSide: 'A' } },
] as const)('$situation cannot end as $ending.outcome', async ({ points, ending }) => {
  const position = await startMatch(mara, jonas, { points });

  await expect(mara.api.matches.finish({ ...position, ...ending })).rejects.toMatchObject({ code: 'INVALID_OUTCOME' });
});

test('the retiring side loses a rated match, even while leading', async () => {
  const position = await startMatch(mara, jonas, { points: 'AAA' });

  const match = await mara.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'A' });

  expect(match).toMatchObject({ winningSide: 'B', sideA: [{ ratingChange: { after: 1184 } }] });
});

test("an abandoned match stays in the opponent's history with its score and who abandoned it", async () => {
  await mara.api.matches.finish({ ...(await startMatch(mara, jonas, { points: 'BBA' })), outcome: 'abandoned' });

  const { matches } = await jonas.api.matches.listHistory({});

  expect(matches).toMatchObject([
    {
      status: 'abandoned',
      winningSide: null,
      games: [{ a: 1, b: 2 }],
      endedByUserId: mara.id,
      sideB: [{ ratingChange: null }],
    },
  ]);
});

test('a different ending of an ended match is refused', async () => {
  const position = await startMatch(mara, jonas, { points: 'A' });
  await mara.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'A' });

  await expect(jonas.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'B' })).rejects.toMatchObject({
    code: 'MATCH_ENDED',
  });
});

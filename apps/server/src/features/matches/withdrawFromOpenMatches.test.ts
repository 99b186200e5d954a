import { beforeEach, describe, expect, test } from 'vitest';
import { startMatch } from '../../../test/matches';
import { setUpTestServer, TEST_START_TIME } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';
import { HOUR_MS } from '../../time';

const server = await setUpTestServer();
let creator: TestPlayer;
let opponent: TestPlayer;

beforeEach(async () => {
  [creator, opponent] = await Promise.all([server.createPlayer(), server.createPlayer()]);
});

async function listOpenMatchIds(player: TestPlayer) {
  return (await player.api.matches.listOpen()).matches.map((match) => match.id);
}

function recordRetirementOfOpponent(position) {
  return creator.api.matches.finish({ ...position, outcome: 'retired', retiringSide: 'B' });
}

describe.each([
  { blocker: 'opponent', createBlock: () => opponent.api.blocks.create({ userId: creator.id }) },
  { blocker: 'creator', createBlock: () => creator.api.blocks.create({ userId: opponent.id }) },
])('after a block by the $blocker', ({ createBlock }) => {
  test('only the match that started last is open for the opponent', async () => {
    await startMatch(creator, opponent, { points: 'A', startMs: TEST_START_TIME.getTime() - HOUR_MS });
    const { matchId } = await startMatch(creator, opponent, { points: 'A', startMs: TEST_START_TIME.getTime() });
    await startMatch(creator, opponent);

    await createBlock();

    expect(await listOpenMatchIds(opponent)).toEqual([matchId]);
  });

  test("a match without a point cannot change the opponent's rating", async () => {
    const position = await startMatch(creator, opponent);
    await createBlock();

    await recordRetirementOfOpponent(position);

    expect((await opponent.api.me.get()).rating).toBe(1200);
  });

  test('the match in progress is still rated', async () => {
    const position = await startMatch(creator, opponent, { points: 'A' });
    await createBlock();

    await recordRetirementOfOpponent(position);

    expect((await opponent.api.me.get()).rating).toBe(1184);
  });

  test('the opponent finds the result among those to confirm', async () => {
    const position = await startMatch(creator, opponent, { points: 'A' });
    await createBlock();

    await recordRetirementOfOpponent(position);

    expect((await opponent.api.disputes.listUnconfirmed()).matches).toMatchObject([{ id: position.matchId }]);
  });

  test('the opponent can dispute the result', async () => {
    const position = await startMatch(creator, opponent, { points: 'A' });
    await createBlock();
    await recordRetirementOfOpponent(position);

    await opponent.api.disputes.dispute({ matchId: position.matchId });

    expect((await opponent.api.me.get()).rating).toBe(1200);
  });
});

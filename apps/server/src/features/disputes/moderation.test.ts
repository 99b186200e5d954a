import { describe, expect, test } from 'vitest';
import { recordDisputedResult } from '../../../test/disputes';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { reinstateDisputedResult, upholdDispute } from './moderation';

const server = await setUpTestServer();

describe('a moderator', () => {
  test('reinstates a result once, however often the decision is repeated', async () => {
    const { recorder, matchId } = await recordDisputedResult(server);

    await reinstateDisputedResult(server.context, matchId);
    await reinstateDisputedResult(server.context, matchId);

    expect(await recorder.api.statistics.get({})).toMatchObject({
      rating: 1216,
      ratedMatchCount: 1,
      matches: { wonCount: 1, totalCount: 1 },
    });
  });

  test.each([
    { decideDispute: upholdDispute, expectedMatchCount: 0 },
    { decideDispute: reinstateDisputedResult, expectedMatchCount: 1 },
  ])(
    'decides a dispute that reversed nothing with $decideDispute.name',
    async ({ decideDispute, expectedMatchCount }) => {
      const { loser } = await recordDisputedResult(server);
      const { recorder, matchId } = await recordDisputedResult(server, loser);

      await decideDispute(server.context, matchId);

      expect((await recorder.api.me.get()).ratedMatchCount).toBe(expectedMatchCount);
    },
  );

  test('cannot change a decision', async () => {
    const { matchId } = await recordDisputedResult(server);
    await reinstateDisputedResult(server.context, matchId);

    await expect(upholdDispute(server.context, matchId)).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });
});

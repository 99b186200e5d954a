import { describe, expect, test } from 'vitest';
import { isMatchReversed, recordDisputedResult, recordResult } from '../../../test/disputes';
import { MATCH_TO_B, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { DAY_MS } from '../../time';
import { upholdDispute } from './moderation';

const server = await setUpTestServer();

describe('a dispute', () => {
  test("restores every player's rating and rated match count", async () => {
    const { recorder, loser } = await recordDisputedResult(server);

    const expectedUser = { rating: 1200, ratedMatchCount: 0 };
    expect([await recorder.api.me.get(), await loser.api.me.get()]).toMatchObject([expectedUser, expectedUser]);
  });

  test('compensates the stored change and leaves later results as they are', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await playMatch(recorder, await server.createPlayer());

    await loser.api.disputes.dispute({ matchId });

    expect((await recorder.api.me.get()).recentRatings).toEqual([1200, 1216, 1231, 1215]);
  });

  test('takes no rating below the floor', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await server.db.updateTable('players').set({ rating: 105 }).where('id', '=', recorder.id).execute();

    await loser.api.disputes.dispute({ matchId });

    expect((await recorder.api.me.get()).rating).toBe(100);
  });

  test.each([true, false])('removes a match with rated %s from the statistics', async (rated) => {
    const [recorder, loser] = [await server.createPlayer(), await server.createPlayer()];
    const { id: matchId } = await playMatch(recorder, loser, { rated });

    await loser.api.disputes.dispute({ matchId });

    expect(await recorder.api.statistics.get({})).toMatchObject({ matches: { totalCount: 0 }, ratedMatchCount: 0 });
  });

  test('that is sent twice at once creates one moderation record', async () => {
    const { loser, matchId } = await recordResult(server);

    await Promise.all([loser.api.disputes.dispute({ matchId }), loser.api.disputes.dispute({ matchId })]);

    const records = await server.db
      .selectFrom('moderationRecords')
      .selectAll()
      .where('subjectId', '=', matchId)
      .execute();
    expect(records).toMatchObject([{ subject: 'dispute', reporterId: loser.id, resolvedAt: null }]);
  });

  test('works after the recorder has deleted their account', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await server.db.deleteFrom('users').where('id', '=', recorder.id).execute();

    await loser.api.disputes.dispute({ matchId });

    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test('is accepted until the 7 days are over', async () => {
    const { loser, matchId } = await recordResult(server);

    server.clock.advanceBy(7 * DAY_MS - 1);

    expect(await loser.api.disputes.dispute({ matchId })).toEqual({
      disputeStatus: 'open',
      deadline: null,
      isDisputedByCurrentUser: true,
    });
  });

  test.each([
    { situation: 'after 7 days', closeReview: () => server.clock.advanceBy(7 * DAY_MS) },
    { situation: 'after a confirmation', closeReview: (loser, matchId) => loser.api.disputes.confirm({ matchId }) },
  ])('is refused $situation', async ({ closeReview }) => {
    const { loser, matchId } = await recordResult(server);

    await closeReview(loser, matchId);

    await expect(loser.api.disputes.dispute({ matchId })).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });

  test('is refused from the player who recorded the result', async () => {
    const recorder = await server.createPlayer();
    const { id: matchId } = await playMatch(recorder, await server.createPlayer(), { points: MATCH_TO_B });

    await expect(recorder.api.disputes.dispute({ matchId })).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });

  test('is refused while the match is live', async () => {
    const opponent = await server.createPlayer();
    const { matchId } = await startMatch(await server.createPlayer(), opponent, { points: 'A' });

    await expect(opponent.api.disputes.dispute({ matchId })).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });
});

describe('a second dispute', () => {
  test('with the same opponent reverses the result', async () => {
    const { recorder, loser } = await recordDisputedResult(server);
    const { id: matchId } = await playMatch(recorder, loser);

    await loser.api.disputes.dispute({ matchId });

    expect(await isMatchReversed({ loser, matchId })).toBe(true);
  });

  test('with the same opponent reverses the result after that opponent has deleted their account', async () => {
    const { recorder, loser } = await recordDisputedResult(server);
    const { id: matchId } = await playMatch(recorder, loser);
    await recorder.api.account.delete();

    await loser.api.disputes.dispute({ matchId });

    expect(await isMatchReversed({ loser, matchId })).toBe(true);
  });

  test('with another opponent reverses nothing while the first is open', async () => {
    const { loser } = await recordDisputedResult(server);

    expect(await isMatchReversed(await recordDisputedResult(server, loser))).toBe(false);
  });

  test('with another opponent reverses the result once the first is decided', async () => {
    const { loser, matchId } = await recordDisputedResult(server);
    await upholdDispute(server.context, matchId);

    expect(await isMatchReversed(await recordDisputedResult(server, loser))).toBe(true);
  });

  test('that is sent together with the first reverses only one result', async () => {
    const loser = await server.createPlayer();
    const results = [await recordResult(server, loser), await recordResult(server, loser)];

    await Promise.all(results.map(({ matchId }) => loser.api.disputes.dispute({ matchId })));

    expect((await loser.api.me.get()).ratedMatchCount).toBe(1);
  });
});

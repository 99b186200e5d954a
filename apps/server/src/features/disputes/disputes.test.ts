import { describe, expect, test } from 'vitest';
import { MATCH_TO_B, playMatch, startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import type { TestPlayer } from '../../../test/testServer';
import { DAY_MS } from '../../time';
import { reinstateDisputedResult, upholdDispute } from './moderation';

const server = await setUpTestServer();

/** A new player records a win against `loser`. */
async function recordResult(existingLoser?: TestPlayer) {
  const recorder = await server.createPlayer();
  const loser = existingLoser ?? (await server.createPlayer());
  const { id: matchId } = await playMatch(recorder, loser);
  return { recorder, loser, matchId };
}

async function recordDisputedResult(existingLoser?: TestPlayer) {
  const result = await recordResult(existingLoser);
  await result.loser.api.disputes.dispute({ matchId: result.matchId });
  return result;
}

async function listUnconfirmedMatchIds(player: TestPlayer) {
  return (await player.api.disputes.listUnconfirmed()).matches.map((match) => match.id);
}

async function isMatchReversed({ loser, matchId }: { loser: TestPlayer; matchId: string }) {
  return (await loser.api.matches.get({ matchId })).isReversed;
}

describe('confirming', () => {
  test('a result waits for every player but the one who recorded it', async () => {
    const { recorder, loser, matchId } = await recordResult();

    expect(await listUnconfirmedMatchIds(loser)).toEqual([matchId]);
    expect(await listUnconfirmedMatchIds(recorder)).toEqual([]);
  });

  test('the list has losses first, and then the earlier deadline', async () => {
    const [recorder, player] = [await server.createPlayer(), await server.createPlayer()];
    const win = await playMatch(recorder, player, { points: MATCH_TO_B });
    server.clock.advanceBy(DAY_MS);
    const earlierLoss = await playMatch(recorder, player);
    server.clock.advanceBy(DAY_MS);
    const laterLoss = await playMatch(recorder, player);

    expect(await listUnconfirmedMatchIds(player)).toEqual([earlierLoss.id, laterLoss.id, win.id]);
  });

  test('a confirmed result leaves the list', async () => {
    const { loser, matchId } = await recordResult();

    await loser.api.disputes.confirm({ matchId });

    expect(await listUnconfirmedMatchIds(loser)).toEqual([]);
  });

  test('a result leaves the list after 7 days', async () => {
    const { loser } = await recordResult();

    server.clock.advanceBy(7 * DAY_MS);

    expect(await listUnconfirmedMatchIds(loser)).toEqual([]);
  });

  test('a player cannot confirm a result that they have disputed', async () => {
    const { loser, matchId } = await recordDisputedResult();

    await expect(loser.api.disputes.confirm({ matchId })).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });
});

describe('a dispute', () => {
  test("restores every player's rating and rated match count", async () => {
    const { recorder, loser } = await recordDisputedResult();

    const expectedUser = { rating: 1200, ratedMatchCount: 0 };
    expect([await recorder.api.me.get(), await loser.api.me.get()]).toMatchObject([expectedUser, expectedUser]);
  });

  test('compensates the stored change and leaves later results as they are', async () => {
    const { recorder, loser, matchId } = await recordResult();
    await playMatch(recorder, await server.createPlayer());

    await loser.api.disputes.dispute({ matchId });

    expect((await recorder.api.me.get()).recentRatings).toEqual([1200, 1216, 1231, 1215]);
  });

  test('takes no rating below the floor', async () => {
    const { recorder, loser, matchId } = await recordResult();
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
    const { loser, matchId } = await recordResult();

    await Promise.all([loser.api.disputes.dispute({ matchId }), loser.api.disputes.dispute({ matchId })]);

    const records = await server.db
      .selectFrom('moderationRecords')
      .selectAll()
      .where('subjectId', '=', matchId)
      .execute();
    expect(records).toMatchObject([{ subject: 'dispute', reporterId: loser.id, resolvedAt: null }]);
  });

  test('works after the recorder has deleted their account', async () => {
    const { recorder, loser, matchId } = await recordResult();
    await server.db.deleteFrom('users').where('id', '=', recorder.id).execute();

    await loser.api.disputes.dispute({ matchId });

    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test('is accepted until the 7 days are over', async () => {
    const { loser, matchId } = await recordResult();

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
    const { loser, matchId } = await recordResult();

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

test.each(['getReview', 'confirm', 'dispute'])("%s does not find another player's match", async (routeName) => {
  const { matchId } = await recordResult();
  const otherPlayer = await server.createPlayer();

  await expect(otherPlayer.api.disputes[routeName]({ matchId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

describe('a second dispute', () => {
  test('with the same opponent reverses the result', async () => {
    const { recorder, loser } = await recordDisputedResult();
    const { id: matchId } = await playMatch(recorder, loser);

    await loser.api.disputes.dispute({ matchId });

    expect(await isMatchReversed({ loser, matchId })).toBe(true);
  });

  test('with the same opponent reverses the result after that opponent has deleted their account', async () => {
    const { recorder, loser } = await recordDisputedResult();
    const { id: matchId } = await playMatch(recorder, loser);
    await recorder.api.account.delete();

    await loser.api.disputes.dispute({ matchId });

    expect(await isMatchReversed({ loser, matchId })).toBe(true);
  });

  test('with another opponent reverses nothing while the first is open', async () => {
    const { loser } = await recordDisputedResult();

    expect(await isMatchReversed(await recordDisputedResult(loser))).toBe(false);
  });

  test('with another opponent reverses the result once the first is decided', async () => {
    const { loser, matchId } = await recordDisputedResult();
    await upholdDispute(server.context, matchId);

    expect(await isMatchReversed(await recordDisputedResult(loser))).toBe(true);
  });

  test('that is sent together with the first reverses only one result', async () => {
    const loser = await server.createPlayer();
    const results = [await recordResult(loser), await recordResult(loser)];

    await Promise.all(results.map(({ matchId }) => loser.api.disputes.dispute({ matchId })));

    expect((await loser.api.me.get()).ratedMatchCount).toBe(1);
  });
});

describe("disputing all of a creator's results", () => {
  test('restores the rating after several losses', async () => {
    const { recorder, loser, matchId } = await recordResult();
    await playMatch(recorder, loser);
    await playMatch(recorder, loser);

    await loser.api.disputes.disputeAll({ matchId });

    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test('leaves the loss to a second opponent, which the creator umpired, to a moderator', async () => {
    const { recorder, loser, matchId } = await recordResult();
    await playMatch(recorder, loser, { sideA: [{ userId: (await server.createPlayer()).id }] });

    await loser.api.disputes.disputeAll({ matchId });

    expect((await loser.api.me.get()).ratedMatchCount).toBe(1);
  });

  test('works after the creator has deleted their account', async () => {
    const { recorder, loser, matchId } = await recordResult();
    await playMatch(recorder, loser);
    await recorder.api.account.delete();

    await loser.api.disputes.disputeAll({ matchId });

    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test('stops further results, also from a creator who was hidden by their own block', async () => {
    const { recorder, loser, matchId } = await recordResult();
    await recorder.api.blocks.create({ userId: loser.id });

    await loser.api.disputes.disputeAll({ matchId });

    await recorder.api.blocks.delete({ userId: loser.id });
    await playMatch(recorder, loser);
    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test("leaves another creator's result unconfirmed", async () => {
    const { loser, matchId } = await recordResult();
    const otherResult = await recordResult(loser);

    await loser.api.disputes.disputeAll({ matchId });

    expect(await listUnconfirmedMatchIds(loser)).toEqual([otherResult.matchId]);
  });

  test('does not reverse a confirmed result', async () => {
    const confirmedResult = await recordResult();
    const { recorder, loser } = confirmedResult;
    await loser.api.disputes.confirm({ matchId: confirmedResult.matchId });

    await loser.api.disputes.disputeAll({ matchId: (await playMatch(recorder, loser)).id });

    expect(await isMatchReversed(confirmedResult)).toBe(false);
  });
});

describe('a moderator', () => {
  test('reinstates a result once, however often the decision is repeated', async () => {
    const { recorder, matchId } = await recordDisputedResult();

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
      const { loser } = await recordDisputedResult();
      const { recorder, matchId } = await recordDisputedResult(loser);

      await decideDispute(server.context, matchId);

      expect((await recorder.api.me.get()).ratedMatchCount).toBe(expectedMatchCount);
    },
  );

  test('cannot change a decision', async () => {
    const { matchId } = await recordDisputedResult();
    await reinstateDisputedResult(server.context, matchId);

    await expect(upholdDispute(server.context, matchId)).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });
});

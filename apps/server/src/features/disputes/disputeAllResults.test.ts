import { describe, expect, test } from 'vitest';
import { isMatchReversed, listUnconfirmedMatchIds, recordResult } from '../../../test/disputes';
import { playMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

describe("disputing all of a creator's results", () => {
  test('restores the rating after several losses', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await playMatch(recorder, loser);
    await playMatch(recorder, loser);

    await loser.api.disputes.disputeAll({ matchId });

    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test('leaves the loss to a second opponent, which the creator umpired, to a moderator', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await playMatch(recorder, loser, { sideA: [{ userId: (await server.createPlayer()).id }] });

    await loser.api.disputes.disputeAll({ matchId });

    expect((await loser.api.me.get()).ratedMatchCount).toBe(1);
  });

  test('works after the creator has deleted their account', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await playMatch(recorder, loser);
    await recorder.api.account.delete();

    await loser.api.disputes.disputeAll({ matchId });

    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test('stops further results, also from a creator who was hidden by their own block', async () => {
    const { recorder, loser, matchId } = await recordResult(server);
    await recorder.api.blocks.create({ userId: loser.id });

    await loser.api.disputes.disputeAll({ matchId });

    await recorder.api.blocks.delete({ userId: loser.id });
    await playMatch(recorder, loser);
    expect((await loser.api.me.get()).rating).toBe(1200);
  });

  test("leaves another creator's result unconfirmed", async () => {
    const { loser, matchId } = await recordResult(server);
    const otherResult = await recordResult(server, loser);

    await loser.api.disputes.disputeAll({ matchId });

    expect(await listUnconfirmedMatchIds(loser)).toEqual([otherResult.matchId]);
  });

  test('does not reverse a confirmed result', async () => {
    const confirmedResult = await recordResult(server);
    const { recorder, loser } = confirmedResult;
    await loser.api.disputes.confirm({ matchId: confirmedResult.matchId });

    await loser.api.disputes.disputeAll({ matchId: (await playMatch(recorder, loser)).id });

    expect(await isMatchReversed(confirmedResult)).toBe(false);
  });
});

import { expect, test } from 'vitest';
import { listUnconfirmedMatchIds, recordDisputedResult, recordResult } from '../../../test/disputes';
import { MATCH_TO_B, playMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { DAY_MS } from '../../time';

const server = await setUpTestServer();

test('a result waits for every player but the one who recorded it', async () => {
  const { recorder, loser, matchId } = await recordResult(server);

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
  const { loser, matchId } = await recordResult(server);

  await loser.api.disputes.confirm({ matchId });

  expect(await listUnconfirmedMatchIds(loser)).toEqual([]);
});

test('a result leaves the list after 7 days', async () => {
  const { loser } = await recordResult(server);

  server.clock.advanceBy(7 * DAY_MS);

  expect(await listUnconfirmedMatchIds(loser)).toEqual([]);
});

test('a player cannot confirm a result that they have disputed', async () => {
  const { loser, matchId } = await recordDisputedResult(server);

  await expect(loser.api.disputes.confirm({ matchId })).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
});

test.each(['getReview', 'confirm', 'dispute'])("%s does not find another player's match", async (routeName) => {
  const { matchId } = await recordResult(server);
  const otherPlayer = await server.createPlayer();

  await expect(otherPlayer.api.disputes[routeName]({ matchId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

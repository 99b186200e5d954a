import { playMatch } from './matches';
import type { TestPlayer, TestServer } from './testServer';

/** A new player records a win against `existingLoser`, or against another new player. */
export async function recordResult(server: TestServer, existingLoser?: TestPlayer) {
  const recorder = await server.createPlayer();
  const loser = existingLoser ?? (await server.createPlayer());
  const { id: matchId } = await playMatch(recorder, loser);
  return { recorder, loser, matchId };
}

export async function recordDisputedResult(server: TestServer, existingLoser?: TestPlayer) {
  const result = await recordResult(server, existingLoser);
  await result.loser.api.disputes.dispute({ matchId: result.matchId });
  return result;
}

export async function listUnconfirmedMatchIds(player: TestPlayer) {
  return (await player.api.disputes.listUnconfirmed()).matches.map((match) => match.id);
}

export async function isMatchReversed({ loser, matchId }: { loser: TestPlayer; matchId: string }) {
  return (await loser.api.matches.get({ matchId })).isReversed;
}

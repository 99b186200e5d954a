import { MATCH_TO_A, MATCH_TO_B, playMatch } from './matches';
import type { PlayerOptions, TestPlayer, TestServer } from './testServer';

export function createOpponents(
  server: TestServer,
  playerOptions: PlayerOptions = {},
  opponentOptions: PlayerOptions = {},
) {
  return Promise.all([server.createPlayer(playerOptions), server.createPlayer(opponentOptions)]);
}

/** Plays one match for each letter of `results`, such as 'WWL'. */
export async function playResults(player: TestPlayer, opponent: TestPlayer, results: string) {
  const matchIds = [];
  for (const result of results) {
    const match = await playMatch(player, opponent, { points: result === 'W' ? MATCH_TO_A : MATCH_TO_B });
    matchIds.push(match.id);
  }
  return matchIds;
}

export function playDoublesWithGuestPartner(player: TestPlayer, opponents: TestPlayer[]) {
  return playMatch(player, opponents[0], {
    type: 'doubles',
    sideA: [{ userId: player.id }, { guestName: 'Partner' }],
    sideB: opponents.map(({ id }) => ({ userId: id })),
  });
}

import { getShortName, getSidePlayers, type Lineup, type MatchPlayer } from '@table-tennis/contract';
import { formatScore, type MatchState, type PlayerPosition, type Side } from '@table-tennis/scoring';
import type { Texts } from '../texts/en';

function getShortPlayerName(texts: Texts, lineup: Lineup, player: MatchPlayer): string {
  return getShortName(lineup, player) ?? (player.kind === 'deleted' ? texts.deletedUser : texts.guest);
}

/** 'Mara Keller', or 'Mara & Lena' */
export function getSideName(texts: Texts, lineup: Lineup, side: Side): string {
  const players = getSidePlayers(lineup, side);
  const singlesName = players.length === 1 ? players[0]?.name : null;
  return singlesName ?? players.map((player) => getShortPlayerName(texts, lineup, player)).join(' & ');
}

/** 'Serve', or in doubles 'Mara to Sofia' */
export function getServeLabel(texts: Texts, lineup: Lineup, state: MatchState): string {
  function getNameAt({ side, playerIndex }: PlayerPosition): string {
    const player = getSidePlayers(lineup, side)[playerIndex];
    return player === undefined ? '' : getShortPlayerName(texts, lineup, player);
  }

  if (lineup.sideA.length === 1) return texts.serve;
  return texts.serveTo(getNameAt(state.servingPlayer), getNameAt(state.receivingPlayer));
}

/** '7–5 (2–1)': the current game, and the games won */
export function formatMatchScore({ language }: Texts, { currentGame, gamesWon }: MatchState, firstSide: Side): string {
  return `${formatScore(currentGame, firstSide, language)} (${formatScore(gamesWon, firstSide, language)})`;
}

export function getGamePointLabel(texts: Texts, state: MatchState): string | null {
  if (state.matchPointSide !== null) return texts.matchPoint;
  return state.gamePointSide === null ? null : texts.gamePoint;
}

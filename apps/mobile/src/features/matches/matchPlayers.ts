import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getShortName, getSidePlayers, type Lineup, type MatchPlayer } from '@table-tennis/contract';
import { SIDES, type PlayerPosition, type Side } from '@table-tennis/scoring';

/** Null if the user umpires. */
export function findOwnSide(match: Lineup, userId: string): Side | null {
  return SIDES.find((side) => getSidePlayers(match, side).some((player) => player.userId === userId)) ?? null;
}

export function getPlayerName(i18n: I18n, player: MatchPlayer): string {
  return player.name ?? i18n._(player.kind === 'deleted' ? msg`Deleted user` : msg`Guest`);
}

/** 'Mara' */
export function getShortPlayerName(i18n: I18n, match: Lineup, { side, playerIndex }: PlayerPosition): string {
  const player = getSidePlayers(match, side)[playerIndex];
  return player === undefined ? '' : (getShortName(match, player) ?? getPlayerName(i18n, player));
}

/** 'Mara', or 'Mara & Lena' */
export function getShortSideName(i18n: I18n, match: Lineup, side: Side): string {
  return getSidePlayers(match, side)
    .map((player) => getShortName(match, player) ?? getPlayerName(i18n, player))
    .join(' & ');
}

/** 'Mara Keller', or 'Mara & Lena' */
export function getSideName(i18n: I18n, match: Lineup, side: Side): string {
  const [player, partner] = getSidePlayers(match, side);
  return player !== undefined && partner === undefined
    ? getPlayerName(i18n, player)
    : getShortSideName(i18n, match, side);
}

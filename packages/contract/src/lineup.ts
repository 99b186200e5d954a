import type { Side } from '@table-tennis/scoring';
import type { MatchPlayer } from './matches';

export type Lineup<Player = MatchPlayer> = { sideA: Player[]; sideB: Player[] };

type NamedPlayer = { name: string | null };

export function getSidePlayers<Player>(lineup: Lineup<Player>, side: Side): Player[] {
  return side === 'A' ? lineup.sideA : lineup.sideB;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The player's first name, or the whole name if another player of the match has the same first name. */
export function getShortName({ sideA, sideB }: Lineup<NamedPlayer>, { name }: NamedPlayer): string | null {
  if (name === null) return null;
  const firstName = getFirstName(name);
  const matchingPlayers = [...sideA, ...sideB].filter(
    (player) => player.name !== null && getFirstName(player.name) === firstName,
  );
  return matchingPlayers.length > 1 ? name : firstName;
}

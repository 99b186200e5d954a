import type { DraftPlayer } from '@table-tennis/client';
import type { PlayerSummary } from '@table-tennis/contract';
import { useQuery } from '@tanstack/react-query';
import { useUserRuntime } from '../../runtime/contexts';
import { useMatchViewsWhileFocused } from '../matches/useMatchLists';

/** `summary` is missing for a guest, and for a player known only from an unsent match. */
export type PlayerOption = DraftPlayer & { summary?: PlayerSummary };

export function convertToPlayerOption(summary: PlayerSummary): PlayerOption {
  return { userId: summary.userId, name: summary.displayName, summary };
}

export function getPlayerKey({ userId, name }: DraftPlayer): string {
  return userId ?? `guest:${name}`;
}

/** Each player keeps the position of their first entry and the data of their last. */
export function removeRepeatedPlayers(players: PlayerOption[]): PlayerOption[] {
  return [...new Map(players.map((player) => [getPlayerKey(player), player])).values()];
}

/** Recent opponents, recent guests and club members. They are cached, so a match can be set up offline. */
export function usePlayerSuggestions(): PlayerOption[] {
  const { queries, userId } = useUserRuntime();
  const { data } = useQuery(queries.players.listSuggestions.queryOptions({ meta: { persistence: 'always' } }));
  const unsentMatchPlayers = [...useMatchViewsWhileFocused().values()]
    .filter((view) => !view.isUploaded)
    .flatMap(({ match }) => [...match.sideA, ...match.sideB])
    .flatMap((player) =>
      player.name === null || player.userId === userId ? [] : [{ userId: player.userId, name: player.name }],
    );

  return removeRepeatedPlayers([
    ...unsentMatchPlayers,
    ...(data?.recentPlayers.map(convertToPlayerOption) ?? []),
    ...(data?.recentGuestNames.map((name) => ({ userId: null, name })) ?? []),
    ...(data?.clubMembers.map(convertToPlayerOption) ?? []),
  ]);
}

import type {
  Level,
  NearbyCoach,
  NearbyPlayer,
  NearbyPlayersInput,
  PlayerCell,
  Specialisation,
} from '@table-tennis/contract';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Position } from '../../adapters/location';
import { useUserRuntime } from '../../runtime/contexts';
import { encodeGeohash, roundPosition } from '../map/positions';
import { useDebouncedSearchText, useNearbyVenues, type VenueResults } from '../venues/venueQueries';

export type DiscoverTab = 'players' | 'venues' | 'coaches';

export type DiscoverFilters = {
  level: Level | undefined;
  ratingRange: NearbyPlayersInput['ratingRange'];
  venueText: string;
  specialisation: Specialisation | undefined;
};

export type FilterProps = { filters: DiscoverFilters; onFiltersChange: (changes: Partial<DiscoverFilters>) => void };

export type NearbyResults = {
  playersQuery: UseInfiniteQueryResult<NearbyPlayer[]>;
  playerCells: PlayerCell[] | undefined;
  venueResults: VenueResults;
  coachesQuery: UseInfiniteQueryResult<NearbyCoach[]>;
  /** True if the current tab's request has ended without anything to list. */
  isEmpty: boolean;
};

/** Loads what the map and the list show. Only `tab` sends requests. */
export function useNearbyResults(tab: DiscoverTab, origin: Position, filters: DiscoverFilters): NearbyResults {
  const { queries } = useUserRuntime();
  const { level, ratingRange, specialisation } = filters;
  const geohash = encodeGeohash(origin);

  const playersQuery = useInfiniteQuery(
    queries.discover.listPlayers.infiniteOptions({
      input: (cursor: string | null) => ({ geohash, level, ratingRange, cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: ({ pages }) => removeRepeatedUsers(pages.flatMap((page) => page.players)),
      enabled: tab === 'players',
    }),
  );
  const countsQuery = useQuery(
    queries.discover.countPlayers.queryOptions({ input: { geohash }, enabled: tab === 'players' }),
  );
  const venueResults = useNearbyVenues(tab === 'venues' ? origin : null, useDebouncedSearchText(filters.venueText));
  const coachesQuery = useInfiniteQuery(
    queries.coaches.listNearby.infiniteOptions({
      input: (cursor: string | null) => ({ ...roundPosition(origin), specialisation, cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: ({ pages }) => removeRepeatedUsers(pages.flatMap((page) => page.coaches)),
      enabled: tab === 'coaches',
    }),
  );

  const { data: items, isError } = {
    players: playersQuery,
    venues: { data: venueResults.venues, isError: venueResults.query.isError },
    coaches: coachesQuery,
  }[tab];
  const isEmpty = items === undefined ? isError : items.length === 0;
  return { playersQuery, playerCells: countsQuery.data?.cells, venueResults, coachesQuery, isEmpty };
}

/** A player whose rating or location changes between two requests can be on both pages. */
function removeRepeatedUsers<User extends { userId: string }>(users: User[]): User[] {
  return [...new Map(users.map((user) => [user.userId, user])).values()];
}

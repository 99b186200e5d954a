import { getErrorCode } from '@table-tennis/client';
import {
  findBundledVenue,
  SearchTextSchema,
  type NearbyVenues,
  type Venue,
  type VenueBundle,
} from '@table-tennis/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import * as v from 'valibot';
import type { Position } from '../../adapters/location';
import { useUserRuntime } from '../../runtime/contexts';
import { roundPosition } from '../map/positions';
import { mergeVenues, searchVenueBundle, sortByDistance, type NearbyVenue } from './venueSearch';

const SEARCH_DEBOUNCE_MS = 250;

export type VenueResults = {
  /** Undefined while neither source has a venue and the server has not responded. */
  venues: NearbyVenue[] | undefined;
  query: UseQueryResult<NearbyVenues>;
};

/** The file can be large, so it is evaluated on first use and not at app start. */
function loadVenueBundle(): VenueBundle {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates an inline require lazily.
  return require<VenueBundle>('./venues.generated.json');
}

/** Returns the text to search for once typing pauses, or '' for no filter. */
export function useDebouncedSearchText(typedText: string): string {
  const [searchText] = useDebounce(typedText, SEARCH_DEBOUNCE_MS);
  return v.parse(v.fallback(SearchTextSchema, ''), searchText);
}

/** Sends no request while `origin` is null. */
export function useServerVenuesQuery(origin: Position | null, searchText: string): UseQueryResult<NearbyVenues> {
  const { queries } = useUserRuntime();
  const hasSearchText = searchText !== '';
  return useQuery(
    queries.venues.listNearby.queryOptions({
      input: origin === null ? skipToken : { ...roundPosition(origin), query: hasSearchText ? searchText : undefined },
      meta: { persistence: hasSearchText ? 'never' : undefined },
    }),
  );
}

/** Combines the server's clubs and venues with the bundled ones, which need no connection. */
export function useNearbyVenues(origin: Position | null, searchText: string): VenueResults {
  const query = useServerVenuesQuery(origin, searchText);
  const serverResult = query.data;
  const bundledVenues = useMemo(
    () => (origin === null ? [] : searchVenueBundle(loadVenueBundle(), origin, searchText)),
    [origin, searchText],
  );

  const venues = useMemo(() => {
    if (origin === null) return undefined;
    const mergedVenues = mergeVenues(bundledVenues, serverResult);
    return serverResult === undefined && mergedVenues.length === 0 ? undefined : sortByDistance(mergedVenues, origin);
  }, [origin, bundledVenues, serverResult]);
  return { venues, query };
}

/** `venue` falls back to the bundled record when the server does not supply one. */
export function useVenue(venueId: string): { venue: Venue | undefined; query: UseQueryResult<Venue> } {
  const { queries } = useUserRuntime();
  const query = useQuery(queries.venues.get.queryOptions({ input: { venueId } }));
  const bundledVenue = useMemo(() => findBundledVenue(loadVenueBundle(), venueId), [venueId]);
  const serverVenue = getErrorCode(query.error) === 'NOT_FOUND' ? undefined : query.data;
  return { venue: serverVenue ?? bundledVenue ?? undefined, query };
}

import type { MatchView, MatchViews } from '@table-tennis/client';
import { hasMatchEnded, type Match } from '@table-tennis/contract';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useUserRuntime } from '../../runtime/contexts';

const skipSubscription = () => () => undefined;

/** A screen behind Live scoring does not render again for each point. */
export function useMatchViewsWhileFocused(): MatchViews {
  const { views } = useUserRuntime().matchStore;
  return useSyncExternalStore(useIsFocused() ? views.subscribe : skipSubscription, views.getState);
}

/** The ended matches, newest first, including those not uploaded yet. `matches` is undefined while nothing is known. */
export function useMatchHistory(): { matches: Match[] | undefined; query: UseInfiniteQueryResult } {
  const { queries } = useUserRuntime();
  const views = useMatchViewsWhileFocused();
  const query = useInfiniteQuery(
    queries.matches.listHistory.infiniteOptions({
      input: (cursor: string | null) => ({ cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      meta: { persistence: 'always' },
    }),
  );

  const serverMatches = query.data?.pages.flatMap((page) => page.matches);
  const oldestLoadedAt = query.hasNextPage ? (serverMatches?.at(-1)?.createdAt ?? '') : '';
  const localViews = [...views.values()].filter((view) => view.hasEnded && view.match.createdAt >= oldestLoadedAt);
  if (serverMatches === undefined && localViews.length === 0) return { matches: undefined, query };
  return { matches: mergeMatches([...localViews.map((view) => view.match), ...(serverMatches ?? [])]), query };
}

/** The matches that are in progress, unconfirmed, or waiting for a decision about this phone's own score. */
export function useOpenMatches(): { match: Match; view: MatchView | undefined }[] {
  const { queries } = useUserRuntime();
  const views = useMatchViewsWhileFocused();
  const { data } = useQuery(queries.matches.listOpen.queryOptions());

  const localMatches = [...views.values()]
    .filter((view) => view.isScoringDevice || view.ownVersionState !== null)
    .map((view) => view.match);
  return mergeMatches([...(data?.matches ?? []), ...localMatches])
    .map((match) => ({ match: views.get(match.id)?.match ?? match, view: views.get(match.id) }))
    .filter(({ match, view }) => !hasMatchEnded(match) || view?.ownVersionState);
}

/** Sorts newest first. Of two entries with one id, the later one is kept. */
function mergeMatches(matches: Match[]): Match[] {
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  return [...matchesById.values()].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

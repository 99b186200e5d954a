import type { CurrentUser } from '@table-tennis/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  const { queries } = useUserRuntime();
  return useQuery(queries.me.get.queryOptions({ meta: { persistence: 'always' } }));
}

/** The name is kept with the session, so it is known offline even without a cache. */
export function useOwnDisplayName(): string {
  return useStore(useUserRuntime().session, (session) => session.displayName ?? '');
}

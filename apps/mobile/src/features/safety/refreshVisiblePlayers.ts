import { getErrorCode } from '@table-tennis/client';
import type { UserContext } from '../../runtime/userRuntime';

/** After a player is hidden or shown again: replaces or discards everything cached, because any response can name the player. */
export async function refreshVisiblePlayers({ queryClient, matchStore }: UserContext): Promise<void> {
  const uploadedMatchIds = [...matchStore.views.getState().values()]
    .filter((view) => view.isUploaded)
    .map((view) => view.match.id);

  await queryClient.resetQueries({ predicate: (query) => !query.isActive() });
  await Promise.allSettled([queryClient.invalidateQueries(), ...uploadedMatchIds.map(matchStore.refreshMatch)]);
  // A query keeps its previous data when a refetch fails, as the profile of a blocked player does.
  await queryClient.resetQueries({
    predicate: ({ state }) => getErrorCode(state.error) === 'NOT_FOUND' && state.data !== undefined,
  });
}

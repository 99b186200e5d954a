import { isApiError, type ApiClient, type MatchStore, type MatchView } from '@table-tennis/client';

/**
 * Uploads what the screen has scored but not sent, and removes the matches that it no longer needs. Returns the ids
 * of those whose score cannot be saved; they stay stored. `boardMatchIds` must come from the latest content.
 */
export async function reconcileStoredMatches(
  api: ApiClient,
  matchStore: MatchStore,
  boardMatchIds: string[],
): Promise<string[]> {
  // The server counts an unconfirmed result's table as free, but its players still need the screen to confirm it.
  const hasOpenBoardMatch = boardMatchIds.some((matchId) => matchStore.getMatch(matchId)?.hasEnded === false);
  const unsavedMatchIds: string[] = [];
  for (const [matchId, view] of matchStore.views.getState()) {
    const isReleased = !boardMatchIds.includes(matchId);
    if (!view.isUploaded) {
      if (isReleased && (hasOpenBoardMatch || (await resumeMatch(api, matchId)) === 'tableInUse')) continue;
      await matchStore.uploadPendingMatches();
      if (matchStore.uploadErrors.getState().get(matchId) === 'REJECTED') unsavedMatchIds.push(matchId);
    } else if (isReleased && hasReplacedScoreInProgress(view)) {
      unsavedMatchIds.push(matchId);
    } else if (isReleased) {
      matchStore.removeUploadedMatch(matchId);
    }
  }
  return unsavedMatchIds;
}

/** A screen may write only to its table's current match, so a released match has to occupy the table again. */
async function resumeMatch(api: ApiClient, matchId: string): Promise<'resumed' | 'tableInUse' | 'rejected'> {
  try {
    await api.screens.resumeMatch({ matchId });
    return 'resumed';
  } catch (error) {
    if (isApiError(error, ['TABLE_IN_USE'])) return 'tableInUse';
    if (isApiError(error, ['NOT_FOUND'])) return 'rejected';
    throw error;
  }
}

function hasReplacedScoreInProgress({ ownVersionState, hasEnded, state }: MatchView): boolean {
  return ownVersionState !== null && !hasEnded && state.winningSide === null;
}

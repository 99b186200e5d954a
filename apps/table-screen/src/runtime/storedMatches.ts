import { isApiError, type ApiClient, type MatchStore, type MatchView } from '@table-tennis/client';

/**
 * Removes the uploaded matches that are not in `boardMatchIds`. A match in progress stays stored if another device
 * replaced this screen's score. Returns the ids of those.
 */
export function removeReleasedMatches(matchStore: MatchStore, boardMatchIds: string[]): string[] {
  const replacedScoreMatchIds: string[] = [];
  for (const [matchId, view] of matchStore.views.getState()) {
    if (!view.isUploaded || boardMatchIds.includes(matchId)) continue;
    if (hasReplacedScoreInProgress(view)) replacedScoreMatchIds.push(matchId);
    else matchStore.removeUploadedMatch(matchId);
  }
  return replacedScoreMatchIds;
}

/** Uploads the matches that have pending operations. Returns the ids of those that the server rejected. */
export async function uploadStoredMatches(
  api: ApiClient,
  matchStore: MatchStore,
  boardMatchIds: string[],
): Promise<string[]> {
  // The server counts an unconfirmed result's table as free, but its players still need the screen to confirm it.
  const hasOpenBoardMatch = boardMatchIds.some((matchId) => matchStore.getMatch(matchId)?.hasEnded === false);
  const rejectedMatchIds: string[] = [];

  for (const [matchId, view] of matchStore.views.getState()) {
    if (view.isUploaded) continue;

    // A screen may write only to its table's current match, so a released match has to occupy the table again.
    if (!boardMatchIds.includes(matchId)) {
      if (hasOpenBoardMatch) continue;
      const resumeResult = await resumeMatch(api, matchId);
      if (resumeResult === 'tableInUse') continue;
    }

    await matchStore.uploadPendingMatches();
    if (matchStore.uploadErrors.getState().get(matchId) === 'REJECTED') rejectedMatchIds.push(matchId);
  }
  return rejectedMatchIds;
}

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

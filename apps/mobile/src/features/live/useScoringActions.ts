import { useLingui } from '@lingui/react/macro';
import type { MatchEnding } from '@table-tennis/contract';
import type { MatchState, ScoringInput } from '@table-tennis/scoring';
import type { HapticIntent } from '../../adapters/system';
import { useUserRuntime } from '../../runtime/contexts';
import { showToast } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';

export type ScoringActions = { recordInput: (input: ScoringInput) => void; endMatch: (ending: MatchEnding) => void };

/** Null for a point that the replay ignored as a double press, so that the player feels only what counted. */
function getHapticIntent(input: ScoringInput, stateBefore: MatchState, stateAfter: MatchState): HapticIntent | null {
  if (input.type !== 'point') return input.type === 'undo' ? 'undo' : 'selection';
  if (stateAfter.rallies.length === stateBefore.rallies.length) return null;
  return stateBefore.gamePointSide === input.side ? 'gameEnd' : 'point';
}

export function useScoringActions(matchId: string): ScoringActions {
  const { t } = useLingui();
  const { matchStore, adapters } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();

  function recordInput(input: ScoringInput): void {
    const stateBefore = matchStore.getMatch(matchId)?.state;
    const result = matchStore.recordInput(matchId, input);
    const stateAfter = matchStore.getMatch(matchId)?.state;
    if (result === 'recorded' && stateBefore !== undefined && stateAfter !== undefined) {
      const hapticIntent = getHapticIntent(input, stateBefore, stateAfter);
      if (hapticIntent !== null) adapters.haptics.playFeedback(hapticIntent);
    }
    if (result === 'tooManyEvents') {
      showToast({
        tone: 'negative',
        title: t`This match can’t take more entries`,
        message: t`End it and start a new one.`,
      });
    }
  }

  return {
    recordInput: (input) => guardStorageError(() => recordInput(input)),
    endMatch: (ending) => guardStorageError(() => matchStore.endMatch(matchId, ending)),
  };
}

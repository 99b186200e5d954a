import { useLingui } from '@lingui/react/macro';
import type { MatchEnding } from '@table-tennis/contract';
import type { ScoringInput } from '@table-tennis/scoring';
import type { HapticIntent } from '../../adapters/system';
import { useUserRuntime } from '../../runtime/contexts';
import { showToast } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';

export type ScoringActions = { recordInput: (input: ScoringInput) => void; endMatch: (ending: MatchEnding) => void };

export function useScoringActions(matchId: string): ScoringActions {
  const { t } = useLingui();
  const { matchStore, adapters } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();

  function getHapticIntent(input: ScoringInput): HapticIntent {
    if (input.type === 'point')
      return matchStore.getMatch(matchId)?.state.gamePointSide === input.side ? 'gameEnd' : 'point';
    return input.type === 'undo' ? 'undo' : 'selection';
  }

  function recordInput(input: ScoringInput): void {
    const hapticIntent = getHapticIntent(input);
    const result = matchStore.recordInput(matchId, input);
    if (result === 'recorded') adapters.haptics.playFeedback(hapticIntent);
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

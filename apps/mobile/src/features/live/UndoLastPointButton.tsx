import { useLingui } from '@lingui/react/macro';
import type { MatchState } from '@table-tennis/scoring';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Banner, Button } from '../../ui';
import type { ScoringActions } from './useScoringActions';

/** For the panels, which can cover the scoreboard's own 'Counted twice?' hint. */
export function UndoLastPointButton({ state, actions }: { state: MatchState; actions: ScoringActions }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {state.suspectedDuplicateEventId !== null && (
        <Banner tone="warning" icon={Copy} message={t`Two devices may have counted the last point.`} />
      )}
      <Button
        variant="outline"
        icon={Undo2}
        label={t`Undo last point`}
        onPress={() => actions.recordInput({ type: 'undo' })}
      />
    </>
  );
}

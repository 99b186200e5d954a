import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTexts } from '../texts/TextsProvider';
import { DelayedButton } from './DelayedButton';
import { formatMatchScore, getSideName } from './matchLabels';
import { Notice } from './Notice';
import { useRuntime } from './runtimeHooks';

/** Shows a score that cannot be saved until someone discards it, so that it can be entered on a phone instead. */
export function UnsavedScoreNotice({ matchId }: { matchId: string }): ReactNode {
  const texts = useTexts();
  const { matchStore, discardUnsavedScore } = useRuntime();
  const view = useStore(matchStore.views).get(matchId);
  if (view === undefined || (view.isUploaded && view.ownVersionState === null)) return null;

  const { match, state, ownVersionState } = view;
  const sideNames = `${getSideName(texts, match, 'A')} – ${getSideName(texts, match, 'B')}`;
  return (
    <footer>
      <Notice label={texts.unsavedScore(sideNames, formatMatchScore(texts, ownVersionState ?? state, 'A'))}>
        <DelayedButton className="button" onClick={() => discardUnsavedScore(matchId)}>
          {texts.discard}
        </DelayedButton>
      </Notice>
    </footer>
  );
}

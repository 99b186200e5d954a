import type { MatchView } from '@table-tennis/client';
import { formatCountdown, getRemainingBreakMs, type MatchHint, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { DelayedButton } from './DelayedButton';
import { formatMatchScore, getSideName } from './matchLabels';
import { Notice } from './Notice';
import { useIsConnected, useNowMs, useRuntime } from './runtimeHooks';

type MatchNoticeProps = { view: MatchView; leftSide: Side; isTouchScoringEnabled: boolean };

/** The bar under the score: a replaced score, a suspected double count, a change of ends or a countdown. */
export function MatchNotice({ view, leftSide, isTouchScoringEnabled }: MatchNoticeProps): ReactNode {
  const texts = useTexts();
  const { matchStore } = useRuntime();
  const isConnected = useIsConnected();
  const { match, state, ownVersionState } = view;
  const { hint } = state;

  if (ownVersionState !== null && isTouchScoringEnabled) {
    return (
      <Notice label={texts.ownScore(formatMatchScore(texts, ownVersionState, leftSide))}>
        <DelayedButton
          className="button"
          disabled={!isConnected}
          onClick={() => matchStore.restoreOwnVersion(match.id)}
        >
          {texts.useOwnScore}
        </DelayedButton>
        <DelayedButton className="button" onClick={() => matchStore.discardOwnVersion(match.id)}>
          {texts.discard}
        </DelayedButton>
      </Notice>
    );
  }
  if (state.suspectedDuplicateEventId !== null) return <Notice label={texts.countedTwice} />;
  if (hint === null) return null;
  if (hint.type === 'changeEnds') return <Notice label={texts.changeEnds} />;
  const label = hint.type === 'timeOut' ? texts.timeOut(getSideName(texts, match, hint.side)) : texts.changeEnds;
  return <CountdownNotice key={hint.eventId} label={label} hint={hint} />;
}

function CountdownNotice({ label, hint }: { label: string; hint: MatchHint }): ReactNode {
  const remainingMs = getRemainingBreakMs(hint, useNowMs());
  if (remainingMs === 0) return null;
  return (
    <Notice label={label}>
      <p role="timer">{formatCountdown(remainingMs)}</p>
    </Notice>
  );
}

import type { MatchView } from '@table-tennis/client';
import { formatCountdown, formatScore, getRemainingBreakMs, type MatchHint, type Side } from '@table-tennis/scoring';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { DelayedButton } from './DelayedButton';
import { getFittedStyle } from './fitText';
import { getSideName } from './matchLabels';
import { useNowMs, useRuntime } from './runtimeHooks';

const FITTING_LABEL_LENGTH = 24;

type MatchNoticeProps = { view: MatchView; leftSide: Side; isTouchScoringEnabled: boolean };

/** The bar under the score: a replaced score, a suspected double count, a change of ends or a countdown. */
export function MatchNotice({ view, leftSide, isTouchScoringEnabled }: MatchNoticeProps): ReactNode {
  const texts = useTexts();
  const { matchStore } = useRuntime();
  const { match, state, ownVersionState } = view;
  const { hint } = state;

  if (ownVersionState !== null && isTouchScoringEnabled) {
    const score = `${formatScore(ownVersionState.currentGame, leftSide)} (${formatScore(ownVersionState.gamesWon, leftSide)})`;
    return (
      <Notice label={texts.ownScore(score)}>
        <DelayedButton className="button" onClick={() => matchStore.restoreOwnVersion(match.id)}>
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

function Notice({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <div className="notice">
      <p role="status" style={getFittedStyle(label, FITTING_LABEL_LENGTH)}>
        {label}
      </p>
      {children}
    </div>
  );
}

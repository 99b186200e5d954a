import './LiveView.css';
import type { MatchView } from '@table-tennis/client';
import type { ScreenTable } from '@table-tennis/contract';
import { formatElapsedTime, formatScore, getOpposingSide, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { DelayedButton } from './DelayedButton';
import { getFittedStyle } from './fitText';
import { MatchNotice } from './MatchNotice';
import { useIsConnected, useNowMs, useRuntime } from './runtimeHooks';
import { ScoreHalf } from './ScoreHalf';

const MAX_FULL_SIZE_GAME_COUNT = 4;
const FITTING_LABEL_LENGTH = 11;

export function LiveView({ table, label, view }: { table: ScreenTable; label: string; view: MatchView }): ReactNode {
  const texts = useTexts();
  const { matchStore } = useRuntime();
  const { match, state } = view;
  const leftSide = table.isMirrored ? getOpposingSide(state.leftSide) : state.leftSide;
  const finishedGames = state.games.slice(0, -1);
  // After an outage, only a screen that the server knows as the scorer gets its table back to upload its points.
  const canScore = table.isTouchScoringEnabled && view.isScoringDevice && !view.hasPendingTakeover;

  // The key mounts new halves when the ends change, so a double tap on a game's last point cannot score for the other side.
  const renderHalf = (side: Side): ReactNode => (
    <ScoreHalf
      key={`${side}-${leftSide}`}
      view={view}
      side={side}
      onTap={canScore ? () => matchStore.recordInput(match.id, { type: 'point', side }) : undefined}
    />
  );

  return (
    <main className="live">
      <div className="halves">
        {renderHalf(leftSide)}
        <div className="match-strip">
          <div>
            <h2 className="overline">{texts.games}</h2>
            <p className="games-score">{formatScore(state.gamesWon, leftSide, texts.language)}</p>
          </div>
          <ol className="finished-games" data-is-compact={finishedGames.length > MAX_FULL_SIZE_GAME_COUNT}>
            {finishedGames.map((game, index) => (
              <li key={index}>{formatScore(game, leftSide, texts.language)}</li>
            ))}
          </ol>
          {/* A takeover would discard the replaced score that MatchNotice asks about. */}
          {table.isTouchScoringEnabled && view.ownVersionState === null && <ScoringButton view={view} />}
          <div className="match-clock">
            {state.firstPointAt !== null && <ElapsedTime startedAt={state.firstPointAt} />}
            <h1 style={getFittedStyle(label, FITTING_LABEL_LENGTH)}>{label}</h1>
          </div>
        </div>
        {renderHalf(getOpposingSide(leftSide))}
      </div>
      <MatchNotice view={view} leftSide={leftSide} isTouchScoringEnabled={table.isTouchScoringEnabled} />
    </main>
  );
}

function ElapsedTime({ startedAt }: { startedAt: string }): ReactNode {
  return <p className="elapsed-time">{formatElapsedTime(useNowMs() - Date.parse(startedAt))}</p>;
}

function ScoringButton({ view: { match, isScoringDevice, hasPendingTakeover } }: { view: MatchView }): ReactNode {
  const texts = useTexts();
  const { matchStore, requestTakeover } = useRuntime();
  const isConnected = useIsConnected();
  if (isScoringDevice && !hasPendingTakeover) {
    return (
      <DelayedButton className="button" onClick={() => matchStore.recordInput(match.id, { type: 'undo' })}>
        {texts.undo}
      </DelayedButton>
    );
  }
  // Without a connection the score shown may be behind, and a takeover would drop the later points.
  return (
    <button
      type="button"
      className="button"
      disabled={!isConnected || hasPendingTakeover}
      onClick={() => void requestTakeover(match.id)}
    >
      {texts.scoreHere}
    </button>
  );
}

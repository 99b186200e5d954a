import './poster.css';
import './ResultView.css';
import type { MatchView } from '@table-tennis/client';
import type { ScreenTable } from '@table-tennis/contract';
import { getGameWinner, getOpposingSide, getSideScore, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { DelayedButton } from './DelayedButton';
import { getFittedStyle } from './fitText';
import { getSideName } from './matchLabels';
import { QrCard } from './QrCard';
import { useRuntime } from './runtimeHooks';

const FITTING_NAME_LENGTH = 12;
const FITTING_ROW_LENGTH = 28;
const GAME_COLUMN_LENGTH = 2.5;

type ResultViewProps = { clubName: string; table: ScreenTable; label: string; view: MatchView; winningSide: Side };

export function ResultView({ clubName, table, label, view, winningSide }: ResultViewProps): ReactNode {
  const texts = useTexts();
  const { match } = view;
  const winnerName = getSideName(texts, match, winningSide);
  return (
    <main className="poster result">
      <div className="poster-text">
        <header>
          <p className="overline">
            {label} · {clubName}
          </p>
          <p className="poster-highlight">
            {match.type === 'singles' ? texts.winner : texts.winners}
            {match.outcome === 'retired' && ` ${texts.byRetirement}`}
          </p>
          <h1>
            <span style={getFittedStyle(winnerName, FITTING_NAME_LENGTH)}>{winnerName}</span>
          </h1>
        </header>
        <div>
          <ul className="poster-rows">
            <ResultRow view={view} side={winningSide} />
            <ResultRow view={view} side={getOpposingSide(winningSide)} />
          </ul>
          {table.isTouchScoringEnabled && view.isScoringDevice && !view.hasEnded && (
            <ResultButtons matchId={match.id} />
          )}
        </div>
      </div>
      <QrCard table={table} caption={texts.scanToPlayNext} />
    </main>
  );
}

function ResultRow({ view: { match, state }, side }: { view: MatchView; side: Side }): ReactNode {
  const texts = useTexts();
  const playedGames = state.games.filter((game) => game.a + game.b > 0);
  const name = getSideName(texts, match, side);
  const fittingLength = FITTING_ROW_LENGTH - playedGames.length * GAME_COLUMN_LENGTH;
  return (
    <li>
      <span className="row-name" style={getFittedStyle(name, fittingLength)}>
        {name}
      </span>
      {playedGames.map((game, index) => (
        <span key={index} className="game-points" data-is-won={getGameWinner(game) === side}>
          {getSideScore(game, side)}
        </span>
      ))}
      <span className="games-won" data-side={side}>
        {getSideScore(state.gamesWon, side)}
      </span>
    </li>
  );
}

function ResultButtons({ matchId }: { matchId: string }): ReactNode {
  const texts = useTexts();
  const { matchStore } = useRuntime();
  return (
    <div className="result-buttons">
      <DelayedButton className="button accent" onClick={() => matchStore.endMatch(matchId, { outcome: 'completed' })}>
        {texts.confirmResult}
      </DelayedButton>
      <DelayedButton className="button" onClick={() => matchStore.recordInput(matchId, { type: 'undo' })}>
        {texts.undo}
      </DelayedButton>
    </div>
  );
}

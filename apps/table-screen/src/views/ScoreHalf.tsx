import './ScoreHalf.css';
import type { MatchView } from '@table-tennis/client';
import { getSideScore, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { DelayedButton } from './DelayedButton';
import { getFittedStyle } from './fitText';
import { getGamePointLabel, getServeLabel, getSideName } from './matchLabels';

const FITTING_NAME_LENGTH = 16;
const FITTING_FOOTER_LENGTH = 17;

type ScoreHalfProps = {
  view: MatchView;
  side: Side;
  /** Undefined unless this screen is scoring. */
  onTap: (() => void) | undefined;
};

export function ScoreHalf({ view: { match, state }, side, onTap }: ScoreHalfProps): ReactNode {
  const texts = useTexts();
  const name = getSideName(texts, match, side);
  const pointCount = getSideScore(state.currentGame, side);
  const isServing = state.servingPlayer.side === side;
  const serveLabel = isServing ? getServeLabel(texts, match, state) : null;
  const gamePointLabel = state.gamePointSide === side ? getGamePointLabel(texts, state) : null;

  return (
    <DelayedButton className="half" data-side={side} disabled={onTap === undefined} onClick={onTap}>
      <span className="half-name">
        <span style={getFittedStyle(name, FITTING_NAME_LENGTH)}>{name}</span>
      </span>
      <span className="half-points">
        {/* SVG text scales to whatever room the half has left. A new key restarts its animation. */}
        <svg key={pointCount} viewBox="0 0 100 80" role="presentation">
          <text x="50" y="75">
            {pointCount}
          </text>
        </svg>
      </span>
      <span className="half-footer" data-is-serving={isServing} data-has-game-point={gamePointLabel !== null}>
        <span style={getFittedStyle([serveLabel, gamePointLabel].join(''), FITTING_FOOTER_LENGTH)}>
          {serveLabel !== null && <span className="serve-label">{serveLabel}</span>}
          {gamePointLabel !== null && <span className="game-point-label">{gamePointLabel}</span>}
        </span>
      </span>
    </DelayedButton>
  );
}

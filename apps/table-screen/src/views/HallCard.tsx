import type { MatchView } from '@table-tennis/client';
import { getSideScore, SIDES, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { getFittedStyle } from './fitText';
import { getGamePointLabel, getSideName } from './matchLabels';
import { getWinningSide } from './runtimeHooks';

const FITTING_NAME_LENGTH = 14;

export function HallCard({ label, view }: { label: string; view: MatchView | undefined }): ReactNode {
  const texts = useTexts();
  if (view === undefined) {
    return (
      <section className="hall-card" aria-label={label} data-is-free>
        <header>
          <h2>{label}</h2>
        </header>
        <p className="hall-free">{texts.free}</p>
      </section>
    );
  }
  return (
    <section className="hall-card" aria-label={label}>
      <header>
        <h2>{label}</h2>
        <p>{getWinningSide(view) === null ? getGamePointLabel(texts, view.state) : texts.result}</p>
      </header>
      {SIDES.map((side) => (
        <SideRow key={side} view={view} side={side} />
      ))}
    </section>
  );
}

/** The large figure is the points of a match in progress, and the games of a result. */
function SideRow({ view, side }: { view: MatchView; side: Side }): ReactNode {
  const { match, state } = view;
  const name = getSideName(useTexts(), match, side);
  const winningSide = getWinningSide(view);
  const isInProgress = winningSide === null;
  return (
    <div className="hall-side" data-has-lost={!isInProgress && winningSide !== side}>
      <span className="hall-name">
        <span style={getFittedStyle(name, FITTING_NAME_LENGTH)}>{name}</span>
      </span>
      {isInProgress && <span className="hall-ball" data-is-serving={state.servingPlayer.side === side} />}
      {isInProgress && <span className="hall-games">{getSideScore(state.gamesWon, side)}</span>}
      <span className="hall-points" data-side={side}>
        {getSideScore(isInProgress ? state.currentGame : state.gamesWon, side)}
      </span>
    </div>
  );
}

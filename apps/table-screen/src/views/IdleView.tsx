import './poster.css';
import type { ScreenContent, ScreenTable } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useTexts } from '../texts/TextsProvider';
import { getFittedStyle } from './fitText';
import { FullScreenButton } from './FullScreenButton';
import { QrCard } from './QrCard';

const FITTING_LABEL_LENGTH = 8;

type IdleViewProps = Pick<ScreenContent, 'clubName' | 'topPlayers'> & { table: ScreenTable; label: string };

export function IdleView({ clubName, topPlayers, table, label }: IdleViewProps): ReactNode {
  const texts = useTexts();
  return (
    <main className="poster">
      <div className="poster-text">
        <header>
          <p className="overline club-name">{clubName}</p>
          <h1>
            <span style={getFittedStyle(label, FITTING_LABEL_LENGTH)}>{label}</span>
          </h1>
          <p className="poster-highlight">{texts.scanToStart}</p>
        </header>
        {topPlayers.length === 0 ? (
          <p className="poster-hint">
            <img src={`${import.meta.env.BASE_URL}table.svg`} alt="" />
            {texts.scanHint}
          </p>
        ) : (
          <section>
            <h2 className="overline">{texts.topThree}</h2>
            <ol className="poster-rows">
              {topPlayers.map(({ displayName, rating }, index) => (
                <li key={index}>
                  <span className="rank">{index + 1}</span>
                  <span className="row-name">{displayName}</span>
                  <span>{rating}</span>
                </li>
              ))}
            </ol>
          </section>
        )}
      </div>
      <QrCard table={table} />
      <FullScreenButton />
    </main>
  );
}

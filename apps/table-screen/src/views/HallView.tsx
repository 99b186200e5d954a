import './HallView.css';
import type { ScreenContent } from '@table-tennis/contract';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTexts } from '../texts/TextsProvider';
import { FullScreenButton } from './FullScreenButton';
import { HallCard } from './HallCard';
import { computeHallLayout, type Size } from './hallLayout';
import { findShownMatch, getWinningSide, useRuntime } from './runtimeHooks';

export function HallView({ content: { clubName, boards } }: { content: ScreenContent }): ReactNode {
  const texts = useTexts();
  const views = useStore(useRuntime().matchStore.views);
  const cards = boards.map((board) => ({ ...board, view: findShownMatch(views, board.matchId) }));
  const freeCount = cards.filter(({ view }) => view === undefined || getWinningSide(view) !== null).length;

  return (
    <main className="hall">
      <header>
        <h1>{clubName}</h1>
        {cards.length > 0 && <p>{texts.freeTables(freeCount, cards.length)}</p>}
        <FullScreenButton />
      </header>
      {cards.length === 0 ? (
        <p className="hall-empty">{texts.noTables}</p>
      ) : (
        <HallGrid tableCount={cards.length}>
          {cards.map(({ tableId, label, view }) => (
            <HallCard key={tableId} label={label} view={view} />
          ))}
        </HallGrid>
      )}
    </main>
  );
}

function HallGrid({ tableCount, children }: PropsWithChildren<{ tableCount: number }>): ReactNode {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const observeArea = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setArea({ width: element.clientWidth, height: element.clientHeight }));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  const { columnCount, fontSizePx } = computeHallLayout(tableCount, area);
  const style = { fontSize: fontSizePx, gridTemplateColumns: `repeat(${columnCount}, minmax(0, 1fr))` };
  return (
    <div ref={observeArea} className="hall-grid" style={style}>
      {children}
    </div>
  );
}

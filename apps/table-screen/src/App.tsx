import type { Language, ScreenContent } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScreenRuntime } from './runtime/screenRuntime';
import type { ScreenSession } from './runtime/screenSession';
import { TextsProvider } from './texts/TextsProvider';
import { ConnectionBanner } from './views/ConnectionBanner';
import { HallView } from './views/HallView';
import { IdleView } from './views/IdleView';
import { LiveView } from './views/LiveView';
import { PairingView } from './views/PairingView';
import { ResultView } from './views/ResultView';
import { getWinningSide, RuntimeContext, useIsConnected, useMatchView } from './views/runtimeHooks';
import { UnsavedScoreNotice } from './views/UnsavedScoreNotice';

export function App({ session, browserLanguage }: { session: ScreenSession; browserLanguage: Language }): ReactNode {
  const { runtime, revocation } = useStore(session.state);
  if (runtime === null) {
    return (
      <TextsProvider language={revocation?.language ?? browserLanguage}>
        <PairingView wasUnpaired={revocation !== null} onPair={session.pairScreen} />
      </TextsProvider>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <PairedScreen runtime={runtime} browserLanguage={browserLanguage} />
    </RuntimeContext>
  );
}

function PairedScreen({ runtime, browserLanguage }: { runtime: ScreenRuntime; browserLanguage: Language }): ReactNode {
  const { content, unsavedMatchIds } = useStore(runtime.contentState);
  const [unsavedMatchId] = unsavedMatchIds;
  const isConnected = useIsConnected();
  return (
    <TextsProvider language={content?.language ?? browserLanguage}>
      {(!isConnected || content === null) && <ConnectionBanner />}
      {content !== null && <Boards content={content} />}
      {isConnected && unsavedMatchId !== undefined && (
        <UnsavedScoreNotice key={unsavedMatchId} matchId={unsavedMatchId} />
      )}
    </TextsProvider>
  );
}

function Boards({ content }: { content: ScreenContent }): ReactNode {
  const { clubName, ownTable, topPlayers } = content;
  const [board] = content.boards;
  const view = useMatchView(board?.matchId ?? null);
  if (ownTable === null || board === undefined) return <HallView content={content} />;

  const tableProps = { table: ownTable, label: board.label };
  if (view === undefined) return <IdleView {...tableProps} clubName={clubName} topPlayers={topPlayers} />;
  const winningSide = getWinningSide(view);
  if (winningSide === null) return <LiveView {...tableProps} view={view} />;
  return <ResultView {...tableProps} clubName={clubName} view={view} winningSide={winningSide} />;
}

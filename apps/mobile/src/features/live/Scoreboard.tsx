import type { MatchView } from '@table-tennis/client';
import { getOpposingSide, type Side } from '@table-tennis/scoring';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUserRuntime } from '../../runtime/contexts';
import { ScreenStatusBar, useColors, useWindowClass } from '../../ui';
import { findOwnSide } from '../matches/matchPlayers';
import { HintPill } from './HintPill';
import { IntervalPanel } from './IntervalPanel';
import { LiveHeader } from './LiveHeader';
import { MatchCompletePanel } from './MatchCompletePanel';
import { MatchMenuSheet } from './MatchMenuSheet';
import { MatchStrip } from './MatchStrip';
import { ScoreConflictPanel } from './ScoreConflictPanel';
import { ScoreHalf } from './ScoreHalf';
import { TakeoverButton } from './TakeoverButton';
import { useScoringActions } from './useScoringActions';
import { useTapThroughGuard } from './useTapThroughGuard';

const EDGE_MARGIN = 10;

export function Scoreboard({ view }: { view: MatchView }): ReactNode {
  const { match, state, isScoringDevice } = view;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowClass();
  const { adapters, matchStore, userId } = useUserRuntime();
  const actions = useScoringActions(match.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { startGuard, isGuardActive } = useTapThroughGuard();
  // The control that opened this screen, such as a card on Home, was at the position of a score half.
  useEffect(startGuard, [startGuard]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    matchStore.setCurrentMatch(match.id);
    return adapters.display.enterScoreboardMode();
  }, [isFocused, adapters, matchStore, match.id]);

  function recordPoint(side: Side): void {
    if (!isGuardActive()) actions.recordInput({ type: 'point', side });
  }

  function undoPoint(): void {
    if (!isGuardActive()) actions.recordInput({ type: 'undo' });
  }

  // Sideways, the halves follow the players' ends. Upright, the user's own half stays under their thumb.
  const ownSide = findOwnSide(match, userId) ?? 'A';
  const firstSide = isLandscape ? state.leftSide : getOpposingSide(ownSide);
  const canScore = isScoringDevice && state.winningSide === null;
  const renderHalf = (side: Side): ReactNode => (
    <ScoreHalf
      key={side}
      match={match}
      state={state}
      side={side}
      onPress={canScore ? () => recordPoint(side) : undefined}
    />
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScreenStatusBar />
      <View style={{ paddingLeft: insets.left + EDGE_MARGIN, paddingRight: insets.right + EDGE_MARGIN }}>
        <LiveHeader view={view} onUndo={undoPoint} onOpenMenu={() => setIsMenuOpen(true)}>
          {isLandscape && (
            <MatchStrip view={view} firstSide={firstSide} isInHeader>
              <HintPill view={view} />
            </MatchStrip>
          )}
          {isLandscape && !isScoringDevice && (
            <View onTouchEnd={startGuard}>
              <TakeoverButton matchId={match.id} isCompact />
            </View>
          )}
        </LiveHeader>
      </View>
      <View style={styles.screen}>
        <View
          style={[
            styles.halves,
            isLandscape && styles.landscapeHalves,
            {
              marginLeft: insets.left + EDGE_MARGIN,
              marginRight: insets.right + EDGE_MARGIN,
              marginBottom: Math.max(insets.bottom, EDGE_MARGIN),
            },
          ]}
        >
          {renderHalf(firstSide)}
          {!isLandscape && (
            <MatchStrip view={view} firstSide={ownSide}>
              <HintPill view={view} onUndo={undoPoint} />
            </MatchStrip>
          )}
          {renderHalf(getOpposingSide(firstSide))}
          {!isLandscape && !isScoringDevice && (
            <View onTouchEnd={startGuard}>
              <TakeoverButton matchId={match.id} />
            </View>
          )}
        </View>
        <View onTouchEnd={startGuard} style={styles.overlay}>
          {canScore && state.hint?.type === 'interval' && (
            <IntervalPanel key={state.hint.eventId} view={view} hint={state.hint} actions={actions} />
          )}
          {isScoringDevice && state.winningSide !== null && (
            <MatchCompletePanel view={view} winningSide={state.winningSide} actions={actions} />
          )}
          {view.ownVersionState !== null && <ScoreConflictPanel view={view} ownVersionState={view.ownVersionState} />}
          {isMenuOpen && isScoringDevice && (
            <MatchMenuSheet view={view} actions={actions} onClose={() => setIsMenuOpen(false)} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  halves: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  landscapeHalves: { flexDirection: 'row', gap: 8 },
});

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { getSideScore, type MatchState, type Side } from '@table-tennis/scoring';
import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DisplayText, Row, useColors, useWindowClass } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { getShortPlayerName, getSideName } from '../matches/matchPlayers';
import { ScoreNumeral } from './ScoreNumeral';

type ScoreHalfProps = {
  match: Match;
  state: MatchState;
  side: Side;
  /** Undefined while this phone cannot score. */
  onPress: (() => void) | undefined;
};

export function ScoreHalf({ match, state, side, onPress }: ScoreHalfProps): ReactNode {
  const { t, i18n } = useLingui();
  const colors = useColors();
  const { isNarrow, isShort, isLandscape } = useWindowClass();
  // Two stacked halves on a short phone need the height for their numerals.
  const isCompact = isShort && !isLandscape;
  const name = getSideName(i18n, match, side);
  const pointCount = getSideScore(state.currentGame, side);
  const gameCount = getSideScore(state.gamesWon, side);
  const isServing = state.winningSide === null && state.servingPlayer.side === side;

  function getServeLabel(): string {
    if (state.serveNumber === null) return t({ message: 'Serve', comment: 'Noun: marks the serving side' });
    return state.serveNumber === 1 ? t`1st serve` : t`2nd serve`;
  }

  function getDoublesServeLabel(): string {
    const serverName = getShortPlayerName(i18n, match, state.servingPlayer);
    const receiverName = getShortPlayerName(i18n, match, state.receivingPlayer);
    return t({ message: `${serverName} to ${receiverName}`, comment: 'Who serves to whom' });
  }

  function getPointLabel(): string | null {
    if (state.matchPointSide === side) return t`Match point`;
    return state.gamePointSide === side ? t`Game point` : null;
  }

  const isDoubles = match.type === 'doubles';
  const serveLabel = isDoubles ? getDoublesServeLabel() : getServeLabel();
  const pointLabel = getPointLabel();
  const footerColor = isServing ? 'onAccent' : 'onSide';
  const scoreLabel = t`${name}: ${plural(pointCount, { one: '# point', other: '# points' })}, ${plural(gameCount, { one: '# game', other: '# games' })}`;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([scoreLabel, isServing && serveLabel, pointLabel])}
      accessibilityHint={onPress === undefined ? undefined : t`Adds a point`}
      disabled={onPress === undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.half, { backgroundColor: colors[`side${side}`] }, pressed && styles.pressed]}
    >
      <Row gap={12} style={[styles.header, isCompact && styles.compactHeader]}>
        <DisplayText size={isNarrow ? 24 : 28} color="onSide" numberOfLines={1} style={styles.label}>
          {name}
        </DisplayText>
        <View style={[styles.gameCount, { backgroundColor: colors.sideOverlay }]}>
          <DisplayText size={32} color="onSide" allowFontScaling={false}>
            {gameCount}
          </DisplayText>
        </View>
      </Row>
      <ScoreNumeral value={pointCount} />
      <Row
        gap={8}
        style={[
          styles.footer,
          isCompact && styles.compactFooter,
          pointLabel !== null && { backgroundColor: colors.sideOverlay },
          isServing && { backgroundColor: colors.accent },
        ]}
      >
        {isServing && <View style={[styles.ball, { backgroundColor: colors.onSide }]} />}
        <DisplayText size={22} color={footerColor} numberOfLines={1} style={styles.label}>
          {isServing ? serveLabel : ''}
        </DisplayText>
        <DisplayText size={22} color={footerColor} style={pointLabel !== null && styles.pointLabel}>
          {pointLabel ?? (isServing && isDoubles && !isNarrow ? getServeLabel() : '')}
        </DisplayText>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, borderRadius: radii.scoreHalf, overflow: 'hidden' },
  pressed: { opacity: 0.88 },
  header: { paddingTop: 14, paddingLeft: 22, paddingRight: 14 },
  compactHeader: { paddingTop: 8, paddingRight: 10, marginBottom: -16 },
  label: { flex: 1 },
  gameCount: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  footer: { height: 46, paddingHorizontal: 20 },
  compactFooter: { height: 38 },
  ball: { width: 16, height: 16, borderRadius: radii.pill },
  pointLabel: { textTransform: 'uppercase' },
});

import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import {
  countGamesWon,
  formatScore,
  getGameWinner,
  getOpposingSide,
  getSideScore,
  type Side,
} from '@table-tennis/scoring';
import { lightColors, radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorSchemeScope, Column, DisplayText, Row, TableIllustration, Text, useColors } from '../../ui';
import { useFormat } from '../common/useFormat';
import { getShortSideName, getSideName } from '../matches/matchPlayers';
import { useMatchSummary } from '../matches/useMatchTexts';

const LAYOUT_SIZE = 360;

/** The square picture of a result. It is laid out at one size and scaled, so that it is the same from every phone. */
export function ResultImage({ match, size }: { match: Match; size: number }): ReactNode {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormat();
  const summary = useMatchSummary(match);
  const winningSide = match.winningSide ?? 'A';
  const winnerName = getShortSideName(i18n, match, winningSide);
  const title = t`Win for ${winnerName}`;
  const score = formatScore(countGamesWon(match.games), winningSide, i18n.locale);

  return (
    <View accessible role="img" aria-label={`${title}, ${score}`} style={[styles.frame, { width: size, height: size }]}>
      <ColorSchemeScope scheme="dark">
        <View aria-hidden style={[styles.canvas, { transform: [{ scale: size / LAYOUT_SIZE }] }]}>
          <Column gap={2}>
            <Text variant="label" color="accent" allowFontScaling={false}>
              {formatDate(match.startedAt ?? match.createdAt, { day: 'numeric', month: 'long', year: 'numeric' })}
            </Text>
            <DisplayText size={32} color="onHero" numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
              {title}
            </DisplayText>
          </Column>
          <Row justify="space-between">
            <DisplayText size={96} color="onHero" allowFontScaling={false}>
              {score}
            </DisplayText>
            <TableIllustration width={156} />
          </Row>
          <View style={styles.scoreTable}>
            <SideScores match={match} side={winningSide} />
            <SideScores match={match} side={getOpposingSide(winningSide)} />
          </View>
          <Row gap={12}>
            <Text
              variant="caption"
              color="onHeroMuted"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.flexibleText}
            >
              {summary}
            </Text>
            <DisplayText size={16} color="onHero" allowFontScaling={false}>
              Table Tennis
            </DisplayText>
          </Row>
        </View>
      </ColorSchemeScope>
    </View>
  );
}

function SideScores({ match, side }: { match: Match; side: Side }): ReactNode {
  const { i18n } = useLingui();
  const colors = useColors();
  const playedGames = match.games.filter((game) => game.a + game.b > 0);
  return (
    <Row style={styles.side}>
      <View style={[styles.winnerMark, side === match.winningSide && { backgroundColor: colors.accent }]} />
      <Text
        variant={playedGames.length > 3 ? 'captionStrong' : 'bodyStrong'}
        color="onHero"
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.flexibleText}
      >
        {getSideName(i18n, match, side)}
      </Text>
      {playedGames.map((game, gameIndex) => (
        <DisplayText
          key={gameIndex}
          size={20}
          isLight={getGameWinner(game) !== side}
          color={getGameWinner(game) === side ? 'onHero' : 'onHeroMuted'}
          align="center"
          allowFontScaling={false}
          style={styles.points}
        >
          {getSideScore(game, side)}
        </DisplayText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: lightColors.hero },
  canvas: { width: LAYOUT_SIZE, height: LAYOUT_SIZE, justifyContent: 'space-between', padding: 22 },
  scoreTable: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: lightColors.heroOverlay,
  },
  side: { height: 40 },
  winnerMark: { width: 8, height: 8, marginRight: 8, borderRadius: radii.pill },
  flexibleText: { flex: 1 },
  points: { width: 25 },
});

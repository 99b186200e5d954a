import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { countGamesWon, getGameWinner, getSideScore, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, DisplayText, Row, Text, useColors, useWindowClass } from '../../ui';
import { getSideName } from './matchPlayers';

type ScoreTableProps = { match: Pick<Match, 'sideA' | 'sideB' | 'games' | 'winningSide'> };

export function ScoreTable({ match }: ScoreTableProps): ReactNode {
  return (
    <CardList>
      <SideRow match={match} side="A" />
      <SideRow match={match} side="B" />
    </CardList>
  );
}

function SideRow({ match, side }: ScoreTableProps & { side: Side }): ReactNode {
  const { t, i18n } = useLingui();
  const colors = useColors();
  const name = getSideName(i18n, match, side);
  const playedGames = match.games.filter((game) => game.a + game.b > 0);
  const gameCount = getSideScore(countGamesWon(match.games), side);
  const pointList = playedGames.map((game) => getSideScore(game, side)).join(', ');
  const isWinner = match.winningSide === side;
  // The name goes above the games when the two do not fit side by side.
  const maxInlineGameCount = useWindowClass().isNarrow ? 3 : 5;
  const isStacked = playedGames.length > maxInlineGameCount;
  const columnWidth = playedGames.length < maxInlineGameCount ? 33 : 29;

  return (
    <Row
      accessible
      role="group"
      aria-label={t`${name}. Games won: ${gameCount}. Points: ${pointList}`}
      gap={8}
      style={styles.row}
    >
      <View style={[styles.sideMark, { backgroundColor: colors[`side${side}`] }]} />
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3} style={!isStacked && styles.name}>
          {name}
        </Text>
        <Row style={isStacked && styles.stackedGames}>
          {playedGames.map((game, gameIndex) => {
            const hasWonGame = getGameWinner(game) === side;
            return (
              <DisplayText
                key={gameIndex}
                size={22}
                isLight={!hasWonGame}
                color={hasWonGame ? 'text' : 'textMuted'}
                align="center"
                allowFontScaling={false}
                style={isStacked ? styles.stackedPoints : { width: columnWidth }}
              >
                {getSideScore(game, side)}
              </DisplayText>
            );
          })}
        </Row>
      </View>
      <View style={[styles.gameCount, { backgroundColor: isWinner ? colors.text : colors.surfaceMuted }]}>
        <DisplayText size={22} color={isWinner ? 'surface' : 'text'} allowFontScaling={false}>
          {gameCount}
        </DisplayText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 8 },
  sideMark: { width: 5, height: 28, borderRadius: 3 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedContent: { flex: 1 },
  name: { flex: 1 },
  stackedGames: { marginLeft: -6 },
  stackedPoints: { flex: 1, maxWidth: 36 },
  gameCount: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});

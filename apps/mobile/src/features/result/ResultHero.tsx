import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { countGamesWon, formatScore } from '@table-tennis/scoring';
import { radii, sizes, type ColorName } from '@table-tennis/theme';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { ColorSchemeScope, DisplayText, Icon, ScreenStatusBar, Text, useColors, useWindowClass } from '../../ui';
import { findOwnSide, getShortSideName } from '../matches/matchPlayers';
import { useMatchSummary } from '../matches/useMatchTexts';

const CONFETTI: { left: `${number}%`; top: `${number}%`; size: number; color: ColorName }[] = [
  { left: '9%', top: '14%', size: 14, color: 'accent' },
  { left: '21%', top: '4%', size: 6, color: 'onHero' },
  { left: '76%', top: '5%', size: 6, color: 'primary' },
  { left: '86%', top: '17%', size: 10, color: 'onHero' },
  { left: '18%', top: '49%', size: 8, color: 'primary' },
  { left: '89%', top: '50%', size: 16, color: 'accent' },
  { left: '6%', top: '64%', size: 10, color: 'onHero' },
  { left: '80%', top: '68%', size: 8, color: 'primary' },
];

export function ResultHero({ match }: { match: Match }): ReactNode {
  const { t, i18n } = useLingui();
  const colors = useColors();
  const { isShort: isShortWindow } = useWindowClass();
  const summary = useMatchSummary(match);
  const ownSide = findOwnSide(match, useUserRuntime().userId);
  const { winningSide } = match;
  const isCelebrating = winningSide !== null && (ownSide ?? winningSide) === winningSide;
  const otherIcon = winningSide === null ? Flag : Handshake;

  function getTitle(): string {
    if (winningSide === null) return t`Match abandoned`;
    if (ownSide !== null) return ownSide === winningSide ? t`You won!` : t`You lost this one`;
    const winnerName = getShortSideName(i18n, match, winningSide);
    return t`Win for ${winnerName}`;
  }

  return (
    <View style={[styles.hero, isShortWindow && styles.compactHero, { backgroundColor: colors.hero }]}>
      <ColorSchemeScope scheme="dark">
        <ScreenStatusBar />
        {isCelebrating && <Confetti />}
        {!isShortWindow && (
          <View style={[styles.emblem, { backgroundColor: isCelebrating ? colors.accent : colors.heroOverlay }]}>
            <Icon source={isCelebrating ? Trophy : otherIcon} color={isCelebrating ? 'onAccent' : 'onHero'} size={28} />
          </View>
        )}
        <DisplayText role="heading" size={34} color="onHero" align="center">
          {getTitle()}
        </DisplayText>
        <DisplayText size={isShortWindow ? 60 : 92} color="onHero" style={styles.score}>
          {formatScore(countGamesWon(match.games), ownSide ?? winningSide ?? 'A', i18n.locale)}
        </DisplayText>
        {summary !== '' && (
          <Text color="onHeroMuted" align="center">
            {summary}
          </Text>
        )}
      </ColorSchemeScope>
    </View>
  );
}

function Confetti(): ReactNode {
  const colors = useColors();
  return CONFETTI.map(({ left, top, size, color }) => (
    <View
      key={left}
      style={{
        position: 'absolute',
        left,
        top,
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: colors[color],
      }}
    />
  ));
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    marginBottom: sizes.screenMargin,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: sizes.cardGap,
    paddingBottom: 20,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  compactHero: { marginBottom: sizes.cardGap, paddingTop: 4, paddingBottom: sizes.cardGap },
  emblem: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: radii.pill,
  },
  score: { marginTop: -6 },
});

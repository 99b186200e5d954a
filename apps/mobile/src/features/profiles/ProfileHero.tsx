import { useLingui } from '@lingui/react/macro';
import { RATED_MATCHES_TO_RANK, type PlayerProfile } from '@table-tennis/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/contexts';
import { Avatar, Badge, Column, DisplayText, HeroCard, Row, Text, useColors, useWindowClass } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { getRegionName } from '../geography/regions';
import { LEVEL_NAMES } from '../players/levels';

export function ProfileHero({ player }: { player: PlayerProfile }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { isNarrow } = useWindowClass();
  const { language } = useStore(useAppRuntime().locale);
  const isProvisional = player.ratedMatchCount < RATED_MATCHES_TO_RANK;

  return (
    <HeroCard style={styles.card}>
      <Column align="center" gap={4}>
        <Avatar userId={player.userId} name={player.displayName} size={68} ringColor={colors.heroOverlay} />
        <DisplayText role="heading" size={isNarrow ? 26 : 32} color="onHero" align="center" style={styles.fullWidth}>
          {player.displayName}
        </DisplayText>
        <Text color="onHeroMuted" align="center">
          {joinDetails([t(LEVEL_NAMES[player.level]), getRegionName(player.regionCode, language)])}
        </Text>
        {player.coachProfile !== null && (
          <Badge tone="positive" icon={GraduationCap} label={t`Coach`} style={styles.badge} />
        )}
      </Column>
      <View style={[styles.divider, { backgroundColor: colors.heroOverlay }]} />
      <Row align="flex-start" gap={12}>
        <ProfileStatistic value={player.rating} label={isProvisional ? t`Provisional rating` : t`Rating`} />
        <ProfileStatistic value={player.ratedMatchCount} label={t`Rated matches`} />
      </Row>
    </HeroCard>
  );
}

function ProfileStatistic({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <Column accessible flex={1}>
      <DisplayText size={40} color="onHero" align="center">
        {value}
      </DisplayText>
      <Text variant="caption" color="onHeroMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  fullWidth: { alignSelf: 'stretch' },
  badge: { marginTop: 6 },
  divider: { height: 1 },
});

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FREE_MATCHES_PER_MONTH, RATED_MATCHES_TO_RANK, type CurrentUser } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Column, DisplayText, HeroCard, Row, Text, TextButton, useColors, useWindowClass } from '../../ui';
import { formatSignedNumber } from '../common/useFormat';
import { useAllowance } from '../me/useAllowance';
import { getRatingChangeTone } from '../players/RatingChangeBadge';
import { Sparkline } from './Sparkline';

export function RatingCard({ user }: { user: CurrentUser }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { isNarrow } = useWindowClass();
  const previousRating = user.recentRatings.at(-2);
  const matchCountToRank = RATED_MATCHES_TO_RANK - user.ratedMatchCount;

  return (
    <HeroCard>
      <Row gap={8}>
        <Column accessible>
          <Text variant="label" color="onHeroMuted">{t`Your rating`}</Text>
          <Row gap={8}>
            <DisplayText size={isNarrow ? 52 : 64} color="onHero">
              {user.rating}
            </DisplayText>
            {previousRating !== undefined && <LastChangeBadge change={user.rating - previousRating} />}
          </Row>
        </Column>
        <Sparkline values={user.recentRatings} />
      </Row>
      {matchCountToRank > 0 && (
        <Text variant="caption" color="onHeroMuted">
          {t`Provisional · ${plural(matchCountToRank, { one: '# more rated match', other: '# more rated matches' })} until you are ranked`}
        </Text>
      )}
      <View style={[styles.divider, { backgroundColor: colors.heroOverlay }]} />
      <QuotaMeter />
    </HeroCard>
  );
}

function LastChangeBadge({ change }: { change: number }): ReactNode {
  const colors = useColors();
  const backgroundColor = change < 0 ? colors.negativeHeroOverlay : colors.positiveHeroOverlay;
  return (
    <Badge
      label={formatSignedNumber(change)}
      tone={getRatingChangeTone(change)}
      style={change !== 0 && { backgroundColor }}
    />
  );
}

function QuotaMeter(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const remainingMatchCount = useAllowance()?.remainingMatchCount ?? null;
  const freeMatchCount = FREE_MATCHES_PER_MONTH;

  if (remainingMatchCount === null) {
    return (
      <Row gap={12} style={styles.unlimited}>
        <Text color="onHeroMuted" style={styles.quotaText}>{t`Matches this month`}</Text>
        <Text variant="bodyStrong" color="onHero">{t`Unlimited`}</Text>
      </Row>
    );
  }
  return (
    <>
      <Row gap={12}>
        <Text
          color="onHero"
          style={styles.quotaText}
        >{t`${remainingMatchCount} of ${freeMatchCount} matches left`}</Text>
        <TextButton label={t`Go unlimited`} color="accent" onPress={() => router.push('/subscription')} />
      </Row>
      <Row aria-hidden gap={4}>
        {Array.from({ length: freeMatchCount }, (_value, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < remainingMatchCount ? colors.onHero : colors.heroOverlay },
            ]}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginTop: 10, marginBottom: 2 },
  unlimited: { marginTop: 6, marginBottom: -6 },
  quotaText: { flex: 1, fontSize: 14, paddingVertical: 8 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});

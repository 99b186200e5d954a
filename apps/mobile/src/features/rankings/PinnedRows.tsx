import { plural, selectOrdinal } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { RATED_MATCHES_TO_RANK, type CurrentUserRankingEntry } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, DisplayText, HeroCard, Row, Text, useColors } from '../../ui';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { RankingRowContent } from './RankingRow';
import { useEntryLabel } from './useEntryLabel';

/** Stays below the list while the user's own row is off screen. */
export function PinnedRankingRow({ entry }: { entry: CurrentUserRankingEntry }): ReactNode {
  const { t } = useLingui();
  const label = useEntryLabel(entry);
  const { ratingGap } = entry;
  const higherRank = entry.rank - 1;

  function describeGap(): string {
    if (ratingGap === null) return t`You lead this ranking`;
    const rank = t`${selectOrdinal(higherRank, { one: '#st', two: '#nd', few: '#rd', other: '#th' })}`;
    if (ratingGap === 0) return t`Level with ${rank}`;
    return t`${plural(ratingGap, { one: '# point', other: '# points' })} behind ${rank}`;
  }

  return (
    <HeroCard accessible role="group" aria-label={`${label}. ${describeGap()}`} style={styles.card}>
      <RankingRowContent entry={entry} subtitle={describeGap()} />
    </HeroCard>
  );
}

/** Stays below the list until the user has enough rated matches for a rank. */
export function ProvisionalRow(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { data: user } = useCurrentUserQuery();
  if (user === undefined || user.ratedMatchCount >= RATED_MATCHES_TO_RANK) return null;
  const matchCount = RATED_MATCHES_TO_RANK - user.ratedMatchCount;

  return (
    <HeroCard accessible style={styles.card}>
      <Row gap={16} style={styles.provisionalRow}>
        <Column flex={1} gap={8}>
          <Text variant="captionStrong" color="onHero">
            {t`${plural(matchCount, { one: '# more rated match', other: '# more rated matches' })} until you are ranked`}
          </Text>
          <Row gap={4}>
            {Array.from({ length: RATED_MATCHES_TO_RANK }, (_value, index) => (
              <View
                key={index}
                style={[
                  styles.step,
                  { backgroundColor: index < user.ratedMatchCount ? colors.onHero : colors.heroOverlay },
                ]}
              />
            ))}
          </Row>
        </Column>
        <Column align="flex-end">
          <DisplayText size={24} color="onHero">
            {user.rating}
          </DisplayText>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>{t`Provisional`}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 10, marginBottom: 8, paddingHorizontal: 23, paddingVertical: 2, borderRadius: radii.card },
  provisionalRow: { paddingVertical: 10 },
  step: { flex: 1, height: 6, borderRadius: radii.pill },
});

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { RANKING_SCOPES, type RankingScope } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, MessageCard, Screen, SegmentedControl, TabHeader, Text, TextButton } from '../../ui';
import { getRegionName } from '../geography/regions';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { RankingList } from './RankingList';
import { useRankingQuery } from './useRankingQuery';

export function RankingsScreen(): ReactNode {
  const { t } = useLingui();
  const { data: user } = useCurrentUserQuery();
  const [selectedScope, setSelectedScope] = useState<RankingScope | null>(null);
  const hasNoClub = user?.club === null;
  const scope = selectedScope ?? (hasNoClub ? 'region' : 'club');
  const needsClub = scope === 'club' && hasNoClub;
  const scopeLabels = { club: t({ message: 'Club', context: 'ranking' }), region: t`Region`, world: t`World` };

  return (
    <Screen header={<TabHeader title={t`Rankings`} trailing={!needsClub && <RankingSummary scope={scope} />} />}>
      <View style={styles.content}>
        <SegmentedControl
          label={t`Rankings`}
          options={RANKING_SCOPES.map((value) => ({ value, label: scopeLabels[value] }))}
          value={scope}
          onChange={setSelectedScope}
        />
      </View>
      {needsClub ? <NoClubMessage /> : <RankingList key={scope} scope={scope} />}
    </Screen>
  );
}

function RankingSummary({ scope }: { scope: RankingScope }): ReactNode {
  const { t } = useLingui();
  const { language } = useStore(useUserRuntime().locale);
  const { data: user } = useCurrentUserQuery();
  const playerCount = useRankingQuery(scope).data?.pages[0]?.rankedPlayerCount;
  if (user === undefined || playerCount === undefined) return null;

  const rankingNames = {
    club: user.club?.name,
    region: getRegionName(user.regionCode ?? '', language),
    world: t`Worldwide`,
  };
  return (
    <View accessible style={styles.summary}>
      <Text variant="captionStrong" align="right" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {rankingNames[scope]}
      </Text>
      <Text variant="caption" color="textMuted" align="right" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t`${plural(playerCount, { one: '# ranked', other: '# ranked' })}`}
      </Text>
    </View>
  );
}

function NoClubMessage(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessageCard title={t`No club yet`} message={t`Join a club to see where you stand among its members.`}>
        <Button isCompact label={t`Find a club`} onPress={() => router.push('/clubs')} />
        <TextButton label={t`Create a club`} onPress={() => router.push('/clubs/new')} />
      </MessageCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingTop: 4, paddingBottom: 8 },
  summary: { maxWidth: '44%' },
});

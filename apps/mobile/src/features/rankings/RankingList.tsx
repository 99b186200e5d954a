import { useLingui } from '@lingui/react/macro';
import { RATED_MATCHES_TO_RANK, type RankingScope } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { Button, Column, MessageCard, PagedList, SkeletonBlock, SkeletonList } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { PinnedRankingRow, ProvisionalRow } from './PinnedRows';
import { Podium, PODIUM_RANK_COUNT } from './Podium';
import { RankingRow } from './RankingRow';
import { useRankingQuery } from './useRankingQuery';

const PODIUM_SKELETON_HEIGHT = 200;

export function RankingList({ scope }: { scope: RankingScope }): ReactNode {
  const { t } = useLingui();
  const query = useRankingQuery(scope);
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);

  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  // A player whose rating drops between two requests is on both pages.
  const uniqueEntries = [...new Map(entries.map((entry) => [entry.userId, entry])).values()];
  const rowEntries = uniqueEntries
    .filter(({ rank }) => rank > PODIUM_RANK_COUNT)
    .sort((first, second) => first.rank - second.rank);
  const ownEntry = query.data?.pages[0]?.currentUserEntry;

  function isOwnEntryOnScreen(): boolean {
    const firstVisibleIndex = visibleIndexes.at(0) ?? 0;
    if (ownEntry && ownEntry.rank <= PODIUM_RANK_COUNT) return firstVisibleIndex === 0;
    return visibleIndexes.some((index) => rowEntries[index]?.userId === ownEntry?.userId);
  }

  function renderEmptyState(): ReactNode {
    if (query.data !== undefined) return entries.length === 0 && <EmptyRankingMessage />;
    const skeleton = (
      <Column gap={sizes.cardGap}>
        <SkeletonBlock height={PODIUM_SKELETON_HEIGHT} radius={radii.hero} />
        <SkeletonList rowCount={6} />
      </Column>
    );
    return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the rankings`} skeleton={skeleton} />;
  }

  return (
    <Column flex={1}>
      <PagedList
        items={rowEntries}
        getKey={(entry) => entry.userId}
        renderRow={(entry) => <RankingRow entry={entry} />}
        header={entries.length > 0 && <Podium entries={uniqueEntries} />}
        emptyState={renderEmptyState()}
        paging={query}
        onRefresh={query.refetch}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []))
        }
      />
      {ownEntry === null && <ProvisionalRow />}
      {ownEntry && !isOwnEntryOnScreen() && <PinnedRankingRow entry={ownEntry} />}
    </Column>
  );
}

function EmptyRankingMessage(): ReactNode {
  const { t } = useLingui();
  const matchCount = RATED_MATCHES_TO_RANK;
  return (
    <MessageCard
      icon={Trophy}
      title={t`Nobody is ranked here yet`}
      message={t`Be the first to play ${matchCount} rated matches and take the top spot.`}
    >
      <Button isCompact label={t`Play a match`} onPress={() => router.push('/new-match')} />
    </MessageCard>
  );
}

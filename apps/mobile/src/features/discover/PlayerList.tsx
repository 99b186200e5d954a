import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { LEVELS, MAX_SEARCH_ORIGINS_PER_DAY, type NearbyPlayer } from '@table-tennis/contract';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, Chip, MessageCard, PagedList } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { joinDetails } from '../common/useFormat';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { SHORT_LEVEL_NAMES } from '../players/levels';
import { PlayerRow } from '../players/PlayerRow';
import { useShareProfileLink } from '../profiles/useShareProfileLink';
import { ChipRow } from './ChipRow';
import type { FilterProps, NearbyResults } from './useNearbyResults';

type PlayerListProps = FilterProps & { query: NearbyResults['playersQuery'] };

export function PlayerList({ query, filters, onFiltersChange }: PlayerListProps): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const { data: user } = useCurrentUserQuery();
  const shareProfileLink = useShareProfileLink();
  const isRatingFiltered = filters.ratingRange === 'similar';

  function renderPlayer(player: NearbyPlayer): ReactNode {
    const { distanceBandKm } = player;
    return (
      <PlayerRow
        player={player}
        subtitle={joinDetails([t`Within ${distanceBandKm} km`, t(SHORT_LEVEL_NAMES[player.level])])}
        onPress={() => router.push(`/players/${player.userId}`)}
      />
    );
  }

  function renderEmptyState(): ReactNode {
    if (getErrorCode(query.error) === 'TOO_MANY_REQUESTS') {
      const areaCount = MAX_SEARCH_ORIGINS_PER_DAY;
      return (
        <MessageCard
          icon={ShieldCheck}
          title={t`Try this area tomorrow`}
          message={t`To protect players’ privacy, you can search ${areaCount} different areas a day.`}
        />
      );
    }
    if (query.data === undefined) return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the players`} />;
    if (isRatingFiltered || filters.level !== undefined) {
      return (
        <MessageCard icon={Users} title={t`No matching player`} message={t`Nobody nearby fits these filters.`}>
          <Button
            variant="outline"
            isCompact
            label={t`Show all`}
            onPress={() => onFiltersChange({ level: undefined, ratingRange: 'any' })}
          />
        </MessageCard>
      );
    }
    return (
      <MessageCard icon={Users} title={t`No players here yet`} message={t`Players appear once they share their area.`}>
        <Button variant="tonal" isCompact icon={Share} label={t`Invite a friend`} onPress={shareProfileLink} />
      </MessageCard>
    );
  }

  const header = (
    <>
      <ChipRow>
        <Chip
          label={t`Similar rating`}
          isSelected={isRatingFiltered}
          onPress={() => onFiltersChange({ ratingRange: isRatingFiltered ? 'any' : 'similar' })}
        />
        {LEVELS.map((level) => (
          <Chip
            key={level}
            label={t(SHORT_LEVEL_NAMES[level])}
            isSelected={filters.level === level}
            onPress={() => onFiltersChange({ level: filters.level === level ? undefined : level })}
          />
        ))}
      </ChipRow>
      {user?.shareLocation === false && (
        <Banner
          tone="primary"
          icon={EyeOff}
          message={t`Others can’t see you.`}
          action={{ label: t`Change`, onPress: () => router.push('/settings/location') }}
        />
      )}
    </>
  );
  return (
    <PagedList
      items={query.data ?? []}
      getKey={(player) => player.userId}
      renderRow={renderPlayer}
      header={header}
      emptyState={renderEmptyState()}
      paging={query}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queries.discover.key() })}
    />
  );
}

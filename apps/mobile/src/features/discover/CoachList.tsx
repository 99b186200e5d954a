import { useLingui } from '@lingui/react/macro';
import { SPECIALISATIONS, type NearbyCoach } from '@table-tennis/contract';
import { router } from 'expo-router';
import { getDistance } from 'geolib';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Fragment, type ReactNode } from 'react';
import type { Position } from '../../adapters/location';
import { Avatar, Button, CardList, Chip, ListRow, MessageCard, PagedList, useWindowClass } from '../../ui';
import { SPECIALISATION_NAMES } from '../coaches/specialisations';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { joinDetails } from '../common/useFormat';
import { useFormatDistance } from '../map/useFormatDistance';
import { ChipRow } from './ChipRow';
import { SelectedRows } from './SelectedRows';
import type { PinSelection } from './useNearbyPoints';
import type { FilterProps, NearbyResults } from './useNearbyResults';

type CoachListProps = FilterProps & { query: NearbyResults['coachesQuery']; origin: Position; selection: PinSelection };

export function CoachList({ query, origin, selection, filters, onFiltersChange }: CoachListProps): ReactNode {
  const { t } = useLingui();
  const formatDistance = useFormatDistance();
  const { isNarrow } = useWindowClass();

  function renderCoach({ userId, displayName, specialisations, rateNote, location }: NearbyCoach): ReactNode {
    const topics = joinDetails(specialisations.map((specialisation) => t(SPECIALISATION_NAMES[specialisation])));
    // The distance to a city's centre says little about a coach who works anywhere in it.
    const cityName = location.venueId === null ? location.name : null;
    const details = joinDetails([cityName ?? formatDistance(getDistance(origin, location)), rateNote]);
    return (
      <ListRow
        leading={<Avatar userId={userId} name={displayName} />}
        title={displayName}
        subtitle={`${topics}\n${details}`}
        hasChevron={!isNarrow}
        onPress={() => router.push(`/players/${userId}`)}
      />
    );
  }

  function renderEmptyState(): ReactNode {
    if (query.data === undefined) return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the coaches`} />;
    if (filters.specialisation === undefined)
      return (
        <MessageCard icon={GraduationCap} title={t`No coaches here yet`} message={t`Try the nearest larger city.`} />
      );
    return (
      <MessageCard
        icon={GraduationCap}
        title={t`No matching coach`}
        message={t`No coach nearby has this specialisation.`}
      >
        <Button
          variant="outline"
          isCompact
          label={t`Show all`}
          onPress={() => onFiltersChange({ specialisation: undefined })}
        />
      </MessageCard>
    );
  }

  if (selection.ids.length > 0) {
    return (
      <SelectedRows selection={selection}>
        {query.data
          ?.filter(({ userId }) => selection.ids.includes(userId))
          .map((coach) => (
            <Fragment key={coach.userId}>{renderCoach(coach)}</Fragment>
          ))}
      </SelectedRows>
    );
  }

  const header = (
    <ChipRow>
      {SPECIALISATIONS.map((option) => (
        <Chip
          key={option}
          label={t(SPECIALISATION_NAMES[option])}
          isSelected={filters.specialisation === option}
          onPress={() => onFiltersChange({ specialisation: filters.specialisation === option ? undefined : option })}
        />
      ))}
    </ChipRow>
  );
  const footer = query.data !== undefined && (
    <CardList>
      <ListRow
        icon={GraduationCap}
        title={t`Are you a coach?`}
        subtitle={t`Get listed here with your coach profile.`}
        onPress={() => router.push('/settings/coach')}
      />
    </CardList>
  );
  return (
    <PagedList
      items={query.data ?? []}
      getKey={(coach) => coach.userId}
      renderRow={renderCoach}
      header={header}
      footer={footer}
      emptyState={renderEmptyState()}
      paging={query}
      onRefresh={query.refetch}
    />
  );
}

import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import { Fragment, type ReactNode } from 'react';
import { Banner, Button, CardList, Column, IconButton, ListRow, MessageCard, PagedList, Row } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useIsOffline } from '../common/useIsOffline';
import { OpenStreetMapCredit } from '../venues/OpenStreetMapCredit';
import type { VenueResults } from '../venues/venueQueries';
import { VenueRow } from '../venues/VenueRow';
import type { NearbyVenue } from '../venues/venueSearch';
import { VenueSearchField } from '../venues/VenueSearchField';
import { SelectedRows } from './SelectedRows';
import type { PinSelection } from './useNearbyPoints';
import type { FilterProps } from './useNearbyResults';

type VenueListProps = VenueResults & FilterProps & { selection: PinSelection; onSearchFocus: () => void };

function renderVenue(venue: NearbyVenue): ReactNode {
  const href = venue.clubId === null ? `/venues/${venue.id}` : `/clubs/${venue.clubId}`;
  return <VenueRow venue={venue} onPress={() => router.push(href)} />;
}

function openNewVenue(): void {
  router.push('/venues/new');
}

export function VenueList({
  venues,
  query,
  filters,
  onFiltersChange,
  selection,
  onSearchFocus,
}: VenueListProps): ReactNode {
  const { t } = useLingui();
  const isOffline = useIsOffline();

  if (selection.ids.length > 0) {
    return (
      <SelectedRows selection={selection}>
        {venues
          ?.filter(({ id }) => selection.ids.includes(id))
          .map((venue) => (
            <Fragment key={venue.id}>{renderVenue(venue)}</Fragment>
          ))}
      </SelectedRows>
    );
  }

  const header = (
    <>
      <Row gap={8}>
        <Column flex={1}>
          <VenueSearchField
            value={filters.venueText}
            onChangeText={(venueText) => onFiltersChange({ venueText })}
            onFocus={onSearchFocus}
          />
        </Column>
        <IconButton variant="tonal" icon={Plus} label={t`Add a missing venue`} onPress={openNewVenue} />
      </Row>
      {venues !== undefined && query.isError && !isOffline && (
        <Banner
          tone="warning"
          message={t`Showing only venues saved on this phone.`}
          action={{ label: t`Try again`, onPress: () => void query.refetch() }}
        />
      )}
    </>
  );
  // Only the server knows clubs. Without its response, an existing club would seem to be missing.
  const hasLoadedClubs = query.data !== undefined;
  const footer = venues !== undefined && (
    <>
      {hasLoadedClubs && (
        <CardList>
          <ListRow
            icon={Shield}
            title={t`Is your club missing?`}
            subtitle={t`Create it and register its tables.`}
            onPress={() => router.push('/clubs/new')}
          />
        </CardList>
      )}
      <OpenStreetMapCredit />
    </>
  );
  return (
    <PagedList
      items={venues ?? []}
      getKey={(venue) => venue.id}
      renderRow={renderVenue}
      header={header}
      footer={footer}
      emptyState={
        venues === undefined ? (
          <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the venues`} />
        ) : (
          <MessageCard icon={MapPin} title={t`No venue found`} message={t`Know a table here? Put it on the map.`}>
            <Button variant="tonal" isCompact icon={Plus} label={t`Add venue`} onPress={openNewVenue} />
          </MessageCard>
        )
      }
      onRefresh={query.refetch}
    />
  );
}

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { Venue } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Banner,
  Button,
  CardList,
  Column,
  DisplayText,
  ListRow,
  MessageCard,
  Row,
  ScreenHeader,
  ScrollScreen,
  SkeletonBlock,
  StatTile,
  Text,
} from '../../ui';
import { getVenueProposalHref } from '../chat/links';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { ReportSheet } from '../safety/ReportSheet';
import { DirectionsRow } from './DirectionsRow';
import { OpenStreetMapCredit } from './OpenStreetMapCredit';
import { VenueMap } from './VenueMap';
import { useVenue } from './venueQueries';
import { useVenueName } from './venueTexts';

const MAP_HEIGHT_RATIO = 0.28;

export function VenueScreen(): ReactNode {
  const { t } = useLingui();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const { venue, query } = useVenue(venueId);
  const getVenueName = useVenueName();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const header = <ScreenHeader title={t`Venue`} />;
  const isListed = getErrorCode(query.error) !== 'NOT_FOUND';
  const unlistedMessage = t`This venue is no longer listed. It may be closed or private.`;

  if (venue === undefined && !isListed) {
    return (
      <ScrollScreen header={header}>
        <MessageCard icon={MapPin} title={t`No venue found`} message={unlistedMessage}>
          <Button variant="outline" isCompact label={t`Show the map`} onPress={() => router.dismissTo('/discover')} />
        </MessageCard>
      </ScrollScreen>
    );
  }
  if (venue === undefined) {
    const skeleton = (
      <Column accessible role="progressbar" aria-label={t`Loading`} gap={12}>
        <SkeletonBlock height={mapHeight} radius={radii.card} />
        <SkeletonBlock width="70%" height={30} />
        <SkeletonBlock height={76} radius={radii.card} />
      </Column>
    );
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the venue`} skeleton={skeleton} />
      </ScrollScreen>
    );
  }
  if (venue.clubId !== null) return <Redirect href={`/clubs/${venue.clubId}`} />;

  const name = getVenueName(venue);
  const footer = isListed && (
    <Button
      icon={CalendarPlus}
      label={t`Propose a match here`}
      onPress={() => router.push(getVenueProposalHref({ id: venue.id, name }))}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch}>
      {!isListed && <Banner tone="warning" message={unlistedMessage} />}
      <VenueMap venue={venue} height={mapHeight} />
      <Column>
        <DisplayText role="heading" size={32}>
          {name}
        </DisplayText>
        {venue.address !== null && <Text color="textMuted">{venue.address}</Text>}
      </Column>
      <VenueFacts venue={venue} />
      <CardList>
        <DirectionsRow venue={venue} />
        {isListed && <ListRow icon={Flag} title={t`Report this venue`} onPress={() => setIsReportOpen(true)} />}
      </CardList>
      <OpenStreetMapCredit />
      {isReportOpen && <ReportSheet subject="venue" subjectId={venue.id} onClose={() => setIsReportOpen(false)} />}
    </ScrollScreen>
  );
}

function VenueFacts({ venue }: { venue: Venue }): ReactNode {
  const { t } = useLingui();
  const { tableCount, isIndoor } = venue;
  if (tableCount === null && isIndoor === null) return null;

  return (
    <Row align="stretch" gap={12}>
      {tableCount !== null && (
        <Column flex={1}>
          <StatTile value={String(tableCount)} label={t`${plural(tableCount, { one: 'Table', other: 'Tables' })}`} />
        </Column>
      )}
      {isIndoor !== null && (
        <Column flex={1}>
          <StatTile
            value={isIndoor ? t`Indoor` : t`Outdoor`}
            label={isIndoor ? t`In any weather` : t`In the open air`}
          />
        </Column>
      )}
    </Row>
  );
}

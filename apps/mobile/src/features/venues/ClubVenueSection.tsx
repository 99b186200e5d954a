import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, ListRow, SectionTitle } from '../../ui';
import { getVenueProposalHref } from '../chat/links';
import { DirectionsRow } from './DirectionsRow';
import { VenueMap } from './VenueMap';
import { useVenueName } from './venueTexts';

/** The map, directions and match proposal on a club's page. */
export function ClubVenueSection({ clubId }: { clubId: string }): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const getVenueName = useVenueName();
  const { data: venue } = useQuery(queries.venues.getForClub.queryOptions({ input: { clubId } }));
  if (venue === undefined) return null;

  return (
    <>
      <SectionTitle title={t`Venue`} />
      <VenueMap venue={venue} height={150} />
      <CardList>
        <DirectionsRow venue={venue} />
        <ListRow
          icon={CalendarPlus}
          title={t`Propose a match here`}
          onPress={() => router.push(getVenueProposalHref({ id: venue.id, name: getVenueName(venue) }))}
        />
      </CardList>
    </>
  );
}

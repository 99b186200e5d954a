import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, IconTile, ListRow } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { countFreeTables, useTablesQuery } from '../tables/tableQueries';
import { useClubQuery, useClubUpdates } from './clubQueries';

export function HomeClubCard(): ReactNode {
  // Home stays mounted behind every other screen, so this keeps those current too.
  useClubUpdates();
  const club = useCurrentUserQuery().data?.club;
  if (club === undefined) return null;
  return <CardList>{club === null ? <NoClubRow /> : <OwnClubRow clubId={club.id} name={club.name} />}</CardList>;
}

function OwnClubRow({ clubId, name }: { clubId: string; name: string }): ReactNode {
  const { t } = useLingui();
  const requestCount = useClubQuery(clubId).data?.joinRequestCount ?? 0;
  const tables = useTablesQuery(clubId, { followsPoints: false }).data?.tables ?? [];
  const freeCount = countFreeTables(tables);
  const details = joinDetails([
    tables.length > 0 && t`${plural(freeCount, { one: '# table free', other: '# tables free' })}`,
    requestCount > 0 && t`${plural(requestCount, { one: '# join request', other: '# join requests' })}`,
  ]);
  return (
    <ListRow
      leading={<IconTile source={Shield} />}
      title={name}
      subtitle={details === '' ? t`Your club` : details}
      onPress={() => router.push(`/clubs/${clubId}`)}
    />
  );
}

function NoClubRow(): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const requestedClub = useQuery(queries.clubs.getOwnJoinRequest.queryOptions()).data?.club;
  if (requestedClub) {
    return (
      <ListRow
        leading={<IconTile source={Hourglass} color="warning" />}
        title={requestedClub.name}
        subtitle={t`Join request sent`}
        onPress={() => router.push(`/clubs/${requestedClub.id}`)}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile source={Shield} />}
      title={t`Find your club`}
      subtitle={t`Join one, or create your own`}
      onPress={() => router.push('/clubs')}
    />
  );
}

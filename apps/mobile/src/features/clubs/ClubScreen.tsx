import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import { router } from 'expo-router';
import Monitor from 'lucide-react-native/icons/monitor';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Badge, Button, CardList, IconButton, ListRow, Row, ScreenHeader, ScrollScreen, StatTile } from '../../ui';
import { ClubTables } from '../tables/ClubTables';
import { countFreeTables, useTablesQuery } from '../tables/tableQueries';
import { ClubVenueSection } from '../venues/ClubVenueSection';
import { ClubActions } from './ClubActions';
import { ClubHero } from './ClubHero';
import { ClubLoader } from './ClubLoader';
import { useClubRefresh } from './clubQueries';
import { JoinControls } from './JoinControls';
import { MembersPreview } from './MembersPreview';
import { useClubSharing } from './useClubSharing';

export function ClubScreen(): ReactNode {
  return <ClubLoader>{(club) => <ClubPage club={club} />}</ClubLoader>;
}

function ClubPage({ club }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const shareClub = useClubSharing(club);
  const refreshClub = useClubRefresh();
  const tablesQuery = useTablesQuery(club.id, { followsPoints: true });
  const tables = tablesQuery.data?.tables;
  const tableCount = tables?.length ?? 0;
  const { memberCount, role } = club;

  function renderFooter(): ReactNode {
    if (role === 'visitor' || role === 'applicant') return <JoinControls club={club} />;
    const needsTables = role === 'admin' && tables?.length === 0;
    return needsTables && <Button label={t`Set up tables`} onPress={() => router.push(`/clubs/${club.id}/tables`)} />;
  }

  return (
    <ScrollScreen
      header={<ScreenHeader trailing={<IconButton label={t`Share club`} icon={Share} onPress={shareClub} />} />}
      footer={renderFooter()}
      onRefresh={refreshClub}
    >
      <ClubHero club={club} />
      <Row gap={8} align="stretch" style={{ flexWrap: 'wrap' }}>
        <StatTile value={String(memberCount)} label={t`${plural(memberCount, { one: 'Member', other: 'Members' })}`} />
        <StatTile
          value={tables === undefined ? '–' : String(tableCount)}
          label={t`${plural(tableCount, { one: 'Table', other: 'Tables' })}`}
        />
        <StatTile value={tables === undefined ? '–' : String(countFreeTables(tables))} label={t`Free now`} />
      </Row>
      {role === 'admin' && <AdminLinks club={club} />}
      <ClubTables club={club} query={tablesQuery} />
      {memberCount > 0 && <MembersPreview club={club} />}
      <ClubVenueSection clubId={club.id} />
      <ClubActions club={club} />
    </ScrollScreen>
  );
}

function AdminLinks({ club: { id, joinRequestCount } }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const badgeLabel = t`${plural(joinRequestCount, { one: '# new', other: '# new' })}`;
  return (
    <CardList>
      <ListRow
        icon={UserPlus}
        title={t`Join requests`}
        trailing={joinRequestCount > 0 && <Badge tone="primary" label={badgeLabel} />}
        onPress={() => router.push(`/clubs/${id}/requests`)}
      />
      <ListRow icon={Monitor} title={t`Manage tables`} onPress={() => router.push(`/clubs/${id}/tables`)} />
    </CardList>
  );
}

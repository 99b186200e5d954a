import { useLingui } from '@lingui/react/macro';
import type { Club, ClubMember } from '@table-tennis/contract';
import { useState, type ReactNode } from 'react';
import { PagedList, Screen, ScreenHeader } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { ClubLoader } from './ClubLoader';
import { useMembersQuery } from './clubQueries';
import { HiddenMembers } from './HiddenMembers';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

export function MembersScreen(): ReactNode {
  return <ClubLoader>{(club) => <MemberList club={club} />}</ClubLoader>;
}

function MemberList({ club }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const query = useMembersQuery(club.id);
  const [managedMember, setManagedMember] = useState<ClubMember | null>(null);
  return (
    <Screen header={<ScreenHeader title={t`Members`} />}>
      <PagedList
        items={query.data ?? []}
        getKey={(member) => member.userId}
        renderRow={(member) => <MemberRow club={club} member={member} onManage={setManagedMember} />}
        emptyState={
          query.data === undefined && <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the members`} />
        }
        footer={club.hiddenMemberIds.length > 0 && !query.hasNextPage && <HiddenMembers club={club} />}
        paging={query}
        onRefresh={query.refetch}
      />
      {managedMember !== null && (
        <MemberSheet club={club} member={managedMember} onClose={() => setManagedMember(null)} />
      )}
    </Screen>
  );
}

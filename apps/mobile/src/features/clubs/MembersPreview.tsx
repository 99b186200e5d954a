import { useLingui } from '@lingui/react/macro';
import type { Club, ClubMember } from '@table-tennis/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CardList, SectionTitle } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useMembersQuery } from './clubQueries';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

const PREVIEW_MEMBER_COUNT = 5;

export function MembersPreview({ club }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const query = useMembersQuery(club.id);
  const [managedMember, setManagedMember] = useState<ClubMember | null>(null);
  const hasMoreMembers = club.memberCount > PREVIEW_MEMBER_COUNT || club.hiddenMemberIds.length > 0;
  const seeAllAction = { label: t`See all`, onPress: () => router.push(`/clubs/${club.id}/members`) };
  return (
    <>
      <SectionTitle title={t`Members`} action={hasMoreMembers ? seeAllAction : undefined} />
      {query.data === undefined ? (
        <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the members`} />
      ) : (
        <CardList>
          {query.data.slice(0, PREVIEW_MEMBER_COUNT).map((member) => (
            <MemberRow key={member.userId} club={club} member={member} onManage={setManagedMember} />
          ))}
        </CardList>
      )}
      {managedMember !== null && (
        <MemberSheet club={club} member={managedMember} onClose={() => setManagedMember(null)} />
      )}
    </>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { Club, ClubMember } from '@table-tennis/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { joinDetails } from '../common/useFormat';
import { LEVEL_NAMES } from '../players/levels';
import { PlayerRow } from '../players/PlayerRow';

type MemberRowProps = { club: Club; member: ClubMember; onManage: (member: ClubMember) => void };

/** Calls `onManage` for an admin, and opens the member's profile for everyone else. */
export function MemberRow({ club, member, onManage }: MemberRowProps): ReactNode {
  const { t } = useLingui();
  return (
    <PlayerRow
      player={member}
      subtitle={joinDetails([member.isAdmin && t`Admin`, t(LEVEL_NAMES[member.level])])}
      onPress={() => (club.role === 'admin' ? onManage(member) : router.push(`/players/${member.userId}`))}
    />
  );
}

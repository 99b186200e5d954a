import { useLingui } from '@lingui/react/macro';
import type { Club, ClubMember } from '@table-tennis/contract';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button, CardList, ListRow, Sheet, Text, type IconSource } from '../../ui';
import { useClubErrorMessage } from './clubErrors';
import { useClubMutation } from './clubQueries';

type MemberAction = {
  icon: IconSource;
  label: string;
  consequence: string;
  isDestructive: boolean;
  sendRequest: () => Promise<unknown>;
};

function useMemberActions({ id: clubId }: Club, { userId, isAdmin }: ClubMember): MemberAction[] {
  const { t } = useLingui();
  const { api, userId: ownUserId } = useUserRuntime();
  const addAdminAction: MemberAction = {
    icon: ShieldCheck,
    label: t`Make admin`,
    consequence: t`Admins manage the tables and the members, and can remove other admins.`,
    isDestructive: false,
    sendRequest: () => api.clubs.updateMember({ clubId, userId, isAdmin: true }),
  };
  const removeAdminAction: MemberAction = {
    icon: ShieldOff,
    label: t`Remove admin role`,
    consequence: t`The membership stays. Only an admin can give the role back.`,
    isDestructive: true,
    sendRequest: () => api.clubs.updateMember({ clubId, userId, isAdmin: false }),
  };
  const removeMemberAction: MemberAction = {
    icon: UserMinus,
    label: t`Remove from club`,
    consequence: t`They keep their matches and rating, and can ask to join again.`,
    isDestructive: true,
    sendRequest: () => api.clubs.removeMember({ clubId, userId }),
  };
  const roleAction = isAdmin ? removeAdminAction : addAdminAction;
  return userId === ownUserId ? [roleAction] : [roleAction, removeMemberAction];
}

type MemberSheetProps = { club: Club; member: ClubMember; onClose: () => void };

export function MemberSheet({ club, member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useLingui();
  const actions = useMemberActions(club, member);
  const [chosenAction, setChosenAction] = useState<MemberAction | null>(null);

  function openProfile(): void {
    onClose();
    router.push(`/players/${member.userId}`);
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      {chosenAction === null ? (
        <CardList>
          <ListRow icon={User} title={t`View profile`} onPress={openProfile} />
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              color={action.isDestructive ? 'negative' : undefined}
              hasChevron={false}
              onPress={() => setChosenAction(action)}
            />
          ))}
        </CardList>
      ) : (
        <ActionConfirmation action={chosenAction} onClose={onClose} />
      )}
    </Sheet>
  );
}

function ActionConfirmation({ action, onClose }: { action: MemberAction; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useClubErrorMessage();
  const request = useClubMutation({ mutationFn: action.sendRequest, onSuccess: onClose });
  return (
    <>
      <Text color="textMuted">{action.consequence}</Text>
      {request.isError && <Banner tone="negative" message={getErrorMessage(request.error)} />}
      <Button
        variant={action.isDestructive ? 'destructive' : 'accent'}
        label={action.label}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
      <Button variant="outline" label={t`Cancel`} onPress={onClose} />
    </>
  );
}

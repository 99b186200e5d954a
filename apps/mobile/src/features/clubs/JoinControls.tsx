import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Button } from '../../ui';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { useClubErrorToast } from './clubErrors';
import { useClubMutation } from './clubQueries';

export function JoinControls({ club }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const ownClub = useCurrentUserQuery().data?.club;
  const onError = useClubErrorToast();
  const request = useClubMutation({ mutationFn: () => api.clubs.requestToJoin({ clubId: club.id }), onError });
  const withdrawal = useClubMutation({ mutationFn: () => api.clubs.withdrawJoinRequest(), onError });

  if (club.role === 'applicant') {
    return (
      <>
        <Banner tone="primary" icon={Hourglass} message={t`Request sent. An admin will answer it.`} />
        <Button
          variant="outline"
          isCompact
          label={t`Withdraw request`}
          isLoading={withdrawal.isPending}
          onPress={withdrawal.mutate}
        />
      </>
    );
  }
  if (ownClub && ownClub.id !== club.id) {
    const ownClubName = ownClub.name;
    return <Banner tone="neutral" icon={Info} message={t`To join this club, leave ${ownClubName} first.`} />;
  }
  return <Button icon={UserPlus} label={t`Ask to join`} isLoading={request.isPending} onPress={request.mutate} />;
}

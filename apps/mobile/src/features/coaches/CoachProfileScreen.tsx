import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, MessageCard, ScreenHeader, ScrollScreen } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { CoachDetailsCard } from './CoachDetailsCard';
import { CoachListingIntroduction } from './CoachListingIntroduction';
import { CoachProfileForm } from './CoachProfileForm';

export function CoachProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const userQuery = useCurrentUserQuery();
  // The form starts from this response, so an older copy must not stand in for it.
  const profileQuery = useQuery(
    queries.coaches.getOwnProfile.queryOptions({ gcTime: 0, meta: { persistence: 'never' } }),
  );
  const header = <ScreenHeader title={t`Coach profile`} />;

  if (userQuery.data === undefined || profileQuery.data === undefined) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder
          query={userQuery.data === undefined ? userQuery : profileQuery}
          errorTitle={t`Couldn’t load your coach profile`}
        />
      </ScrollScreen>
    );
  }

  const { coachProfile } = profileQuery.data;
  if (userQuery.data.tier === 'pro') return <CoachProfileForm header={header} profile={coachProfile} />;
  return (
    <ScrollScreen
      header={header}
      footer={<Button label={t`Get Pro`} onPress={() => router.push('/subscription?reason=coach')} />}
    >
      {coachProfile === null ? (
        <CoachListingIntroduction />
      ) : (
        <>
          <MessageCard
            icon={EyeOff}
            title={t`Your coach profile is hidden`}
            message={t`It is still saved. You need Pro to list or edit it.`}
          />
          <CoachDetailsCard profile={coachProfile} />
        </>
      )}
    </ScrollScreen>
  );
}

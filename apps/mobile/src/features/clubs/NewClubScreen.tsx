import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, MessageCard, ScreenHeader, ScrollScreen } from '../../ui';
import { useCurrentUserQuery } from '../me/useCurrentUserQuery';
import { usePushPermissionPrompt } from '../notifications/usePushPermissionPrompt';
import { ClubFormScreen } from './ClubFormScreen';

export function NewClubScreen(): ReactNode {
  const { t } = useLingui();
  const { api, locale } = useUserRuntime();
  const requestPushPermission = usePushPermissionPrompt();
  // Read once, because saving the form gives the user a club.
  const [existingClub] = useState(useCurrentUserQuery().data?.club);

  if (existingClub) {
    return (
      <ScrollScreen header={<ScreenHeader title={t`Create a club`} />}>
        <MessageCard
          icon={Shield}
          title={t`You’re already in a club`}
          message={t`A player can only be in one club at a time.`}
        >
          <Button isCompact label={t`Open my club`} onPress={() => router.replace(`/clubs/${existingClub.id}`)} />
        </MessageCard>
      </ScrollScreen>
    );
  }
  return (
    <ClubFormScreen
      title={t`Create a club`}
      submitLabel={t`Create club`}
      initialValues={{ name: '', city: '', location: null, language: locale.getState().language }}
      saveClub={(fields) => api.clubs.create(fields)}
      onSaved={(club) => {
        router.replace(`/clubs/${club.id}`);
        requestPushPermission();
      }}
    />
  );
}

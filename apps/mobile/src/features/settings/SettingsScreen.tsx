import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar, CardList, LabeledGroup, ListRow, ScreenHeader, ScrollScreen } from '../../ui';
import { DeleteAccountRow } from '../account/DeleteAccountRow';
import { ExportDataRow } from '../account/ExportDataRow';
import { HelpAndLegalRow } from '../account/HelpAndLegalRow';
import { SubscriptionRow } from '../billing/SubscriptionRow';
import { ButtonSettingsRow } from '../buttons/ButtonSettingsRow';
import { CoachProfileRow } from '../coaches/CoachProfileRow';
import { joinDetails } from '../common/useFormat';
import { LocationSharingRow } from '../discover/LocationSharingRow';
import { getRegionName } from '../geography/regions';
import { useCurrentUserQuery, useOwnDisplayName } from '../me/useCurrentUserQuery';
import { NotificationSettingsRow } from '../notifications/NotificationSettingsRow';
import { LEVEL_NAMES } from '../players/levels';
import { ProfileCodeRow } from '../profiles/ProfileCodeRow';
import { BlockedPlayersRow } from '../safety/BlockedPlayersRow';
import { SpokenScoreRow } from '../speech/SpokenScoreRow';
import { WatchSettingsRow } from '../watch/WatchSettingsRow';
import { LanguageRow } from './LanguageRow';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { locale, userId } = useUserRuntime();
  const { language } = useStore(locale);
  const { data: user, refetch } = useCurrentUserQuery();
  const email = user?.email ?? null;
  const displayName = useOwnDisplayName();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <ScrollScreen header={<ScreenHeader title={t`Settings`} />} onRefresh={refetch}>
      <CardList>
        <ListRow
          leading={<Avatar userId={userId} name={displayName} size={52} />}
          title={displayName}
          subtitle={
            user?.level && user.regionCode
              ? joinDetails([t(LEVEL_NAMES[user.level]), getRegionName(user.regionCode, language)])
              : undefined
          }
          onPress={() => router.push('/settings/profile')}
        />
        <ProfileCodeRow />
        <CoachProfileRow />
      </CardList>
      <LabeledGroup label={t`Devices`}>
        <CardList>
          <WatchSettingsRow />
          <ButtonSettingsRow />
        </CardList>
      </LabeledGroup>
      <LabeledGroup label={t`Preferences`}>
        <CardList>
          <LanguageRow language={language} onChange={locale.setLanguage} />
          <SpokenScoreRow />
          <NotificationSettingsRow />
          <LocationSharingRow />
        </CardList>
      </LabeledGroup>
      <LabeledGroup label={t`Account`}>
        <CardList>
          {email !== null && <ListRow icon={Mail} title={t`Email address`} subtitle={email} />}
          <SubscriptionRow />
          <BlockedPlayersRow />
          <ExportDataRow />
          <HelpAndLegalRow />
        </CardList>
      </LabeledGroup>
      <CardList>
        <ListRow icon={LogOut} title={t`Sign out`} onPress={() => setIsSignOutOpen(true)} />
        <DeleteAccountRow />
      </CardList>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </ScrollScreen>
  );
}

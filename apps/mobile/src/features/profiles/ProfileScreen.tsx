import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { PlayerProfile } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import Shield from 'lucide-react-native/icons/shield';
import Swords from 'lucide-react-native/icons/swords';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import {
  Button,
  ButtonRow,
  CardList,
  ListRow,
  MessageCard,
  ScreenHeader,
  ScrollScreen,
  SkeletonBlock,
  SkeletonList,
} from '../../ui';
import { getChallengeHref, getCoachingRequestHref, getMessageHref } from '../chat/links';
import { CoachDetailsCard } from '../coaches/CoachDetailsCard';
import { CoachProfileRow } from '../coaches/CoachProfileRow';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { getNewMatchHref } from '../newMatch/preset';
import { PlayerSafetyButton } from '../safety/PlayerSafetyButton';
import { HeadToHeadCard } from '../statistics/HeadToHeadCard';
import { ProfileCodeRow } from './ProfileCodeRow';
import { ProfileHero } from './ProfileHero';

export function ProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { queries } = useUserRuntime();
  const query = useQuery(queries.profiles.get.queryOptions({ input: { userId }, staleTime: 0 }));
  // A cached copy must not outlive a block. BAD_REQUEST is the answer to a truncated link.
  const isUnavailable = ['NOT_FOUND', 'BAD_REQUEST'].includes(getErrorCode(query.error));

  if (query.data !== undefined && !isUnavailable)
    return <LoadedProfile player={query.data} onRefresh={query.refetch} />;

  const skeleton = (
    <>
      <SkeletonBlock height={280} radius={radii.hero} />
      <SkeletonList rowCount={2} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t`Profile`} />}>
      {isUnavailable ? (
        <MessageCard
          icon={UserX}
          title={t`This player isn’t available`}
          message={t`The link may be wrong, or the profile is no longer visible.`}
        >
          <Button variant="outline" isCompact label={t`Find players`} onPress={() => router.dismissTo('/discover')} />
        </MessageCard>
      ) : (
        <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the profile`} skeleton={skeleton} />
      )}
    </ScrollScreen>
  );
}

function LoadedProfile({ player, onRefresh }: { player: PlayerProfile; onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useLingui();
  const { userId, displayName, clubId, clubName, coachProfile } = player;
  const isOwnProfile = useUserRuntime().userId === userId;

  const footer = (
    <ButtonRow>
      <Button
        variant="outline"
        icon={MessageCircle}
        label={t`Message`}
        onPress={() => router.push(getMessageHref(userId))}
      />
      <Button
        icon={Swords}
        label={t({ message: 'Challenge', context: 'verb' })}
        onPress={() => router.push(getChallengeHref(userId))}
      />
    </ButtonRow>
  );
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t`Profile`}
          trailing={!isOwnProfile && <PlayerSafetyButton userId={userId} displayName={displayName} />}
        />
      }
      footer={!isOwnProfile && footer}
      onRefresh={onRefresh}
    >
      <ProfileHero player={player} />
      {coachProfile !== null && (
        <CoachDetailsCard profile={coachProfile}>
          {!isOwnProfile && (
            <Button
              variant="tonal"
              icon={GraduationCap}
              label={t`Request coaching`}
              onPress={() => router.push(getCoachingRequestHref(userId))}
            />
          )}
        </CoachDetailsCard>
      )}
      <CardList>
        {clubId !== null && clubName !== null && (
          <ListRow icon={Shield} title={clubName} subtitle={t`Club`} onPress={() => router.push(`/clubs/${clubId}`)} />
        )}
        {isOwnProfile && <ProfileCodeRow />}
        {isOwnProfile && <CoachProfileRow />}
        {!isOwnProfile && (
          <ListRow
            icon={Play}
            title={t`Play now`}
            subtitle={t`If you are both at the table`}
            onPress={() => router.push(getNewMatchHref({ type: 'singles', sideB: [{ userId, name: displayName }] }))}
          />
        )}
      </CardList>
      {!isOwnProfile && <HeadToHeadCard opponentId={userId} />}
    </ScrollScreen>
  );
}

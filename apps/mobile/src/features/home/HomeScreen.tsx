import { useLingui } from '@lingui/react/macro';
import { getFirstName } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import {
  Avatar,
  Button,
  ButtonRow,
  CardList,
  ScrollScreen,
  SectionTitle,
  SkeletonBlock,
  TabHeader,
  Touchable,
  useWindowClass,
} from '../../ui';
import { UpcomingProposalCards } from '../chat/UpcomingProposalCards';
import { HomeClubCard } from '../clubs/HomeClubCard';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { UnconfirmedResultCards } from '../disputes/UnconfirmedResultCards';
import { MatchRow } from '../matches/MatchRow';
import { NoMatchesCard } from '../matches/NoMatchesCard';
import { useMatchHistory, useOpenMatches } from '../matches/useMatchLists';
import { useCurrentUserQuery, useOwnDisplayName } from '../me/useCurrentUserQuery';
import { usePlayerSuggestions } from '../players/usePlayerSuggestions';
import { OpenMatchCards } from './OpenMatchCards';
import { RatingCard } from './RatingCard';

const RECENT_MATCH_COUNT = 5;
const RATING_CARD_HEIGHT = 190;

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const { userId, queryClient, matchStore } = useUserRuntime();
  const { isNarrow } = useWindowClass();
  const userQuery = useCurrentUserQuery();
  const displayName = useOwnDisplayName();
  const firstName = getFirstName(displayName);
  // Fetched here, so that New match has them later in a hall without reception.
  usePlayerSuggestions();

  const refreshScreen = (): Promise<unknown> =>
    Promise.all([matchStore.uploadPendingMatches(), queryClient.invalidateQueries()]);
  const settingsButton = (
    <Touchable aria-label={t`Settings`} onPress={() => router.push('/settings')}>
      <Avatar userId={userId} name={displayName} size={sizes.touchTarget} />
    </Touchable>
  );

  return (
    <ScrollScreen
      header={<TabHeader overline={userQuery.data?.club?.name} title={t`Hi, ${firstName}`} trailing={settingsButton} />}
      onRefresh={refreshScreen}
    >
      {userQuery.data === undefined ? (
        <QueryPlaceholder
          query={{ error: userQuery.error, isError: userQuery.isError, refetch: refreshScreen }}
          errorTitle={t`Couldn’t load your rating`}
          skeleton={<SkeletonBlock height={RATING_CARD_HEIGHT} radius={radii.hero} />}
        />
      ) : (
        <RatingCard user={userQuery.data} />
      )}
      {/* With icons, the buttons would not fit side by side on a narrow phone. */}
      <ButtonRow>
        <Button icon={isNarrow ? undefined : Plus} label={t`New match`} onPress={() => router.push('/new-match')} />
        <Button
          variant="outline"
          icon={isNarrow ? undefined : ScanLine}
          label={t`Scan table`}
          onPress={() => router.push('/scan')}
        />
      </ButtonRow>
      <OpenMatchCards />
      <UnconfirmedResultCards />
      <UpcomingProposalCards />
      <HomeClubCard />
      <RecentMatches isErrorHidden={userQuery.isLoadingError} />
    </ScrollScreen>
  );
}

function RecentMatches({ isErrorHidden }: { isErrorHidden: boolean }): ReactNode {
  const { t } = useLingui();
  const { matches, query } = useMatchHistory();
  const hasOpenMatch = useOpenMatches().length > 0;
  if (matches === undefined && isErrorHidden) return null;
  if (matches === undefined) return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load your matches`} />;
  if (matches.length === 0) return hasOpenMatch ? null : <NoMatchesCard buttonVariant="tonal" />;
  return (
    <>
      <SectionTitle title={t`Recent matches`} action={{ label: t`See all`, onPress: () => router.push('/history') }} />
      <CardList>
        {matches.slice(0, RECENT_MATCH_COUNT).map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </CardList>
    </>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button, MessageCard, ScreenHeader, ScrollScreen, SkeletonBlock, SkeletonList } from '../../ui';
import { isUnknownIdError } from '../common/isUnknownIdError';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useClubQuery } from './clubQueries';

type ClubLoaderProps = { requiresAdmin?: boolean; children: (club: Club) => ReactNode };

/** Shows the loading, error or admin-required screen for the route's `clubId` until the club can be shown. */
export function ClubLoader({ requiresAdmin = false, children }: ClubLoaderProps): ReactNode {
  const { t } = useLingui();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const query = useClubQuery(clubId);
  const club = query.data;
  const isMissing = isUnknownIdError(query.error);
  if (!isMissing && club !== undefined && (club.role === 'admin' || !requiresAdmin)) return children(club);

  function renderPlaceholder(): ReactNode {
    if (isMissing) {
      return (
        <MessageCard icon={SearchX} title={t`Club not found`} message={t`It may have been deleted.`}>
          <Button isCompact label={t`Find a club`} onPress={() => router.replace('/clubs')} />
        </MessageCard>
      );
    }
    if (club !== undefined)
      return <MessageCard icon={Lock} title={t`For admins`} message={t`Only the club’s admins can do this.`} />;

    const skeleton = (
      <>
        <SkeletonBlock height={132} radius={radii.hero} />
        <SkeletonBlock height={76} radius={radii.card} />
        <SkeletonList />
      </>
    );
    return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the club`} skeleton={skeleton} />;
  }

  return <ScrollScreen header={<ScreenHeader />}>{renderPlaceholder()}</ScrollScreen>;
}

import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { radii } from '@table-tennis/theme';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenHeader, ScrollScreen, SkeletonBlock, SkeletonList } from '../../ui';
import { isUnknownIdError } from '../common/isUnknownIdError';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useMatch } from './useMatch';

/** Shows the loading or error screen for the route's `matchId` until the match is on this phone. */
export function MatchLoader({ children }: { children: (view: MatchView) => ReactNode }): ReactNode {
  const { t } = useLingui();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const { view, query } = useMatch(matchId);
  if (view !== undefined) return children(view);
  if (query.isError && isUnknownIdError(query.error)) return <NotFoundScreen />;
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <QueryPlaceholder
        query={query}
        errorTitle={t`Couldn’t load the match`}
        skeleton={
          <>
            <SkeletonBlock height={116} radius={radii.card} />
            <SkeletonList rowCount={2} />
            <SkeletonBlock height={320} radius={radii.card} />
          </>
        }
      />
    </ScrollScreen>
  );
}

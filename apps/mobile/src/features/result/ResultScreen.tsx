import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { sizes } from '@table-tennis/theme';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, Column, Row, ScreenFooter, useColors } from '../../ui';
import { DisputeSection } from '../disputes/DisputeSection';
import { RatingChanges } from '../matches/RatingChanges';
import { RematchButton } from '../matches/RematchButton';
import { ScoreTable } from '../matches/ScoreTable';
import { UnsyncedScoreCard } from '../matches/UnsyncedScoreCard';
import { ShareResultButton } from '../sharing/ShareResultButton';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { ResultHighlights } from '../statistics/ResultHighlights';
import { ResultHero } from './ResultHero';

// The small padding leaves room for large text in three buttons on a narrow phone.
const FOOTER_BUTTON_STYLE = { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 };

export function ResultScreen({ view }: { view: MatchView }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { match } = view;
  useNavigationToWatchRematch();

  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      <View style={{ height: insets.top, backgroundColor: colors.hero }} />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <ResultHero match={match} />
        <ConnectionBanner />
        <Column
          gap={sizes.cardGap}
          style={{ paddingHorizontal: sizes.screenMargin, paddingBottom: sizes.screenMargin }}
        >
          <UnsyncedScoreCard view={view} />
          <ScoreTable match={match} />
          <RatingChanges view={view} isAnimated />
          {view.isUploaded && <DisputeSection match={match} />}
          {view.isUploaded && <ResultHighlights match={match} />}
        </Column>
      </ScrollView>
      <ScreenFooter>
        <Row gap={8}>
          <RematchButton match={match} style={FOOTER_BUTTON_STYLE} />
          <Button
            variant="outline"
            label={t`Details`}
            style={FOOTER_BUTTON_STYLE}
            onPress={() => router.push(`/matches/${match.id}`)}
          />
          <ShareResultButton match={match} placement="footer" />
        </Row>
        <Button label={t`Done`} onPress={() => router.dismissTo('/')} />
      </ScreenFooter>
    </Column>
  );
}

/** Opens a match that is created on this phone while Result is in front, as a rematch from the watch is. */
function useNavigationToWatchRematch(): void {
  const { matchStore } = useUserRuntime();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    return matchStore.views.subscribe((_views, previousViews) => {
      const matchId = matchStore.getCurrentMatch()?.match.id;
      if (matchId !== undefined && !previousViews.has(matchId)) router.setParams({ matchId });
    });
  }, [matchStore, isFocused]);
}

import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatElapsedTime, formatScore, type MatchState, type Side } from '@table-tennis/scoring';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Badge, DisplayText, Row } from '../../ui';
import { useNowMs } from '../common/time';
import { useIsOffline } from '../common/useIsOffline';

/** The game number, the earlier games or the sync state, and the elapsed time. It takes no taps. */
export function MatchStrip({
  view: { match, state },
  firstSide,
  isInHeader = false,
}: {
  view: MatchView;
  firstSide: Side;
  isInHeader?: boolean;
}): ReactNode {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const uploadErrorCode = useStore(useUserRuntime().matchStore.uploadErrors, (errors) => errors.get(match.id));
  const gameNumber = state.games.length;

  function getSyncProblem(): string | null {
    if (isOffline || uploadErrorCode === 'UNREACHABLE') return t`Offline – will sync`;
    if (uploadErrorCode === 'UNAUTHORIZED') return t`Sign in again to sync`;
    return uploadErrorCode === undefined ? null : t`Not synced yet`;
  }

  const syncProblem = getSyncProblem();
  return (
    <Row gap={8} style={isInHeader ? styles.inHeader : styles.betweenHalves}>
      <DisplayText size={24}>{t`Game ${gameNumber}`}</DisplayText>
      <Row flex={1} justify="center" aria-live="polite">
        {syncProblem === null ? (
          <DisplayText
            size={state.games.length > 4 ? 16 : 20}
            isLight
            color="textMuted"
            align="center"
            numberOfLines={2}
          >
            {state.games
              .slice(0, -1)
              .map((game) => formatScore(game, firstSide))
              .join(' · ')}
          </DisplayText>
        ) : (
          <Badge tone="warning" icon={CloudOff} label={syncProblem} style={styles.badge} />
        )}
      </Row>
      <ElapsedTime state={state} />
    </Row>
  );
}

function ElapsedTime({ state: { firstPointAt, lastPointAt, winningSide } }: { state: MatchState }): ReactNode {
  const nowMs = useNowMs(1_000);
  const endMs = winningSide !== null && lastPointAt !== null ? Date.parse(lastPointAt) : nowMs;
  return (
    <DisplayText role="timer" size={24} isLight>
      {formatElapsedTime(firstPointAt === null ? 0 : endMs - Date.parse(firstPointAt))}
    </DisplayText>
  );
}

const styles = StyleSheet.create({
  betweenHalves: { height: 56, paddingHorizontal: 8 },
  inHeader: { flex: 2, paddingHorizontal: 4 },
  badge: { flexShrink: 1, minHeight: 30 },
});

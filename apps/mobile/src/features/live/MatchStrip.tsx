import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatElapsedTime, formatScore, type MatchState, type Side } from '@table-tennis/scoring';
import { sizes } from '@table-tennis/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, DisplayText, Row, useAnnouncement, useWindowClass } from '../../ui';
import { useNowMs } from '../common/time';
import { joinDetails } from '../common/useFormat';
import { useIsOffline } from '../common/useIsOffline';
import { useUploadErrorCode } from '../matches/useUploadErrorCode';

const GAMES_PER_LINE = 3;

type MatchStripProps = PropsWithChildren<{ view: MatchView; firstSide: Side; isInHeader?: boolean }>;

/** The game number, the earlier games or the sync state, and the elapsed time. `children` are drawn over them. */
export function MatchStrip({
  view: { match, state },
  firstSide,
  isInHeader = false,
  children,
}: MatchStripProps): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useWindowClass();
  const isOffline = useIsOffline();
  const uploadErrorCode = useUploadErrorCode(match.id);
  const gameNumber = state.games.length;

  function getSyncProblem(): string | null {
    if (isOffline || uploadErrorCode === 'UNREACHABLE') return isNarrow ? t`Offline` : t`Offline – will sync`;
    if (uploadErrorCode === 'UNAUTHORIZED') return t`Sign in again to sync`;
    if (uploadErrorCode === 'REJECTED') return t`Sync failed`;
    return uploadErrorCode === null ? null : t`Not synced yet`;
  }

  const syncProblem = getSyncProblem();
  useAnnouncement(syncProblem ?? undefined);
  return (
    <Row gap={8} style={isInHeader ? styles.inHeader : styles.betweenHalves}>
      <DisplayText size={24}>{t`Game ${gameNumber}`}</DisplayText>
      <Row flex={1} justify="center">
        {syncProblem === null ? (
          <EarlierGames state={state} firstSide={firstSide} />
        ) : (
          <Badge tone="warning" icon={isNarrow ? undefined : CloudOff} label={syncProblem} style={styles.badge} />
        )}
      </Row>
      <ElapsedTime state={state} />
      {children}
    </Row>
  );
}

/** Breaks its lines itself, because automatic wrapping can split a score at its dash. */
function EarlierGames({ state, firstSide }: { state: MatchState; firstSide: Side }): ReactNode {
  const { i18n } = useLingui();
  const scores = state.games.slice(0, -1).map((game) => formatScore(game, firstSide, i18n.locale));
  const lines = [scores.slice(0, GAMES_PER_LINE), scores.slice(GAMES_PER_LINE)].map(joinDetails).filter(Boolean);
  const { isNarrow } = useWindowClass();
  return (
    <DisplayText
      size={isNarrow || lines.length > 1 ? 17 : 20}
      isLight
      color="textMuted"
      align="center"
      numberOfLines={lines.length}
      allowFontScaling={false}
    >
      {lines.join('\n')}
    </DisplayText>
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
  betweenHalves: { height: sizes.touchTarget, marginVertical: 6, paddingHorizontal: 8 },
  inHeader: { flex: 2, height: sizes.touchTarget, paddingHorizontal: 8 },
  badge: { flexShrink: 1, minHeight: 30 },
});

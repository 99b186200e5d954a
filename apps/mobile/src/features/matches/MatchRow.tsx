import { useLingui } from '@lingui/react/macro';
import { getSidePlayers, type Match } from '@table-tennis/contract';
import { countGamesWon, formatScore, getOpposingSide } from '@table-tennis/scoring';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar, Column, DisplayText, Icon, ListRow, useWindowClass } from '../../ui';
import { joinDetails, useFormat } from '../common/useFormat';
import { RatingChangeBadge } from '../players/RatingChangeBadge';
import { findOwnSide, getShortSideName, getSideName } from './matchPlayers';
import { useUploadErrorCode } from './useUploadErrorCode';

/** An ended match, from the user's point of view. */
export function MatchRow({ match }: { match: Match }): ReactNode {
  const { t, i18n } = useLingui();
  const { formatDay, formatDuration } = useFormat();
  const { isNarrow } = useWindowClass();
  const { userId, matchStore } = useUserRuntime();
  const isUnsent = useStore(matchStore.views, (views) => views.get(match.id)?.isUploaded === false);
  const isRejected = useUploadErrorCode(match.id) === 'REJECTED';
  const syncStatus = isRejected
    ? ({ label: t`Sync failed`, icon: CircleAlert, color: 'negative' } as const)
    : ({ label: t`Not synced yet`, icon: CloudUpload, color: 'warning' } as const);

  const ownSide = findOwnSide(match, userId);
  const opposingSide = getOpposingSide(ownSide ?? 'A');
  const [opponent] = getSidePlayers(match, opposingSide);
  const ratingChange = getSidePlayers(match, ownSide ?? 'A').find((player) => player.userId === userId)?.ratingChange;
  const hasWon = ownSide !== null && match.winningSide === ownSide && !match.isReversed;

  function getResultLabel(): string {
    if (match.status === 'abandoned') return t`Abandoned`;
    if (match.isReversed) return t`Disputed`;
    if (ownSide === null) return t`Umpired`;
    return hasWon ? t`Won` : t`Lost`;
  }

  const duration = match.durationSeconds && !isNarrow ? formatDuration(match.durationSeconds) : null;
  return (
    <ListRow
      leading={<Avatar userId={opponent?.userId ?? null} name={opponent?.name ?? null} />}
      title={
        ownSide === null
          ? `${getShortSideName(i18n, match, 'A')} – ${getShortSideName(i18n, match, 'B')}`
          : getSideName(i18n, match, opposingSide)
      }
      subtitle={joinDetails([
        getResultLabel(),
        formatDay(match.startedAt ?? match.createdAt),
        isUnsent ? syncStatus.label : duration,
      ])}
      hasChevron={false}
      onPress={() => router.push(`/matches/${match.id}`)}
      trailing={
        <View style={isNarrow ? { alignItems: 'center' } : { flexDirection: 'row', alignItems: 'center', gap: 10 }}>
          <DisplayText size={26} color={hasWon ? 'text' : 'textMuted'}>
            {formatScore(countGamesWon(match.games), ownSide ?? 'A', i18n.locale)}
          </DisplayText>
          <Column align="center" style={{ minWidth: 46 }}>
            {isUnsent && <Icon source={syncStatus.icon} color={syncStatus.color} size={20} />}
            {ratingChange && !match.isReversed && (
              <RatingChangeBadge change={ratingChange.after - ratingChange.before} />
            )}
          </Column>
        </View>
      }
    />
  );
}

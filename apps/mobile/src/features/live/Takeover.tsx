import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import type { Match } from '@table-tennis/contract';
import { formatScore, type MatchState } from '@table-tennis/scoring';
import { sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, CardList, DisplayText, ListRow, Text } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { findOwnSide } from '../matches/matchPlayers';
import { findParticipantName } from '../matches/useMatchTexts';
import { ScoreboardPanel } from './ScoreboardPanel';

export function useScorerDescription(match: Match): string {
  const { t } = useLingui();
  const { userId } = useUserRuntime();
  const name = match.scoringUserId === userId ? null : findParticipantName(match, match.scoringUserId);
  if (name !== null) return t`${name} is keeping score`;
  return match.scoringUserId === null && match.table !== null
    ? t`The table screen is keeping score`
    : t`Another device is keeping score`;
}

export function TakeoverButton({ matchId, isCompact = false }: { matchId: string; isCompact?: boolean }): ReactNode {
  const { t } = useLingui();
  const { matchStore } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();
  return (
    <Button
      variant="outline"
      label={t`Score on this phone`}
      isCompact={isCompact}
      style={!isCompact && { marginTop: sizes.cardGap }}
      onPress={() => guardStorageError(() => matchStore.takeOverScoring(matchId))}
    />
  );
}

/** Shown when another device took over at a score that differs from this phone's. */
export function ScoreConflictPanel({
  view: { match, state },
  ownVersionState,
}: {
  view: MatchView;
  ownVersionState: MatchState;
}): ReactNode {
  const { t } = useLingui();
  const { matchStore, userId } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();
  const scorerDescription = useScorerDescription(match);
  const formatGames = ({ games }: MatchState): string =>
    games.map((game) => formatScore(game, findOwnSide(match, userId) ?? 'A')).join(' · ');

  return (
    <ScoreboardPanel>
      <DisplayText role="heading" size={28}>
        {scorerDescription}
      </DisplayText>
      <Text color="textMuted">{t`This phone had a different score. Which one is right?`}</Text>
      <CardList>
        <ListRow title={formatGames(state)} subtitle={t`On the other device`} />
        <ListRow title={formatGames(ownVersionState)} subtitle={t`On this phone`} />
      </CardList>
      <Button
        label={t`Keep the other score`}
        onPress={() => guardStorageError(() => matchStore.discardOwnVersion(match.id))}
      />
      <Button
        variant="outline"
        label={t`Use this phone’s score`}
        onPress={() => guardStorageError(() => matchStore.restoreOwnVersion(match.id))}
      />
    </ScoreboardPanel>
  );
}

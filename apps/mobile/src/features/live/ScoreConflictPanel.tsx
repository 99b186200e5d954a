import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatScore, type MatchState } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, CardList, Column, DisplayText, Text } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { findOwnSide } from '../matches/matchPlayers';
import { ScoreboardPanel } from './ScoreboardPanel';
import { useScorerDescription } from './useScorerDescription';

/** Shown when another device took over at a score that differs from this phone's. */
export function ScoreConflictPanel({
  view: { match, state },
  ownVersionState,
}: {
  view: MatchView;
  ownVersionState: MatchState;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { matchStore, userId } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();
  const scorerDescription = useScorerDescription(match);
  const formatGames = ({ games }: MatchState): string =>
    games.map((game) => formatScore(game, findOwnSide(match, userId) ?? 'A', i18n.locale)).join(' · ');

  return (
    <ScoreboardPanel>
      <DisplayText role="heading" size={28}>
        {scorerDescription}
      </DisplayText>
      <Text color="textMuted">{t`This phone had a different score. Which one is right?`}</Text>
      <CardList>
        <ScoreVersionRow label={t`On the other device`} score={formatGames(state)} />
        <ScoreVersionRow label={t`On this phone`} score={formatGames(ownVersionState)} />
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

function ScoreVersionRow({ label, score }: { label: string; score: string }): ReactNode {
  return (
    <Column accessible style={{ paddingVertical: 8 }}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <DisplayText size={26}>{score}</DisplayText>
    </Column>
  );
}

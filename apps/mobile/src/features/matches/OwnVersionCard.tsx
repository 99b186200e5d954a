import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, Card, ConfirmationSheet, Text } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { ScoreTable } from './ScoreTable';

/** Offers to keep this phone's score of a match that was ended on another device. */
export function OwnVersionCard({ view: { match, ownVersionState } }: { view: MatchView }): ReactNode {
  const { t } = useLingui();
  const { matchStore } = useUserRuntime();
  const guardStorageError = useStorageErrorGuard();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  if (ownVersionState === null) return null;

  function saveOwnVersion(): void {
    const newMatchId = matchStore.saveOwnVersion(match.id);
    if (newMatchId !== null) router.replace(`/matches/${newMatchId}/live`);
  }

  return (
    <Card>
      <Text role="heading" variant="heading">{t`This phone has a different score`}</Text>
      <Text color="textMuted">{t`The match was ended on another device before this score was synced.`}</Text>
      <ScoreTable match={{ ...match, games: ownVersionState.games, winningSide: ownVersionState.winningSide }} />
      <Button
        variant="tonal"
        label={t`Save as a separate unrated match`}
        onPress={() => guardStorageError(saveOwnVersion)}
      />
      <Button variant="outline" label={t`Discard this phone’s score`} onPress={() => setIsDiscardSheetOpen(true)} />
      {isDiscardSheetOpen && (
        <ConfirmationSheet
          title={t`Discard this score?`}
          message={t`The result from the other device stays. This can’t be undone.`}
          confirmLabel={t`Discard`}
          onConfirm={() => guardStorageError(() => matchStore.discardOwnVersion(match.id))}
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </Card>
  );
}

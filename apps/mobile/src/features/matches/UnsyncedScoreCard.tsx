import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import type { Match } from '@table-tennis/contract';
import type { MatchState } from '@table-tennis/scoring';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, Card, Column, ConfirmationSheet, Text, TextButton } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { ScoreTable } from './ScoreTable';
import { useUploadErrorCode } from './useUploadErrorCode';

/** Offers to keep or discard a score that the server does not accept for this ended match. */
export function UnsyncedScoreCard({ view: { match, ownVersionState } }: { view: MatchView }): ReactNode {
  const isRejected = useUploadErrorCode(match.id) === 'REJECTED';
  if (ownVersionState !== null) return <OwnVersionCard match={match} state={ownVersionState} />;
  return isRejected && <RejectedMatchCard matchId={match.id} />;
}

function OwnVersionCard({ match, state }: { match: Match; state: MatchState }): ReactNode {
  const { t } = useLingui();
  const { matchStore } = useUserRuntime();
  return (
    <SaveOrDiscardCard
      title={t`This phone has a different score`}
      message={t`The match was ended on another device before this score was synced.`}
      discardMessage={t`The result from the other device stays. This can’t be undone.`}
      onSave={() => matchStore.saveOwnVersion(match.id)}
      onDiscard={() => matchStore.discardOwnVersion(match.id)}
    >
      <ScoreTable match={{ ...match, games: state.games, winningSide: state.winningSide }} />
    </SaveOrDiscardCard>
  );
}

function RejectedMatchCard({ matchId }: { matchId: string }): ReactNode {
  const { t } = useLingui();
  const { matchStore } = useUserRuntime();
  const retry = useMutation({ mutationFn: matchStore.uploadPendingMatches });

  function discardMatch(): void {
    matchStore.discardMatch(matchId);
    router.dismissTo('/');
  }

  return (
    <SaveOrDiscardCard
      title={t`This match couldn’t be synced`}
      message={t`The server didn’t accept it, so this score is only on this phone.`}
      discardMessage={t`The points that weren’t synced will be lost. This can’t be undone.`}
      onSave={() => matchStore.saveRejectedMatch(matchId)}
      onDiscard={discardMatch}
    >
      <Button variant="outline" label={t`Try again`} isLoading={retry.isPending} onPress={() => retry.mutate()} />
    </SaveOrDiscardCard>
  );
}

type SaveOrDiscardCardProps = PropsWithChildren<{
  title: string;
  message: string;
  discardMessage: string;
  /** Returns the id of the new match. */
  onSave: () => string | null;
  onDiscard: () => void;
}>;

function SaveOrDiscardCard({
  title,
  message,
  discardMessage,
  onSave,
  onDiscard,
  children,
}: SaveOrDiscardCardProps): ReactNode {
  const { t } = useLingui();
  const guardStorageError = useStorageErrorGuard();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  function saveAndOpenMatch(): void {
    const newMatchId = onSave();
    if (newMatchId !== null) router.replace(`/matches/${newMatchId}/live`);
  }

  return (
    <Card style={{ paddingBottom: 6 }}>
      <Column gap={4}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
      {children}
      <Column gap={4}>
        <Button
          variant="tonal"
          label={t`Save as a separate unrated match`}
          onPress={() => guardStorageError(saveAndOpenMatch)}
        />
        <TextButton
          color="negative"
          label={t`Discard this phone’s score`}
          onPress={() => setIsDiscardSheetOpen(true)}
        />
      </Column>
      {isDiscardSheetOpen && (
        <ConfirmationSheet
          title={t`Discard this score?`}
          message={discardMessage}
          confirmLabel={t`Discard`}
          onConfirm={() => guardStorageError(onDiscard)}
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </Card>
  );
}

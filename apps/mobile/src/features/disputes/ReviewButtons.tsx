import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { ResultReview } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, ButtonRow, ConfirmationSheet, showToast } from '../../ui';
import { useErrorMessage, useErrorToast } from '../common/errorMessages';
import { invalidateMatchQueries } from '../matches/matchQueries';
import { usePushPermissionPrompt } from '../notifications/usePushPermissionPrompt';

/** Confirm and Dispute, for a result that someone else recorded. */
export function ReviewButtons({ matchId }: { matchId: string }): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const showErrorToast = useErrorToast();
  const requestPushPermission = usePushPermissionPrompt();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyReview(review: ResultReview): void {
    queryClient.setQueryData(queries.disputes.getReview.queryKey({ input: { matchId } }), review);
    queryClient.setQueryData(
      queries.disputes.listUnconfirmed.queryKey(),
      (list) => list && { matches: list.matches.filter((match) => match.id !== matchId) },
    );
    invalidateMatchQueries({ queries, queryClient });
    // Without notifications, the player could miss the deadline of the next result.
    requestPushPermission();
  }

  const confirmation = useMutation(
    queries.disputes.confirm.mutationOptions({
      onSuccess(review) {
        applyReview(review);
        showToast({ tone: 'positive', icon: Check, title: t`Result confirmed` });
      },
      onError: showErrorToast,
    }),
  );
  const dispute = useMutation(
    queries.disputes.dispute.mutationOptions({
      onSuccess(review) {
        setIsSheetOpen(false);
        applyReview(review);
        showToast({ icon: Scale, title: t`Result disputed`, message: t`A moderator will look at it.` });
      },
    }),
  );

  function getDisputeErrorMessage(): string | undefined {
    if (!dispute.isError) return undefined;
    return getErrorCode(dispute.error) === 'REVIEW_CLOSED'
      ? t`This result can no longer be disputed.`
      : getErrorMessage(dispute.error);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (dispute.isError) void queryClient.invalidateQueries({ queryKey: queries.disputes.key() });
    dispute.reset();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          label={t`Dispute`}
          isDisabled={confirmation.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          variant="tonal"
          isCompact
          label={t`Confirm`}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate({ matchId })}
        />
      </ButtonRow>
      {isSheetOpen && (
        <ConfirmationSheet
          title={t`Dispute this result?`}
          message={t`Dispute it if the score is wrong or you didn’t play. It stops counting for everyone’s rating and stats, and a moderator looks at it. If you have an open dispute with another opponent, it keeps counting until the moderator decides.`}
          confirmLabel={t`Dispute result`}
          isLoading={dispute.isPending}
          errorMessage={getDisputeErrorMessage()}
          onConfirm={() => dispute.mutate({ matchId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

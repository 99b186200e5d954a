import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { Match } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, Confirmation, Sheet, showToast } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { findParticipantName } from '../matches/useMatchTexts';
import { useReviewUpdate } from './reviewQueries';

/** Disputes one result or, in a second step, all results from the match's creator. */
export function DisputeSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { api, queries, queryClient, userId } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const applyReview = useReviewUpdate(match.id);
  const [step, setStep] = useState<'dispute' | 'disputeAll'>('dispute');

  const name = findParticipantName(match, match.creatorId);
  const texts = {
    dispute: {
      title: t`Dispute this result?`,
      message: t`It stops counting for everyone, and a moderator looks at it. If you have an open dispute with someone else, it counts until the moderator decides.`,
      confirmLabel: t`Dispute result`,
      successTitle: t`Result disputed`,
    },
    disputeAll: {
      title: name === null ? t`Block whoever entered it?` : t`Block ${name} too?`,
      message: t`They can’t add you to a match again, and you dispute every result from them that you haven’t confirmed.`,
      confirmLabel: t`Block and dispute all`,
      successTitle: t`Blocked and disputed`,
    },
  }[step];

  const dispute = useMutation({
    mutationFn: () => api.disputes[step]({ matchId: match.id }),
    onSuccess(review) {
      onClose();
      applyReview(review);
      showToast({ icon: Scale, title: texts.successTitle, message: t`A moderator will look at it.` });
    },
  });

  function getDisputeErrorMessage(): string | undefined {
    if (!dispute.isError) return undefined;
    return getErrorCode(dispute.error) === 'REVIEW_CLOSED'
      ? t`This result can no longer be disputed.`
      : getErrorMessage(dispute.error);
  }

  // An earlier refetch could unmount this sheet before its error is read.
  function closeSheet(): void {
    if (dispute.isError) void queryClient.invalidateQueries({ queryKey: queries.disputes.key() });
    onClose();
  }

  return (
    <Sheet title={texts.title} onClose={closeSheet}>
      <Confirmation
        message={texts.message}
        confirmLabel={texts.confirmLabel}
        isLoading={dispute.isPending}
        errorMessage={getDisputeErrorMessage()}
        onConfirm={dispute.mutate}
        onClose={closeSheet}
      >
        {step === 'dispute' && match.creatorId !== userId && (
          <Button
            variant="outline"
            label={t`This match never happened`}
            isDisabled={dispute.isPending}
            onPress={() => setStep('disputeAll')}
          />
        )}
      </Confirmation>
    </Sheet>
  );
}

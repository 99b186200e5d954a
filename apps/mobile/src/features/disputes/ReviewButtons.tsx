import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, ButtonRow, showToast } from '../../ui';
import { useErrorToast } from '../common/errorMessages';
import { DisputeSheet } from './DisputeSheet';
import { useReviewUpdate } from './reviewQueries';

/** Confirm and Dispute, for a result that someone else recorded. */
export function ReviewButtons({ match }: { match: Match }): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const showErrorToast = useErrorToast();
  const applyReview = useReviewUpdate(match.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const confirmation = useMutation(
    queries.disputes.confirm.mutationOptions({
      onSuccess(review) {
        applyReview(review);
        showToast({ tone: 'positive', icon: Check, title: t`Result confirmed` });
      },
      onError: showErrorToast,
    }),
  );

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
          onPress={() => confirmation.mutate({ matchId: match.id })}
        />
      </ButtonRow>
      {isSheetOpen && <DisputeSheet match={match} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

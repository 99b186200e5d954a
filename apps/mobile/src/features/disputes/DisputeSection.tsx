import { useLingui } from '@lingui/react/macro';
import type { Match, ResultReview } from '@table-tennis/contract';
import { useQuery } from '@tanstack/react-query';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner, Card, Column, Text } from '../../ui';
import { useFormat } from '../common/useFormat';
import { ReviewButtons } from './ReviewButtons';

/** The state of a match's dispute, and Confirm and Dispute while the user may still choose. */
export function DisputeSection({ match }: { match: Match }): ReactNode {
  const { queries, matchStore } = useUserRuntime();
  const isUploaded = useStore(matchStore.views, (views) => views.get(match.id)?.isUploaded !== false);
  const { data: review } = useQuery(
    queries.disputes.getReview.queryOptions({
      input: { matchId: match.id },
      enabled: isUploaded && match.status === 'finished',
    }),
  );

  return (
    <>
      <DisputeBanner isReversed={match.isReversed} review={review} />
      {review !== undefined && review.deadline !== null && <ReviewCard match={match} deadline={review.deadline} />}
    </>
  );
}

function DisputeBanner({ isReversed, review }: { isReversed: boolean; review: ResultReview | undefined }): ReactNode {
  const { t } = useLingui();
  const disputeStatus = review?.disputeStatus ?? null;
  if (disputeStatus === null && !isReversed) return null;

  function describeDispute(): string {
    if (disputeStatus === 'rejected') return t`A moderator checked this result after a dispute. It counts.`;
    if (disputeStatus === 'upheld') return t`A moderator upheld the dispute. This result doesn’t count.`;
    const cause = review?.isDisputedByCurrentUser ? t`You disputed this result.` : t`This result is disputed.`;
    const effect = isReversed
      ? t`Its rating changes are reversed and it doesn’t count, unless a moderator reinstates it.`
      : t`It counts until a moderator decides.`;
    return `${cause} ${effect}`;
  }

  return (
    <Banner tone={disputeStatus === 'rejected' ? 'neutral' : 'warning'} icon={Scale} message={describeDispute()} />
  );
}

function ReviewCard({ match, deadline }: { match: Match; deadline: string }): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormat();
  const date = formatDate(deadline, { day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit' });
  return (
    <Card>
      <Column gap={2}>
        <Text role="heading" variant="heading">{t`Is this result right?`}</Text>
        <Text variant="caption" color="textMuted">{t`You can dispute it until ${date}.`}</Text>
      </Column>
      <ReviewButtons match={match} />
    </Card>
  );
}

import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { UuidSchema } from './fields';
import { MatchSchema } from './matches';

export const DISPUTE_WINDOW_DAYS = 7;

const MatchIdInputSchema = v.object({ matchId: UuidSchema });

const ResultReviewSchema = v.object({
  /** Until when the user may confirm or dispute the result; null if they may not, or no longer. */
  deadline: v.nullable(v.string()),
  /** 'open' until a moderator has decided; null if nobody has disputed the result. */
  disputeStatus: v.nullable(v.picklist(['open', 'upheld', 'rejected'])),
  isDisputedByCurrentUser: v.boolean(),
});
export type ResultReview = v.InferOutput<typeof ResultReviewSchema>;

export const disputesContract = {
  listUnconfirmed: oc
    .route({ method: 'GET', path: '/v1/me/unconfirmed-results', summary: 'List the results to confirm or dispute' })
    .output(v.object({ matches: v.array(MatchSchema) })),
  getReview: oc
    .route({ method: 'GET', path: '/v1/matches/{matchId}/review', summary: 'Get the dispute state of a result' })
    .input(MatchIdInputSchema)
    .output(ResultReviewSchema),
  confirm: oc
    .route({ method: 'POST', path: '/v1/matches/{matchId}/confirm', summary: 'Confirm a result that another recorded' })
    .input(MatchIdInputSchema)
    .output(ResultReviewSchema),
  dispute: oc
    .route({ method: 'POST', path: '/v1/matches/{matchId}/dispute', summary: 'Dispute a result that another recorded' })
    .input(MatchIdInputSchema)
    .output(ResultReviewSchema),
  disputeAll: oc
    .route({
      method: 'POST',
      path: '/v1/matches/{matchId}/dispute-all',
      summary: 'Block the creator of a match, and dispute all unconfirmed results of their matches',
    })
    .input(MatchIdInputSchema)
    .output(ResultReviewSchema),
};

export const DISPUTE_ERROR_STATUSES = { REVIEW_CLOSED: 409 } as const;

import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { createCursorSchema } from './fields';
import { PlayerSummarySchema } from './players';

export const RANKING_SCOPES = ['club', 'region', 'world'] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

/** The rating, rated match count and id of the player that a page starts after. */
const RankingCursorSchema = createCursorSchema(/\d{1,9}_\d{1,9}/);

const RankingEntrySchema = v.object({
  ...PlayerSummarySchema.entries,
  /** The same for every viewer, so a blocked player leaves a gap. */
  rank: v.number(),
  /** The rating change over the last 30 days. */
  trend: v.number(),
});
export type RankingEntry = v.InferOutput<typeof RankingEntrySchema>;

const CurrentUserEntrySchema = v.object({
  ...RankingEntrySchema.entries,
  /** The rating difference to the next higher rank; null at rank 1. */
  ratingGap: v.nullable(v.number()),
});
export type CurrentUserRankingEntry = v.InferOutput<typeof CurrentUserEntrySchema>;

const RankingPageSchema = v.object({
  entries: v.array(RankingEntrySchema),
  /** Null while the user is not ranked in the scope. */
  currentUserEntry: v.nullable(CurrentUserEntrySchema),
  rankedPlayerCount: v.number(),
  nextCursor: v.nullable(v.string()),
});
export type RankingPage = v.InferOutput<typeof RankingPageSchema>;

export const rankingsContract = {
  list: oc
    .route({ method: 'GET', path: '/v1/rankings', summary: 'List the ranking of the own club, region or the world' })
    .input(v.object({ scope: v.picklist(RANKING_SCOPES), cursor: v.optional(RankingCursorSchema) }))
    .output(RankingPageSchema),
};

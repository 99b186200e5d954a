import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { UuidSchema, type Tier } from './fields';

export const STATISTICS_PERIODS = ['30days', 'year', 'all'] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

export function isPeriodIncludedInTier(period: StatisticsPeriod, tier: Tier): boolean {
  return period === '30days' || tier === 'pro';
}

/** Opponents whose average rating differs by at least this much are stronger or weaker. */
export const STRENGTH_RATING_GAP = 50;
export const MAX_RATING_HISTORY_LENGTH = 200;

const TallySchema = v.object({ wonCount: v.number(), totalCount: v.number() });

const RatingHistoryEntrySchema = v.object({
  /** A dispute causes a 'reversal', and a moderator who rejects it a 'reinstatement'. */
  kind: v.picklist(['result', 'reversal', 'reinstatement']),
  ratingBefore: v.number(),
  ratingAfter: v.number(),
  /** Null in doubles, and for an opponent whom the user may not see. */
  opponentName: v.nullable(v.string()),
  createdAt: v.string(),
});
export type RatingHistoryEntry = v.InferOutput<typeof RatingHistoryEntrySchema>;

const StreaksSchema = v.object({
  currentStreak: v.nullable(v.object({ isWinning: v.boolean(), matchCount: v.number() })),
  longestWinStreakLength: v.number(),
});
export type Streaks = v.InferOutput<typeof StreaksSchema>;

const StatisticsSchema = v.object({
  rating: v.number(),
  ratedMatchCount: v.number(),
  /** The sum of the period's rating changes. */
  ratingChange: v.number(),
  /** Oldest first. Of more than MAX_RATING_HISTORY_LENGTH changes, every n-th is listed, ending with the latest. */
  ratingHistory: v.array(RatingHistoryEntrySchema),
  /** Over the matches that were played to their end; null without one. */
  averageDurationSeconds: v.nullable(v.number()),
  matches: TallySchema,
  singles: TallySchema,
  doubles: TallySchema,
  againstStronger: TallySchema,
  againstEqual: TallySchema,
  againstWeaker: TallySchema,
  servePoints: TallySchema,
  receivePoints: TallySchema,
  deuceGames: TallySchema,
  decidingGames: TallySchema,
  ...StreaksSchema.entries,
});
export type Statistics = v.InferOutput<typeof StatisticsSchema>;

const HeadToHeadSchema = v.object({
  matches: TallySchema,
  games: TallySchema,
  points: TallySchema,
  /** Newest first. */
  recentResults: v.array(
    v.object({ matchId: v.string(), isWin: v.boolean(), games: TallySchema, endedAt: v.string() }),
  ),
});
export type HeadToHead = v.InferOutput<typeof HeadToHeadSchema>;

const MatchHighlightsSchema = v.object({
  /** Whether the match took a rating that is not provisional above all of the user's earlier ones. */
  isBestRating: v.boolean(),
  /** The wins in a row that end with this match. */
  winStreakLength: v.number(),
  /** The user's current rank in their club. */
  clubRank: v.nullable(v.number()),
});
export type MatchHighlights = v.InferOutput<typeof MatchHighlightsSchema>;

export const statisticsContract = {
  get: oc
    .route({ method: 'GET', path: '/v1/me/statistics', summary: 'Get own statistics; beyond 30 days they need Pro' })
    .input(v.object({ period: v.optional(v.picklist(STATISTICS_PERIODS), '30days') }))
    .output(StatisticsSchema),
  getHeadToHead: oc
    .route({
      method: 'GET',
      path: '/v1/me/head-to-head/{opponentId}',
      summary: 'Get own singles results against a player',
    })
    .input(v.object({ opponentId: UuidSchema }))
    .output(HeadToHeadSchema),
  getMatchHighlights: oc
    .route({ method: 'GET', path: '/v1/matches/{matchId}/highlights', summary: 'Get what an own result achieved' })
    .input(v.object({ matchId: UuidSchema }))
    .output(MatchHighlightsSchema),
};

import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { LevelSchema } from './fields';
import { SearchTextSchema } from './text';

/** What any signed-in user may see of a player. */
export const PlayerSummarySchema = v.object({
  userId: v.string(),
  displayName: v.string(),
  level: LevelSchema,
  rating: v.number(),
  ratedMatchCount: v.number(),
  clubName: v.nullable(v.string()),
});
export type PlayerSummary = v.InferOutput<typeof PlayerSummarySchema>;

const PlayerSuggestionsSchema = v.object({
  recentPlayers: v.array(PlayerSummarySchema),
  recentGuestNames: v.array(v.string()),
  clubMembers: v.array(PlayerSummarySchema),
});
export type PlayerSuggestions = v.InferOutput<typeof PlayerSuggestionsSchema>;

export const playersContract = {
  search: oc
    .route({ method: 'GET', path: '/v1/players', summary: 'Find players by the start of any word of their name' })
    .input(v.object({ query: SearchTextSchema }))
    .output(v.object({ players: v.array(PlayerSummarySchema) })),
  listSuggestions: oc
    .route({
      method: 'GET',
      path: '/v1/me/player-suggestions',
      summary: 'List recent opponents, guests and club members',
    })
    .output(PlayerSuggestionsSchema),
};

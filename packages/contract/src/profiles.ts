import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { CoachProfileSchema } from './coaches';
import { UuidSchema } from './fields';
import { PlayerSummarySchema } from './players';

const PlayerProfileSchema = v.object({
  ...PlayerSummarySchema.entries,
  clubId: v.nullable(v.string()),
  regionCode: v.string(),
  /** Null unless the player is listed as a coach. */
  coachProfile: v.nullable(CoachProfileSchema),
});
export type PlayerProfile = v.InferOutput<typeof PlayerProfileSchema>;

export const profilesContract = {
  get: oc
    .route({ method: 'GET', path: '/v1/players/{userId}', summary: 'Get the profile of a player' })
    .input(v.object({ userId: UuidSchema }))
    .output(PlayerProfileSchema),
};

import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { UuidSchema } from './fields';
import { SideSchema } from './matchEvents';

const SideUserIdsSchema = v.pipe(v.array(UuidSchema), v.minLength(1), v.maxLength(2));

const RatingPreviewInputSchema = v.pipe(
  v.object({ sideA: SideUserIdsSchema, sideB: SideUserIdsSchema }),
  v.check(
    ({ sideA, sideB }) => new Set([...sideA, ...sideB]).size === 2 * sideA.length && sideA.length === sideB.length,
    'sideA and sideB must have the same number of distinct userIds',
  ),
);

const RatingOutcomeSchema = v.object({
  userId: v.string(),
  side: SideSchema,
  rating: v.number(),
  ratedMatchCount: v.number(),
  winProbability: v.number(),
  ratingAfterWin: v.number(),
  ratingAfterLoss: v.number(),
});
export type RatingOutcome = v.InferOutput<typeof RatingOutcomeSchema>;

export const ratingsContract = {
  preview: oc
    .route({ method: 'GET', path: '/v1/rating-preview', summary: 'Get the win chance and the rating at stake' })
    .input(RatingPreviewInputSchema)
    .output(v.object({ outcomes: v.array(RatingOutcomeSchema) })),
};

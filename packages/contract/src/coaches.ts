import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { createCursorSchema, UuidSchema } from './fields';
import { PlayerSummarySchema } from './players';
import { createMultilineTextSchema, createSingleLineTextSchema } from './text';
import { CoordinatesSchema } from './venues';

export const COACH_SEARCH_RADIUS_KM = 100;
export const COACH_LIMITS = { bioMaxLength: 500, rateNoteMaxLength: 60, cityNameMaxLength: 100 } as const;

export const SPECIALISATIONS = [
  'serve',
  'receive',
  'footwork',
  'topspin',
  'defence',
  'tactics',
  'doubles',
  'beginners',
  'juniors',
  'para',
] as const;
const SpecialisationSchema = v.picklist(SPECIALISATIONS);
export type Specialisation = v.InferOutput<typeof SpecialisationSchema>;

const CoachLocationInputSchema = v.variant('kind', [
  v.object({
    kind: v.literal('city'),
    name: createSingleLineTextSchema(1, COACH_LIMITS.cityNameMaxLength),
    ...CoordinatesSchema.entries,
  }),
  v.object({ kind: v.literal('venue'), venueId: UuidSchema }),
]);

export const CoachProfileInputSchema = v.object({
  specialisations: v.pipe(
    v.array(SpecialisationSchema),
    v.minLength(1, 'must have at least one entry'),
    v.transform((selected) => SPECIALISATIONS.filter((specialisation) => selected.includes(specialisation))),
  ),
  bio: createMultilineTextSchema(0, COACH_LIMITS.bioMaxLength),
  rateNote: createSingleLineTextSchema(0, COACH_LIMITS.rateNoteMaxLength),
  location: CoachLocationInputSchema,
  isActive: v.boolean(),
});
export type CoachProfileInput = v.InferOutput<typeof CoachProfileInputSchema>;

/** The city or venue that the coach published. `name` and `venueId` are both null once that venue is gone. */
const CoachLocationSchema = v.object({
  name: v.nullable(v.string()),
  venueId: v.nullable(v.string()),
  latitude: v.number(),
  longitude: v.number(),
});

export const CoachProfileSchema = v.object({
  specialisations: v.array(SpecialisationSchema),
  bio: v.string(),
  rateNote: v.string(),
  location: CoachLocationSchema,
  isActive: v.boolean(),
});
export type CoachProfile = v.InferOutput<typeof CoachProfileSchema>;

/** `<distance in metres>_<userId>` of the last coach on the previous page. */
const NearbyCoachesCursorSchema = createCursorSchema(/\d{1,6}(\.\d{1,24})?(e-\d{1,2})?/);

const NearbyCoachesInputSchema = v.object({
  ...CoordinatesSchema.entries,
  specialisation: v.optional(SpecialisationSchema),
  cursor: v.optional(NearbyCoachesCursorSchema),
});
export type NearbyCoachesInput = v.InferOutput<typeof NearbyCoachesInputSchema>;

const NearbyCoachSchema = v.object({
  ...PlayerSummarySchema.entries,
  ...v.pick(CoachProfileSchema, ['specialisations', 'rateNote', 'location']).entries,
});
export type NearbyCoach = v.InferOutput<typeof NearbyCoachSchema>;

const NearbyCoachesPageSchema = v.object({ coaches: v.array(NearbyCoachSchema), nextCursor: v.nullable(v.string()) });
export type NearbyCoachesPage = v.InferOutput<typeof NearbyCoachesPageSchema>;

const OwnCoachProfileSchema = v.object({ coachProfile: v.nullable(CoachProfileSchema) });

export const coachesContract = {
  listNearby: oc
    .route({ method: 'GET', path: '/v1/nearby/coaches', summary: 'List active coaches with Pro, nearest first' })
    .input(NearbyCoachesInputSchema)
    .output(NearbyCoachesPageSchema),
  getOwnProfile: oc
    .route({ method: 'GET', path: '/v1/me/coach-profile', summary: 'Get the coach profile, listed or not' })
    .output(OwnCoachProfileSchema),
  saveProfile: oc
    .route({ method: 'PUT', path: '/v1/me/coach-profile', summary: 'Create or replace the coach profile (Pro)' })
    .input(CoachProfileInputSchema)
    .output(OwnCoachProfileSchema),
};

import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { CountryCodeSchema, LanguageSchema, LevelSchema, RegionCodeSchema, TierSchema } from './fields';
import { LIMITS } from './limits';
import { createSingleLineTextSchema } from './text';

const DisplayNameSchema = createSingleLineTextSchema(LIMITS.displayNameMinLength, LIMITS.displayNameMaxLength);

const TimeZoneSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^[A-Za-z][\w+/-]{1,63}$/, 'must be an IANA time zone such as Europe/Berlin'),
);

export const ProfileFieldsSchema = v.object({
  displayName: DisplayNameSchema,
  level: LevelSchema,
  countryCode: CountryCodeSchema,
  regionCode: RegionCodeSchema,
});

const LocaleSettingsSchema = v.object({ language: LanguageSchema, timeZone: TimeZoneSchema });
export type LocaleSettings = v.InferOutput<typeof LocaleSettingsSchema>;

const ProfileInputSchema = v.pipe(
  v.object({ ...ProfileFieldsSchema.entries, ...LocaleSettingsSchema.entries }),
  v.forward(
    v.check((profile) => profile.regionCode.startsWith(profile.countryCode), 'must be a region of countryCode'),
    ['regionCode'],
  ),
);
export type ProfileInput = v.InferOutput<typeof ProfileInputSchema>;

/** The profile fields are null until the user has saved a profile. */
export const CurrentUserSchema = v.object({
  id: v.string(),
  email: v.nullable(v.string()),
  displayName: v.nullable(v.string()),
  level: v.nullable(LevelSchema),
  countryCode: v.nullable(v.string()),
  regionCode: v.nullable(v.string()),
  language: LanguageSchema,
  timeZone: v.string(),
  shareLocation: v.boolean(),
  club: v.nullable(v.object({ id: v.string(), name: v.string() })),
  rating: v.number(),
  ratedMatchCount: v.number(),
  /** The ratings before the latest changes, oldest first, followed by the current rating. */
  recentRatings: v.array(v.number()),
  tier: TierSchema,
  /** Free matches left this month; null when the tier has no limit. */
  remainingMatchCount: v.nullable(v.number()),
  /** The start of next month in `timeZone`. */
  quotaResetsAt: v.string(),
});
export type CurrentUser = v.InferOutput<typeof CurrentUserSchema>;

/** Published on `user:{id}` when a field of `CurrentUser` changed without a request from that user. */
export const CurrentUserUpdatedSchema = v.object({ type: v.literal('currentUserUpdated') });

export const meContract = {
  get: oc.route({ method: 'GET', path: '/v1/me', summary: 'Get the signed-in user' }).output(CurrentUserSchema),
  saveProfile: oc
    .route({ method: 'PUT', path: '/v1/me', summary: 'Create or replace the profile' })
    .input(ProfileInputSchema)
    .output(CurrentUserSchema),
  saveLocale: oc
    .route({ method: 'PUT', path: '/v1/me/locale', summary: 'Set the language and time zone' })
    .input(LocaleSettingsSchema)
    .output(CurrentUserSchema),
};

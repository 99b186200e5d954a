import { MatchSetupSchema, MatchTableSchema, GuestNameSchema, UuidSchema } from '@table-tennis/contract';
import type { Href } from 'expo-router';
import * as v from 'valibot';

const SideSchema = v.pipe(v.array(v.object({ userId: v.nullable(UuidSchema), name: GuestNameSchema })), v.maxLength(2));

const PresetSchema = v.partial(
  v.object({
    ...MatchSetupSchema.entries,
    rated: v.boolean(),
    sideA: SideSchema,
    sideB: SideSchema,
    table: v.nullable(MatchTableSchema),
    conversationId: v.nullable(UuidSchema),
  }),
);

/** What New match is filled in with. Without `sideA`, the user is side A's first player. */
export type NewMatchPreset = v.InferOutput<typeof PresetSchema>;

/** Every way of starting a match leads here, so that the paywall is checked in one screen. */
export function getNewMatchHref(preset: NewMatchPreset): Href {
  return { pathname: '/new-match', params: { preset: JSON.stringify(preset) } };
}

export function parsePreset(text: string | undefined): NewMatchPreset {
  return v.parse(v.fallback(v.pipe(v.string(), v.parseJson(), PresetSchema), {}), text);
}

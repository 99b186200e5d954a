import * as v from 'valibot';

export const LANGUAGES = ['en', 'de', 'fr', 'it', 'es'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof LanguageSchema>;

export const LEVELS = ['casual', 'club', 'competitive'] as const;
export const LevelSchema = v.picklist(LEVELS);
export type Level = v.InferOutput<typeof LevelSchema>;

export const TierSchema = v.picklist(['free', 'plus', 'pro']);
export type Tier = v.InferOutput<typeof TierSchema>;

export const UuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** The source of a regular expression for a lower-case UUID inside a longer value. */
export const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** `<sort key>_<id>` of the last row on the previous page. */
export function createCursorSchema(sortKeyPattern: RegExp): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.regex(new RegExp(`^${sortKeyPattern.source}_${UUID_PATTERN}$`), 'must be a nextCursor of this route'),
  );
}

/** The sort key is a time in milliseconds. */
export const TimeCursorSchema = createCursorSchema(/\d{1,13}/);

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

/** A position in a match's event log or in a conversation. */
export const SeqSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_POSTGRES_INTEGER));

/** An event or device id. Devices choose their own format. */
export const OpaqueIdSchema = v.pipe(
  v.string(),
  v.regex(/^[\w.:-]{1,64}$/, 'must be 1 to 64 letters, digits or _ . : -'),
);

const MAX_TIMESTAMP_MS = Date.parse('2200-01-01T00:00:00Z');

/** An ISO 8601 timestamp from a client, converted to UTC with milliseconds. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => new Date(text)),
  v.check((date) => date.getTime() >= 0 && date.getTime() < MAX_TIMESTAMP_MS, 'must be in the years 1970 to 2199'),
  v.transform((date) => date.toISOString()),
);

/** A number in a query string, where it arrives as text. */
export const QueryNumberSchema = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.trim(), v.nonEmpty(), v.transform(Number))]),
  v.number(),
  v.finite(),
);

export const CountryCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code'),
);

/** An ISO 3166-2 code, or the country code where a country has no regions. */
export const RegionCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^[A-Z]{2}(-[A-Z0-9]{1,3})?$/, 'must be an ISO 3166-2 code such as DE-BY'),
);

export const EmptyResponseSchema = v.object({});

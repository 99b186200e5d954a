export const LIMITS = {
  requestBodyBytes: 256 * 1024,
  eventsPerAppend: 500,
  eventsPerMatch: 2_000,
  /** Counts one creator's uploads in the last 24 hours. */
  newMatchesPerDay: 1_000,
  socketFrameBytes: 16 * 1024,
  /** The largest batch that is appended or delivered over a socket; larger ones use HTTP. */
  eventsPerSocketFrame: 10,
  subscriptionsPerSocket: 128,
  displayNameMinLength: 2,
  displayNameMaxLength: 30,
  searchTextMaxLength: 60,
  pageSize: 30,
} as const;

export const FREE_MATCHES_PER_MONTH = 10;
/** An abandoned match is refunded unless it reached this many points. */
export const POINTS_TO_KEEP_QUOTA_CHARGE = 5;
export const INITIAL_RATING = 1200;
/** A player with fewer rated matches has a provisional rating and no rank. */
export const RATED_MATCHES_TO_RANK = 5;
export const EMAIL_CODE_RESEND_SECONDS = 30;

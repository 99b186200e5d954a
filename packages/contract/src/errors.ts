import { BILLING_ERROR_STATUSES } from './billing';
import { CHAT_ERROR_STATUSES } from './chat';
import { CLUB_ERROR_STATUSES } from './clubs';
import { DISPUTE_ERROR_STATUSES } from './disputes';
import { VENUE_ERROR_STATUSES } from './venues';

/** Every error code of the API, with its HTTP status. 401 and 403 mean that the session is not usable. */
export const ERROR_STATUSES = {
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  TIER_REQUIRED: 402,
  NOT_FOUND: 404,
  SEQ_CONFLICT: 409,
  MATCH_ENDED: 409,
  PROFILE_REQUIRED: 409,
  TABLE_IN_USE: 409,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  INVALID_CODE: 422,
  INVALID_IDENTITY_TOKEN: 422,
  EMAIL_CODE_REQUIRED: 422,
  ACCOUNT_SUSPENDED: 422,
  ADMIN_REQUIRED: 422,
  INVALID_OUTCOME: 422,
  LIMIT_EXCEEDED: 422,
  FEATURE_DISABLED: 422,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_SERVER_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  ...BILLING_ERROR_STATUSES,
  ...CHAT_ERROR_STATUSES,
  ...CLUB_ERROR_STATUSES,
  ...DISPUTE_ERROR_STATUSES,
  ...VENUE_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.keys(ERROR_STATUSES).includes(value);
}

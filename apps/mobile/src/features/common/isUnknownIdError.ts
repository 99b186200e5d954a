import { getErrorCode } from '@table-tennis/client';

/** Whether a lookup failed because its id or code names nothing. A link can also hold a malformed one. */
export function isUnknownIdError(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'NOT_FOUND' || errorCode === 'BAD_REQUEST';
}

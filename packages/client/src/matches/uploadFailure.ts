import type { ErrorCode } from '@table-tennis/contract';
import * as v from 'valibot';
import { getErrorCode, getRetryAfterSeconds, isApiError, type RequestErrorCode } from '../errors';

/** A retry of the same request would fail with the same code. */
const REJECTION_CODES: ErrorCode[] = [
  'BAD_REQUEST',
  'NOT_FOUND',
  'SEQ_CONFLICT',
  'MATCH_ENDED',
  'INVALID_OUTCOME',
  'LIMIT_EXCEEDED',
  'PAYLOAD_TOO_LARGE',
];

const OUTAGE_CODES: RequestErrorCode[] = ['UNREACHABLE', 'SERVICE_UNAVAILABLE', 'TOO_MANY_REQUESTS', 'UNAUTHORIZED'];

/** 'REJECTED' means that retries will not help. The player decides what happens to the match. */
export type UploadErrorCode = RequestErrorCode | 'REJECTED';

export type UploadFailure = {
  code: UploadErrorCode;
  /** Whether the cause is temporary and unrelated to the match's own data. */
  isOutage: boolean;
  failedAtMs: number;
  /** The response's retryAfterSeconds in milliseconds, or 0. */
  retryAfterMs: number;
};

export function createUploadFailure(error: unknown, failedAtMs: number): UploadFailure {
  const code = getErrorCode(error);
  return {
    code: isApiError(error, REJECTION_CODES) ? 'REJECTED' : code,
    isOutage: OUTAGE_CODES.includes(code) && !v.isValiError(error),
    failedAtMs,
    retryAfterMs: (getRetryAfterSeconds(error) ?? 0) * 1_000,
  };
}

/** Uses the absolute time difference, so that a clock that is set back does not extend the delay indefinitely. */
export function getRemainingRetryAfterMs({ failedAtMs, retryAfterMs }: UploadFailure, nowMs: number): number {
  return Math.max(retryAfterMs - Math.abs(nowMs - failedAtMs), 0);
}

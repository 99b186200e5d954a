import { ORPCError } from '@orpc/client';
import { ERROR_STATUSES, isErrorCode, type ErrorCode } from '@table-tennis/contract';
import * as v from 'valibot';

const GATEWAY_STATUSES = [502, 503, 504];

/** 'UNREACHABLE' means that no answer arrived, so the request may or may not have taken effect. */
export type RequestErrorCode = ErrorCode | 'UNREACHABLE';

export function createRequestError(code: ErrorCode, message: string): Error {
  return new ORPCError(code, { status: ERROR_STATUSES[code], message });
}

export function getErrorCode(error: unknown): RequestErrorCode {
  if (!(error instanceof ORPCError)) return 'UNREACHABLE';
  if (error.status === 401 || error.status === 403) return 'UNAUTHORIZED';
  if (isErrorCode(error.code)) return error.code;
  return GATEWAY_STATUSES.includes(error.status) ? 'UNREACHABLE' : 'INTERNAL_SERVER_ERROR';
}

const RateLimitErrorSchema = v.object({ data: v.object({ retryAfterSeconds: v.number() }) });

export function getRetryAfterSeconds(error: unknown): number | null {
  return v.is(RateLimitErrorSchema, error) ? error.data.retryAfterSeconds : null;
}

import { ORPCError } from '@orpc/client';
import { ERROR_STATUSES, isErrorCode, type ErrorCode } from '@table-tennis/contract';
import * as v from 'valibot';

const GATEWAY_STATUSES = [502, 503, 504];

/** 'UNREACHABLE' means that no response arrived, so the request may or may not have taken effect. */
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

// oRPC derives the code of a response in another format from its status, and puts the response in `data`.
const ProxyErrorSchema = v.object({ data: v.object({ status: v.number() }) });

/** Whether the API itself responded with one of `codes`. A proxy's error page with the same status does not count. */
export function isApiError(error: unknown, codes: readonly ErrorCode[]): boolean {
  return codes.some((code) => code === getErrorCode(error)) && !v.is(ProxyErrorSchema, error);
}

const RateLimitErrorSchema = v.object({ data: v.object({ retryAfterSeconds: v.number() }) });

export function getRetryAfterSeconds(error: unknown): number | null {
  return v.is(RateLimitErrorSchema, error) ? error.data.retryAfterSeconds : null;
}

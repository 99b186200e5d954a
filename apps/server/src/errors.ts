import { ORPCError } from '@orpc/server';
import { ERROR_STATUSES, type ErrorCode } from '@table-tennis/contract';

const MAX_REPORTED_ISSUE_COUNT = 3;
const MAX_ISSUE_MESSAGE_LENGTH = 160;

export type ApiError = ORPCError<ErrorCode, unknown>;

type ValidationIssue = { message: string; path?: readonly (PropertyKey | { key: unknown })[] | undefined };

/** `message` is for programmers. Clients choose their own text from `code`. */
export function createApiError(code: ErrorCode, message: string, data?: unknown): ApiError {
  return new ORPCError(code, { status: ERROR_STATUSES[code], message, data });
}

/** Also the error for a resource that exists but is not the caller's. */
export function createNotFoundError(parameterName: string, value: string): ApiError {
  return createApiError('NOT_FOUND', `${parameterName} ${value} was not found`);
}

export function createValidationError(issues: readonly ValidationIssue[]): ApiError {
  const descriptions = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => {
    const path = issue.path?.map((segment) => String(typeof segment === 'object' ? segment.key : segment)).join('.');
    return `${path ?? 'input'}: ${issue.message.slice(0, MAX_ISSUE_MESSAGE_LENGTH)}`;
  });
  return createApiError('BAD_REQUEST', descriptions.join('; '));
}

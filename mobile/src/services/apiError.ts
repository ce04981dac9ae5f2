import type { AxiosError } from 'axios';

import type { ErrorCode, FieldError, Problem } from '../types';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

type ProblemDetails = Partial<Pick<Problem, 'status' | 'detail' | 'errors' | 'retryAfterSeconds'>>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, details: ProblemDetails = {}) {
    super(details.detail ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.errors ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasFieldError(error: unknown, field: string): boolean {
  return error instanceof ApiError && error.fieldErrors.some((fieldError) => fieldError.field === field);
}

export function convertAxiosError(error: AxiosError<Partial<Problem> | undefined>): ApiError {
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  }
  const { status, data: problem } = error.response;
  // A proxy in front of the server answers without a problem body.
  return problem?.code
    ? new ApiError(problem.code, { ...problem, status })
    : new ApiError('service_unavailable', { status });
}

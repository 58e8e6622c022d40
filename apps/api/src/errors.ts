import { PLAN_EXPIRED_MESSAGE } from '@ksg/core';

/** A refusal whose message is written for the person who will read it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const notSignedIn = (): ApiError => new ApiError(401, 'not_signed_in', 'Please sign in.');

export const planExpired = (): ApiError => new ApiError(403, 'plan_expired', PLAN_EXPIRED_MESSAGE);

/** Missing, or not the caller's to see or do. The reply never tells which. */
export const notFound = (message: string = 'We couldn’t find that.', field?: string): ApiError =>
  new ApiError(404, 'not_found', message, field);

export const conflict = (code: string, message: string, field?: string): ApiError =>
  new ApiError(409, code, message, field);

export const invalid = (
  field: string | undefined,
  message: string,
  code: string = 'invalid',
): ApiError => new ApiError(422, code, message, field);

export const slowDown = (message: string): ApiError => new ApiError(429, 'slow_down', message);

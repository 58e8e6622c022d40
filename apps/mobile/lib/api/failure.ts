import type { ApiErrorBody } from '@ksg/core';

/** How every call fails. `offline` means that no answer came, so the call may still have worked. */
export type ApiFailure = ApiErrorBody['error'] & { status: number | 'offline' };

export const isApiFailure = (error: unknown): error is ApiFailure =>
  typeof error === 'object' && error !== null && 'status' in error && 'code' in error;

/** Whether the same call could work a moment later. */
export const isPassing = ({ status }: ApiFailure): boolean =>
  status === 'offline' || status === 429 || status >= 500;

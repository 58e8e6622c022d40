export interface ApiErrorBody {
  error: { code: string; message: string; field?: string };
}

/** What HTTP 403 means, and all that it ever means. */
export const PLAN_EXPIRED_MESSAGE = 'Ask a grown-up to check the family plan.';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ksg/core';

import type { Limit } from '../access/throttle';
import type { Config } from '../config';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The limit by address leaves a classroom a few slips each. */
export function wrongCodeLimits(kind: string, address: string, account?: string): Limit[] {
  const byAddress = { key: `${kind} from ${address}`, most: 100, windowMs: QUARTER_HOUR_MS };
  if (!account) return [byAddress];
  return [
    { key: `${kind} by ${account}`, most: 10, windowMs: QUARTER_HOUR_MS },
    { key: `${kind} today by ${account}`, most: 30, windowMs: DAY_MS },
    byAddress,
  ];
}

/** For calls that send mail or make an account: a minute's worth of requests, in an hour. */
export const newcomerLimit = (config: Config, address: string): Limit => ({
  key: `newcomers from ${address}`,
  most: config.rateLimitPerMinute,
  windowMs: HOUR_MS,
});

export function inboxLimits(email: string): Limit[] {
  // Dots and +tags in the name often lead to the same inbox.
  const inbox = email.replace(/^[^@]*/, (name) => name.replace(/\+.*|\./g, ''));
  return [
    { key: `mail to ${email}`, most: 5, windowMs: QUARTER_HOUR_MS },
    { key: `mail today to ${email}`, most: 20, windowMs: DAY_MS },
    { key: `mail today to inbox ${inbox}`, most: 40, windowMs: DAY_MS },
  ];
}

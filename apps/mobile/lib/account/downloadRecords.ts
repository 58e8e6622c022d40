import { MINUTE_MS, type Day } from '@ksg/core';
import { callApi } from '@/lib/api/client';
import { saveJson } from './saveJson';

/** Goes past the store, whose cache would keep a copy on the device. */
export async function downloadRecords(token: string, user_id: string, today: Day): Promise<void> {
  const request = { url: '/export', params: { user_id }, timeout: 2 * MINUTE_MS };
  const result = await callApi<object>(token, request);
  if (result.error) throw result.error;
  const name = `kids-savings-goal-${today}-${user_id.slice(0, 8)}.json`;
  await saveJson(name, JSON.stringify(result.data, null, 2));
}

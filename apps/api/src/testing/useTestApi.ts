import { onTestFinished } from 'vitest';

import type { Config } from '../config';
import { startTestApi, type TestApi } from './testApi';

/** An API that lasts for the current test. */
export async function useTestApi(config?: Partial<Config>): Promise<TestApi> {
  const api = await startTestApi(config);
  onTestFinished(api.stop);
  return api;
}

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Config } from '../../apps/api/src/config';
import { openDevice, type DeviceOptions } from './device';
import { startServer, type Server } from './server';

export { expect };

interface Faults {
  seen: string[];
  allowed: RegExp[];
  otherHosts: string[];
}

interface Fixtures {
  /** Settings of the API, for `test.use`. */
  apiConfig: Partial<Config>;
  /** This test's own API. Its clock starts at noon on Wednesday 2 June 2027 in New York. */
  api: Server;
  device: (options?: DeviceOptions) => Promise<Page>;
  /** Moves the API and every device forward in time. */
  travel: (ms: number) => Promise<void>;
  /** Lets console errors pass that the test causes on purpose, such as a refused request. */
  allowErrors: (...patterns: RegExp[]) => void;
  faults: Faults;
}

function watchForFaults(
  context: BrowserContext,
  origin: string,
  { seen, otherHosts }: Faults,
): void {
  context.on('console', (message) => {
    if (message.type() === 'error') seen.push(`${message.text()} ${message.location().url}`);
  });
  context.on('weberror', (thrown) => seen.push(`Uncaught ${thrown.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.origin !== origin && url.protocol !== 'data:') otherHosts.push(url.href);
  });
}

/** Every test fails on an unexpected console error, and on a request to any other host. */
export const test = base.extend<Fixtures>({
  apiConfig: [{}, { option: true }],

  api: async ({ apiConfig }, provide) => {
    const server = await startServer(apiConfig);
    await provide(server);
    await server.stop();
  },

  faults: async ({ api: _ }, provide) => provide({ seen: [], allowed: [], otherHosts: [] }),

  allowErrors: ({ faults }, provide) => provide((...patterns) => faults.allowed.push(...patterns)),

  device: async ({ browser, api, faults }, provide) => {
    await provide((options) =>
      openDevice(browser, api, options, (page) =>
        watchForFaults(page.context(), api.origin, faults),
      ),
    );
    const unexpected = faults.seen.filter((text) => !faults.allowed.some((ok) => ok.test(text)));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults.otherHosts, 'Requests to other hosts').toEqual([]);
    expect(unexpected, 'Console errors').toEqual([]);
  },

  page: async ({ device }, provide) => provide(await device({ path: null })),

  travel: ({ browser, api }, provide) =>
    provide(async (ms) => {
      api.state.now += ms;
      for (const { clock } of browser.contexts()) await clock.setSystemTime(api.state.now);
    }),
});

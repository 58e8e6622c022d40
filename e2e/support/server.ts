import { fileURLToPath } from 'node:url';

import type { Config } from '../../apps/api/src/config';
import { webApp } from '../../apps/api/src/hosting/webApp';
import { startTestApi, type TestApi } from '../../apps/api/src/testing/testApi';

export interface Server extends TestApi {
  origin: string;
}

/** Like the clock on a device, this one runs on from wherever it is set. */
function keepRunning(state: TestApi['state']): void {
  let offset = state.now - Date.now();
  Object.defineProperty(state, 'now', {
    get: () => Date.now() + offset,
    set: (now: number) => (offset = now - Date.now()),
  });
}

/** Adds the built web app, listens on a free port and returns the origin. */
export async function serveWebApp(app: TestApi['app']): Promise<string> {
  await app.register(webApp, { root: fileURLToPath(new URL('../../dist/web', import.meta.url)) });
  return app.listen({ host: '127.0.0.1', port: 0 });
}

/** The real API on an empty database. */
export async function startServer(config?: Partial<Config>): Promise<Server> {
  const api = await startTestApi(config);
  keepRunning(api.state);
  const origin = await serveWebApp(api.app);
  return {
    ...api,
    origin,
    stop: () => {
      api.app.server.closeAllConnections();
      return api.stop();
    },
  };
}

import { buildApi } from './api';
import { buildIfStale } from './stale';
import { buildWeb, compressWeb } from './web';

await buildIfStale('web', 'apps/mobile', buildWeb);

// Browser tests run the API from its sources, and need nothing compressed.
if (!process.argv.includes('--quick')) {
  await compressWeb();
  await buildIfStale('main.js', 'apps/api', buildApi);
}

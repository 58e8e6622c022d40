import { readSettings } from './hosting/settings';
import { start } from './hosting/start';

try {
  await start(readSettings(process.env));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

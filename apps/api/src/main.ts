import { exitWith, runCommand } from './hosting/commands';

await runCommand(process.argv.slice(2), process.env).catch(exitWith);

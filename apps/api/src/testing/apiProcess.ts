import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import type { TestReply } from './testApi';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

type Env = Record<string, string>;

interface Launch {
  output: () => string;
  /** The address that it printed, or undefined if it ended first. */
  origin: Promise<string | undefined>;
  status: Promise<number | null>;
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

interface ApiProcess extends Omit<Launch, 'origin'> {
  origin: string;
  call: (path: string, body?: object, headers?: Env) => Promise<Pick<TestReply, 'status' | 'body'>>;
}

/** An empty folder that lasts for the current test. */
export function useFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'ksg-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function launch(args: string[], env: Env): Launch {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: useFolder(), ...env },
  });
  const status = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  const origin = new Promise<string | undefined>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const printed = / is at (\S+)\/app\//.exec(output);
        if (printed) resolve(printed[1]);
      });
    }
    void status.then(() => resolve(undefined));
  });
  const stop: Launch['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return status;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { output: () => output, origin, status, stop };
}

/** Runs the real command to its end. */
export async function runMain(
  args: string[],
  env: Env = {},
): Promise<{ status: number | null; output: string }> {
  const { status, output } = launch(args, env);
  return { status: await status, output: output() };
}

/** The real server in a process of its own, on a free port and the real clock. */
export async function useApiProcess(env: Env = {}): Promise<ApiProcess> {
  const launched = launch([], env);
  const origin = await launched.origin;
  if (!origin) throw new Error(launched.output());
  return {
    ...launched,
    origin,
    call: async (path, body, headers) => {
      const reply = await fetch(origin + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', ...headers },
        body: body && JSON.stringify(body),
      });
      const text = await reply.text();
      return { status: reply.status, body: text && JSON.parse(text) };
    },
  };
}

export const bearer = ({ token }: { token: string }): Env => ({ authorization: `Bearer ${token}` });

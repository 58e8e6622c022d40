import type { Me, User } from '@ksg/core';
import { act, render } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import type { ReactElement } from 'react';
import { SessionProvider } from '@/components/family/SessionProvider';
import { useSession } from '@/hooks/useSession';
import { getSession, openPerson, signInWith, signOut } from '@/lib/session/session';

type Call = { body: unknown; params: unknown; token: string | undefined };
type Reply = [status: number, body?: unknown] | 'offline';
export type Replies = Record<string, Reply | ((call: Call) => Reply | Promise<Reply>)>;

export const refusal = (
  status: number,
  message: string,
  field?: string,
  code = 'refused',
): Reply => [status, { error: { code, message, field } }];

/** Answers the app's calls from a table keyed like `GET /goals`, and returns the calls made. */
export function answerCalls(replies: Replies): (Call & { route: string })[] {
  const calls: (Call & { route: string })[] = [];
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';
  axios.defaults.adapter = async (config) => {
    const call = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    calls.push(call);
    const planned = replies[call.route] ?? 'offline';
    const reply = typeof planned === 'function' ? await planned(call) : planned;
    if (reply === 'offline') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = {
      status: reply[0],
      data: reply[1] ?? '',
      statusText: '',
      headers: {},
      config,
    };
    if (response.status < 400) return response;
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };
  return calls;
}

/** Ava, who is 14, in a family with a plan. */
export function sampleMe(user: Partial<User> = {}): Me {
  const [time_zone, created_at] = ['America/New_York', '2026-01-01T00:00:00.000Z'];
  return {
    user: {
      id: 'ava',
      role: 'kid',
      family_id: 'family',
      display_name: 'Ava',
      birth_year: new Date().getFullYear() - 14,
      status: 'active',
      link_code: null,
      time_zone,
      created_at,
      ...user,
    },
    family: {
      id: 'family',
      time_zone,
      plan_status: 'active',
      trial_ends_at: created_at,
      created_at,
    },
    stats: null,
    badges: [],
  };
}

export async function signEveryoneOut(): Promise<void> {
  for (const person of getSession().people) {
    await openPerson(person);
    await signOut({ tellServer: false });
  }
}

function Guard({ children }: { children: ReactElement }): ReactElement | null {
  return <SessionProvider>{useSession().current && children}</SessionProvider>;
}

/** Renders behind the real session, store and client. `replies` may be changed later. */
export async function renderSignedIn(
  ui: ReactElement,
  replies: Replies = {},
  me: Me = sampleMe(),
): Promise<ReturnType<typeof answerCalls>> {
  replies['GET /me'] ??= [200, me];
  const calls = answerCalls(replies);
  await signEveryoneOut();
  await signInWith({ token: `token-${me.user.id}`, user: me.user });
  render(ui, { wrapper: Guard });
  await act(async () => {});
  return calls;
}

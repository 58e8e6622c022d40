import { everyone, everyoneActive, type AccessRow } from '../testing/accessRow';
import { mailedCode } from '../testing/mailedCode';

export const rows: AccessRow[] = [
  { route: 'GET /auth/options', answers: everyone(200) },
  {
    route: 'POST /auth/code',
    request: ({ owner }) => ({ body: { email: owner.email } }),
    answers: everyone(202),
  },
  {
    route: 'POST /auth/verify',
    request: async ({ api, owner: { email } }) => ({
      body: { email, code: await mailedCode(api, email) },
    }),
    answers: everyone(200),
  },
  {
    route: 'POST /auth/apple',
    request: () => ({ body: { identity_token: 'a', authorization_code: 'b', nonce: 'c' } }),
    answers: everyone(409),
  },
  {
    route: 'POST /auth/kid-start',
    request: () => ({ body: { display_name: 'Eli', birth_year: 2020, time_zone: 'UTC' } }),
    answers: everyone(201),
  },
  {
    route: 'POST /auth/kid-code',
    request: async ({ parent, owner }) => ({
      body: { code: (await parent.post(`/family/kids/${owner.id}/sign-in-code`)).body.code },
    }),
    answers: everyone(200),
  },
  { route: 'POST /auth/sign-out', answers: { ...everyoneActive(204), pendingKid: 204 } },
];

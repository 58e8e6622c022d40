import { everyoneActive, type AccessRow } from '../testing/accessRow';

export const rows: AccessRow[] = [
  { route: 'GET /deletion', answers: everyoneActive(200) },
  {
    route: 'POST /deletion',
    request: () => ({ body: {} }),
    answers: { ...everyoneActive(202), pendingKid: 202 },
  },
  {
    route: 'POST /deletion',
    request: ({ owner }) => ({ body: { user_id: owner.id } }),
    answers: { owner: 202, parent: 202, pendingKid: 404 },
  },
  {
    route: 'POST /deletion',
    request: ({ parent }) => ({ body: { user_id: parent.id } }),
    answers: { parent: 202, pendingKid: 404 },
  },
  {
    route: 'POST /deletion/cancel',
    request: async ({ sibling }) => {
      await sibling.post('/deletion', {});
      return { body: { user_id: sibling.id } };
    },
    answers: { sibling: 204, parent: 204 },
  },
  { route: 'GET /export', answers: everyoneActive(200) },
  {
    route: 'GET /export',
    request: ({ owner }) => ({ url: `/export?user_id=${owner.id}` }),
    answers: { owner: 200, parent: 200 },
  },
];

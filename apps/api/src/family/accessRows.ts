import { everyoneActive, type AccessRow } from '../testing/accessRow';
import { addFamily } from '../testing/records';

const withLinkCode: AccessRow['request'] = async ({ pendingKid }) => ({
  body: { code: (await pendingKid.post('/link/code')).body.code },
});

const anyParent = { parent: 200, otherParent: 200 };

export const rows: AccessRow[] = [
  { route: 'GET /me', answers: { ...everyoneActive(200), pendingKid: 200 } },
  {
    route: 'PATCH /me',
    request: () => ({ body: { display_name: 'Sam' } }),
    answers: everyoneActive(200),
  },
  { route: 'DELETE /me', answers: { pendingKid: 204, owner: 409, sibling: 409 } },
  { route: 'POST /link/code', answers: { pendingKid: 200, owner: 409, sibling: 409 } },
  { route: 'POST /link/preview', request: withLinkCode, answers: anyParent },
  { route: 'POST /link/approve', request: withLinkCode, answers: anyParent },
  { route: 'POST /link/decline', request: withLinkCode, answers: anyParent },
  { route: 'GET /family', answers: anyParent },
  { route: 'POST /family/parent-code', answers: anyParent },
  {
    route: 'POST /family/join',
    request: async ({ api }) => {
      const { parent } = await addFamily(api);
      return { body: { code: (await parent.post('/family/parent-code')).body.code } };
    },
    // Each has children, whom joining would leave behind.
    answers: { parent: 409, otherParent: 409 },
  },
  {
    route: 'POST /family/kids/:id/sign-in-code',
    request: ({ owner }) => ({ url: `/family/kids/${owner.id}/sign-in-code` }),
    answers: { parent: 200 },
  },
  {
    route: 'POST /family/kids/:id/sign-out',
    request: ({ owner }) => ({ url: `/family/kids/${owner.id}/sign-out` }),
    answers: { parent: 204 },
  },
];

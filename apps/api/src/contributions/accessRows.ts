import { randomUUID } from 'node:crypto';

import type { AccessRow, World } from '../testing/accessRow';
import { entryBody, postEntry } from '../testing/entries';

const ownersEntry = async ({ owner, groupId }: World): Promise<string> =>
  `/contributions/${(await postEntry(owner, groupId, 500)).body.contribution.id}`;

export const rows: AccessRow[] = [
  {
    route: 'POST /contributions',
    request: ({ goalId }) => ({ body: entryBody(goalId, 500) }),
    answers: { owner: 201 },
  },
  {
    route: 'POST /contributions',
    request: ({ goalId }) => ({ body: entryBody(goalId, 500, { kind: 'gift' }) }),
    answers: { parent: 201 },
  },
  {
    route: 'POST /contributions',
    request: ({ groupId }) => ({ body: entryBody(groupId, 500) }),
    answers: { owner: 201, parent: 201, member: 201 },
  },
  {
    route: 'POST /contributions/cancel',
    request: ({ goalId }) => ({ body: entryBody(goalId, 500) }),
    answers: { owner: 200 },
  },
  {
    route: 'POST /contributions/:id/undo',
    request: async (world) => ({ url: `${await ownersEntry(world)}/undo` }),
    answers: { owner: 200, parent: 200 },
  },
  {
    route: 'POST /contributions/:id/fix',
    request: async (world) => ({
      url: `${await ownersEntry(world)}/fix`,
      body: { client_id: randomUUID(), amount_cents: 50 },
    }),
    answers: { owner: 201, parent: 201 },
  },
  {
    route: 'GET /goals/:id/contributions',
    request: ({ groupId }) => ({ url: `/goals/${groupId}/contributions` }),
    answers: { owner: 200, parent: 200, member: 200 },
  },
  { route: 'GET /celebrations', answers: { owner: 200, sibling: 200 } },
  {
    route: 'POST /celebrations/:id/seen',
    request: ({ goalId }) => ({ url: `/celebrations/${goalId}/seen` }),
    answers: { owner: 200, sibling: 200 },
  },
];

import { randomUUID } from 'node:crypto';

import type { NewAssignments } from '@ksg/core';

import type { AccessRow, World } from '../testing/accessRow';

const LESSON = 'saving-decide-once';
const forOwner = ({ owner }: World): NewAssignments => ({ kid_id: owner.id, lesson_ids: [LESSON] });

export const rows: AccessRow[] = [
  { route: 'GET /lessons', answers: { owner: 200, sibling: 200, parent: 200, otherParent: 200 } },
  {
    route: 'POST /lessons/:id/complete',
    request: () => ({ url: `/lessons/${LESSON}/complete`, body: { client_id: randomUUID() } }),
    answers: { owner: 200, sibling: 200 },
  },
  ...['/lessons/progress', '/assignments'].map((path): AccessRow => ({
    route: `GET ${path}`,
    request: ({ owner }) => ({ url: `${path}?kid_id=${owner.id}` }),
    answers: { owner: 200, parent: 200 },
  })),
  {
    route: 'POST /assignments',
    request: (world) => ({ body: forOwner(world) }),
    answers: { parent: 201 },
  },
  {
    route: 'DELETE /assignments/:id',
    request: async (world) => {
      const { body } = await world.parent.post('/assignments', forOwner(world));
      return { url: `/assignments/${body.assignments[0].id}` };
    },
    answers: { parent: 204 },
  },
];

import { newAssignmentsSchema, newCompletionSchema } from '@ksg/core';
import { LESSONS } from '@ksg/lessons';
import Joi from 'joi';

import { requireKid } from '../access/kidAccess';
import { idParams, kidQuery } from '../params';
import { route } from '../route';
import { assignLessons, unassignLesson } from './assignLessons';
import { completeLesson } from './completeLesson';
import { listAssignments, readProgress } from './queries';

const kidsAndParents = { roles: ['kid', 'parent'] } as const;
const parentsWithPlan = { roles: ['parent'], needsPlan: true } as const;

// The same few hundred kilobytes for everyone, so they are written out once.
const CATALOG = Buffer.from(JSON.stringify({ lessons: LESSONS }));

const list = route({
  method: 'GET',
  url: '/lessons',
  summary: 'Every lesson of every band',
  policy: kidsAndParents,
  handle: async ({ reply }) => {
    reply.type('application/json; charset=utf-8');
    return CATALOG;
  },
});

const complete = route({
  method: 'POST',
  url: '/lessons/:id/complete',
  summary: 'Count a finished lesson; a repeated client_id changes nothing',
  policy: { roles: ['kid'] },
  params: Joi.object<{ id: string }>({ id: Joi.string().required() }),
  body: newCompletionSchema,
  handle: ({ ctx, caller, params, body, now }) =>
    ctx.db.write((tx) => completeLesson(tx, caller, params.id, body, now)),
});

const progress = route({
  method: 'GET',
  url: '/lessons/progress',
  summary: 'A kid’s coins, streak, finished lessons and assignments',
  policy: kidsAndParents,
  query: kidQuery,
  handle: async ({ ctx: { db }, caller, query }) =>
    readProgress(db.read, (await requireKid(db.read, caller, query.kid_id)).id),
});

const assignments = route({
  method: 'GET',
  url: '/assignments',
  summary: 'The lessons assigned to a kid, oldest first',
  policy: kidsAndParents,
  query: kidQuery,
  handle: async ({ ctx: { db }, caller, query }) => {
    const kid = await requireKid(db.read, caller, query.kid_id);
    return { assignments: await listAssignments(db.read, kid.id) };
  },
});

const assign = route({
  method: 'POST',
  url: '/assignments',
  summary: 'Assign lessons to a child, and get all of the child’s assignments',
  policy: parentsWithPlan,
  body: newAssignmentsSchema,
  status: 201,
  handle: async ({ ctx, caller, body, now }) => ({
    assignments: await ctx.db.write((tx) => assignLessons(tx, caller, body, now)),
  }),
});

const unassign = route({
  method: 'DELETE',
  url: '/assignments/:id',
  summary: 'Take an assignment back',
  policy: parentsWithPlan,
  params: idParams,
  status: 204,
  handle: ({ ctx, caller, params }) => ctx.db.write((tx) => unassignLesson(tx, caller, params.id)),
});

export const routes = [list, complete, progress, assignments, assign, unassign];

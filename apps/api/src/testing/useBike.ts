import type { Contribution } from '@ksg/core';

import { addFamily, addGoal, type TestFamily, type TestPerson } from './records';
import type { TestApi } from './testApi';
import { useTestApi } from './useTestApi';

interface Bike extends TestFamily {
  api: TestApi;
  goalId: string;
  history: () => Promise<Contribution[]>;
  /** The texts of a parent's notices, in alphabetical order. */
  notices: (parent?: TestPerson) => Promise<string[]>;
}

/** A family in which Ava is saving for a $100 bike. */
export async function useBike(): Promise<Bike> {
  const api = await useTestApi();
  const family = await addFamily(api);
  const goalId = await addGoal(api, family.kid);
  return {
    ...family,
    api,
    goalId,
    history: async () =>
      (await family.kid.get(`/goals/${goalId}/contributions?limit=200`)).body.contributions,
    notices: async (parent = family.parent) => {
      const notices = await api.ctx.db.read
        .selectFrom('notices')
        .select('text')
        .where('parent_id', '=', parent.id)
        .execute();
      return notices.map(({ text }) => text).sort();
    },
  };
}

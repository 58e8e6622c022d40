import { randomUUID } from 'node:crypto';

import type { TestClient, TestReply } from './testApi';

/** The body of a saving, unless `fields` says otherwise. */
export const entryBody = (goal_id: string, amount_cents: number, fields: object = {}): object => ({
  client_id: randomUUID(),
  goal_id,
  kind: 'saving',
  amount_cents,
  ...fields,
});

export const postEntry = (
  author: TestClient,
  goalId: string,
  cents: number,
  fields?: object,
): Promise<TestReply> => author.post('/contributions', entryBody(goalId, cents, fields));

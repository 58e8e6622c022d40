import { randomUUID } from 'node:crypto';

import type { NewCompletion } from '@ksg/core';

import type { TestClient, TestReply } from './testApi';

export const finishLesson = (
  kid: TestClient,
  lessonId: string,
  fields: Partial<NewCompletion> = {},
): Promise<TestReply> =>
  kid.post(`/lessons/${lessonId}/complete`, { client_id: randomUUID(), ...fields });

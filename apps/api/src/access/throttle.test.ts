import { HOUR_MS } from '@ksg/core';
import { expect, test } from 'vitest';

import { useTestApi } from '../testing/useTestApi';
import { limitWrongGuesses } from './throttle';

const limits = [{ key: 'guess:ava', most: 3, windowMs: HOUR_MS }];
const guess = (api, right) =>
  limitWrongGuesses(api.ctx, limits, async () =>
    right ? 'right' : Promise.reject({ status: 'wrong' }),
  ).catch((error) => error.status);

test('parallel wrong guesses stop at the limit until the window ends', async () => {
  const api = await useTestApi();
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => guess(api, false)));
  expect(outcomes.filter((outcome) => outcome === 'wrong')).toHaveLength(3);
  expect(await guess(api, true)).toBe(429);
  api.state.now += HOUR_MS;
  expect(await guess(api, true)).toBe('right');
});

test('right guesses cost nothing', async () => {
  const api = await useTestApi();
  for (let i = 0; i < 6; i++) expect(await guess(api, true)).toBe('right');
});

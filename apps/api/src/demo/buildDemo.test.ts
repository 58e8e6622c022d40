import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../hosting/settings';
import { buildDemo } from './buildDemo';
import { actor } from './story';

async function openDemo(instant) {
  const { app, ctx } = await buildDemo(readSettings({}).config, () => Date.parse(instant));
  onTestFinished(ctx.db.close);
  const { people } = await actor(app)('/demo/people');
  const signIn = async ({ id }) => actor(app, (await actor(app)('/demo/sign-in', { id })).token);
  return { app, people, signIn };
}

test.each(['2027-06-02T16:00:00Z', '2028-01-01T05:30:00Z', '2027-02-25T04:00:00Z'])(
  'on %s the sample family has goals under way, and can still save',
  async (instant) => {
    const { people, signIn } = await openDemo(instant);
    expect(people.map(({ display_name }) => display_name)).toEqual(['Milo', 'Ava', 'Dana']);
    for (const person of people.slice(0, 2)) {
      const kid = await signIn(person);
      const { goals } = await kid('/goals');
      expect(new Set(goals.map((goal) => goal.reveal_step)).size).toBeGreaterThanOrEqual(3);
      expect(await kid('/me')).toMatchObject({
        badges: [{ tier: 'bronze' }],
        family: { plan_status: 'trial' },
      });
    }
  },
);

test('one tap signs in only the sample people', async () => {
  const { app, signIn } = await openDemo('2027-06-02T16:00:00Z');
  const { user } = await actor(app)('/auth/kid-start', {
    display_name: 'Cleo',
    birth_year: 2019,
    time_zone: 'UTC',
  });
  await expect(signIn(user)).rejects.toThrow(/not_found/);
});

test('the sample parent has weekly reports with saves in them', async () => {
  const { people, signIn } = await openDemo('2027-06-02T16:00:00Z');
  const parent = await signIn(people[2]);
  const { reports } = await parent(`/reports?kid_id=${people[0].id}`);
  expect(reports.filter((report) => report.save_count > 0).length).toBeGreaterThanOrEqual(2);
});

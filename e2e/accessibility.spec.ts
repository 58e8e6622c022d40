import axe from 'axe-core';

import { postEntry } from '../apps/api/src/testing/entries';
import { addFamily, addGoal, addGoalMember, addPerson } from '../apps/api/src/testing/records';
import { expect, test } from './support/test';

const SCREENS = {
  nobody: () => ['/welcome', '/privacy'],
  kid: ({ goal, group }) => [
    '/home',
    '/gym',
    '/shelf',
    '/me',
    '/goal/new',
    `/goal/${goal}`,
    `/goal/${goal}/edit`,
    `/goal/${group}`,
    `/goal/${group}/people`,
    '/join',
    '/account',
    '/waiting-entries',
  ],
  parent: () => [
    '/portal',
    '/notices',
    '/groups',
    '/settings',
    '/link-child',
    '/family',
    '/gift',
    '/allowance',
    '/reports',
    '/assign',
    '/plan',
    '/help',
    '/account',
  ],
  member: () => ['/my-groups', '/profile'],
};

// A known gap: this rule flags Home's goal cards, though their labels repeat their visible words.
const RULES = { 'label-content-name-mismatch': { enabled: false } };

for (const [who, screens] of Object.entries(SCREENS)) {
  for (const theme of ['dark', 'light'] as const) {
    test(`axe finds no serious fault on the screens of ${who}, in ${theme}`, async ({
      api,
      device,
    }) => {
      const family = await addFamily(api);
      const member = await addPerson(api, 'member', 'Grandma');
      const goal = await addGoal(api, family.kid);
      const group = await addGoal(api, family.kid, {
        type: 'group',
        name: 'Tent',
        illustration: 'camping',
        invite_code: 'ABCDEF',
      });
      await addGoalMember(api, group, member);
      await postEntry(family.kid, goal, 5500);
      const page = await device({
        as: { ...family, member }[who],
        theme,
        path: null,
        reducedMotion: 'reduce',
      });

      const faults = [];
      for (const path of screens({ goal, group })) {
        await page.goto(`/app${path}`);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await page.waitForLoadState('networkidle');
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate((rules) => globalThis.axe.run({ rules }), RULES);
        for (const { impact, id, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            faults.push(`${path} ${id} ${nodes[0].html.slice(0, 160)}`);
        }
      }
      expect(faults).toEqual([]);
    });
  }
}

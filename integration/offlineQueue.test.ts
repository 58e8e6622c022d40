import { randomUUID } from 'node:crypto';

import { instantOf } from '@ksg/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { useTestApi } from '../apps/api/src/testing/useTestApi';
import { showHistory } from '../apps/mobile/lib/offline/history';
import { entriesIn } from '../apps/mobile/lib/offline/queued';
import { showGoal } from '../apps/mobile/lib/offline/shownGoal';
import { NO_ANSWER, settle, simulatePhone } from './simulatedPhone';

// One phone records cents and the other tens of dollars, so any total shows each phone's share.
const UNITS = [1, 1000];
const shareOf = (cents, unit) => (unit === 1 ? cents % 1000 : cents - (cents % 1000));
const sum = (entries) => entries.reduce((total, entry) => total + entry.amount_cents, 0);

const entryJob = (goal_id, amount_cents, now) => ({
  type: 'entry',
  goalName: 'Bike',
  cancelled: false,
  entry: {
    client_id: randomUUID(),
    goal_id,
    kind: 'saving',
    amount_cents,
    note: null,
    occurred_at: instantOf(now),
  },
});

const shownOn = ({ cache, queue }, goalId) =>
  queue.get().ready && cache.get().goals[goalId]
    ? showGoal(cache.get().goals[goalId], queue.get(), '2027-06-02')
    : undefined;

async function sendAll(phone) {
  void phone.records.sendNow();
  await settle();
  while (phone.requests.length > 0) {
    const request = phone.requests.shift();
    request.answer(await request.arrive());
    await settle();
  }
}

/** A phone, what its user has recorded and not undone, and all that can happen to it. */
async function troubledPhone(api, kid, goalIds, unit) {
  let meant = [];
  let meantBefore = meant;
  const all = [];
  const wrongTotals = [];
  const slowReads = [];
  const strayRequests = [];

  const phone = await simulatePhone(kid, (records) => {
    for (const id of goalIds) {
      const shown = shownOn(records, id);
      const right = [meant, meantBefore].map((list) => sum(list.filter((e) => e.goal_id === id)));
      if (shown && !right.includes(shareOf(shown.total_cents, unit))) {
        wrongTotals.push({ shown: shown.total_cents, right });
      }
    }
  });
  const takeRequest = (pick) => phone.requests.splice(pick % phone.requests.length, 1)[0];

  async function read() {
    const keep = phone.records.cache.expectList('own');
    const { goals } = (await kid.get('/goals')).body;
    return () => keep(goals);
  }

  const acts = {
    async save(pick, taps = 1) {
      const job = entryJob(goalIds[pick % 2], (1 + (pick % 9)) * unit, api.state.now);
      meant = [...meant, job.entry];
      all.push(job);
      await Promise.all(Array.from({ length: taps }, () => phone.records.queue.add(job)));
    },
    doubleTap: (pick) => acts.save(pick, 2),
    async undo(pick) {
      const entry = meant.at(-1 - (pick % 2));
      if (!entry) return;
      meant = meant.filter((other) => other !== entry);
      if (await phone.records.queue.setCancelled(entry.client_id, true)) return;
      await phone.records.keepReply((await kid.post('/contributions/cancel', entry)).body);
    },
    async deliver(pick) {
      const request = takeRequest(pick);
      request?.answer(await request.arrive());
    },
    loseRequest: (pick) => takeRequest(pick)?.answer(NO_ANSWER),
    async loseReply(pick) {
      const request = takeRequest(pick);
      await request?.arrive();
      request?.answer(NO_ANSWER);
    },
    timeOut(pick) {
      const request = takeRequest(pick);
      request?.answer(NO_ANSWER);
      if (request) strayRequests.push(request);
    },
    arriveLate: (pick) => strayRequests[pick % strayRequests.length]?.arrive(),
    async dieWhileStoringReply(pick) {
      phone.writesLeft = pick % 3;
      await acts.deliver(pick);
      await settle();
      await phone.restart();
    },
    restart: () => phone.restart(),
    signOutAndIn: () => phone.restart({ signOut: true }),
    reconnect: () => void phone.records.sendNow(),
    refresh: async () => (await read())(),
    startSlowRefresh: async () => slowReads.push(await read()),
    endSlowRefresh: () => void slowReads.shift()?.(),
  };

  return {
    phone,
    all,
    wrongTotals,
    meant: () => meant,
    async act(name, pick) {
      await acts[name](pick);
      await settle();
      meantBefore = meant;
    },
  };
}

const ACTS = [
  ...['save', 'save', 'save', 'doubleTap', 'undo', 'deliver', 'deliver', 'deliver'],
  ...['loseRequest', 'loseReply', 'loseReply', 'timeOut', 'arriveLate', 'reconnect', 'reconnect'],
  ...['dieWhileStoringReply', 'restart', 'signOutAndIn'],
  ...['refresh', 'refresh', 'startSlowRefresh', 'endSlowRefresh'],
];

test('each entry is stored once and shown once, whatever the network does', async () => {
  const api = await useTestApi();
  const step = fc.tuple(fc.nat(1), fc.constantFrom(...ACTS), fc.nat(99));
  const steps = fc.array(step, { minLength: 30, maxLength: 80, size: 'max' });

  const property = fc.asyncProperty(steps, async (script) => {
    const { kid } = await addFamily(api);
    const goalIds = [await addGoal(api, kid), await addGoal(api, kid)];
    const users = [];
    for (const unit of UNITS) users.push(await troubledPhone(api, kid, goalIds, unit));
    try {
      for (const user of users) await user.act('refresh');
      for (const [who, name, pick] of script) await users[who].act(name, pick);
      for (const { phone } of users) await sendAll(phone);
      for (const user of users) await user.act('refresh');

      for (const id of goalIds) {
        const { contributions } = (await kid.get(`/goals/${id}/contributions?limit=200`)).body;
        const idsOf = (entries) =>
          entries.flatMap((entry) => (entry.goal_id === id ? [entry.client_id] : [])).sort();
        const live = contributions.filter((entry) => !entry.undone_at);
        expect(idsOf(contributions)).toEqual(
          idsOf(users.flatMap(({ all }) => all.map((job) => job.entry))),
        );
        expect(idsOf(live)).toEqual(idsOf(users.flatMap(({ meant }) => meant())));
        expect((await kid.get(`/goals/${id}`)).body.goal.total_cents).toBe(sum(live));
        for (const { phone } of users)
          expect(shownOn(phone.records, id).total_cents).toBe(sum(live));
      }
      for (const { phone, wrongTotals } of users) {
        expect(wrongTotals).toEqual([]);
        expect(phone.records.queue.get().jobs).toEqual([]);
      }
    } finally {
      for (const { phone } of users) void phone.records.close();
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 100, endOnFailure: true });
});

test('an entry whose goal is gone waits, blocks no other, and can move', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const [gone, other] = [await addGoal(api, kid), await addGoal(api, kid)];
  await kid.delete(`/goals/${gone}`);
  const phone = await simulatePhone(kid);
  const { queue } = phone.records;
  await queue.add(entryJob(gone, 500, api.state.now));
  await queue.add(entryJob(other, 200, api.state.now));
  await sendAll(phone);

  expect(queue.get().waits[gone]).toBe('gone');
  expect(shownOn(phone.records, other).total_cents).toBe(200);
  await queue.move(entriesIn(queue.get().jobs)[0], { id: other, name: 'Skates' });
  expect(shownOn(phone.records, other).total_cents).toBe(700);
  await sendAll(phone);
  expect((await kid.get(`/goals/${other}`)).body.goal.total_cents).toBe(700);
  expect(queue.get().jobs).toEqual([]);
});

test('an undo that the API must refuse brings the entry back', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const goalId = await addGoal(api, kid);
  const phone = await simulatePhone(kid);
  const { queue, cache } = phone.records;
  const job = entryJob(goalId, 500, api.state.now);
  await queue.add(job);
  await settle();
  const request = phone.requests.shift();
  await request.arrive();
  request.answer(NO_ANSWER);
  await kid.post('/contributions', {
    ...entryJob(goalId, 300, api.state.now).entry,
    kind: 'take_out',
  });

  await queue.setCancelled(job.entry.client_id, true);
  await sendAll(phone);
  expect(shownOn(phone.records, goalId).total_cents).toBe(200);
  expect(
    showHistory(cache.get().histories[goalId], entriesIn(queue.get().jobs), kid),
  ).toMatchObject([{ amount_cents: 500, undone_at: null }]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { baseApi } from '@/lib/api/baseApi';
import { answerCalls, refusal, sampleMe, signEveryoneOut } from '@/testing/renderSignedIn';
import { choosePin, hasPin, tryPin } from './pin';
import {
  getSession,
  onSignOut,
  openPerson,
  restoreSession,
  saveCacheNow,
  signInWith,
  signOut,
  stepAway,
} from './session';

const { things } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    things: build.query({ query: (name) => `/${name}`, providesTags: ['Notices'] }),
  }),
}).endpoints;

const person = (id, role = 'kid') => ({ token: `token-${id}`, user: sampleMe({ id, role }).user });
const [ava, ben, dana] = [person('ava'), person('ben'), person('dana', 'parent')];
const load = (name) => getSession().store.dispatch(things.initiate(name, { forceRefetch: true }));
const cached = (name) => things.select(name)(getSession().store.getState()).data;

beforeEach(signEveryoneOut);

test('after a restart with no connection, what was seen is there, also if a refresh failed', async () => {
  const replies = { 'GET /bikes': [200, ['red']], 'GET /gone': [200, ['old']] };
  answerCalls(replies);
  await signInWith(ava);
  await Promise.all([load('bikes'), load('gone')]);
  Object.assign(replies, { 'GET /bikes': 'offline', 'GET /gone': refusal(404, 'Gone') });
  await Promise.all([load('bikes'), load('gone')]);
  await saveCacheNow();

  await restoreSession();
  expect([cached('bikes'), cached('gone')]).toEqual([['red'], undefined]);
  replies['GET /bikes'] = [200, ['blue']];
  await load('bikes');
  expect(cached('bikes')).toEqual(['blue']);
});

test('an answer too large to store is left out, and the rest is kept', async () => {
  answerCalls({ 'GET /bikes': [200, ['red']], 'GET /huge': [200, ['x'.repeat(700_000)]] });
  await signInWith(ava);
  await Promise.all([load('bikes'), load('huge')]);
  await saveCacheNow();
  await restoreSession();
  expect([cached('bikes'), cached('huge')]).toEqual([['red'], undefined]);
});

test('a damaged cache is an empty one', async () => {
  await AsyncStorage.setItem('person.ava.cache', '[{"key":');
  await signInWith(ava);
  expect(getSession().current).toEqual(ava);
});

test('a late reply never reaches the next person', async () => {
  const { promise, resolve } = deferred();
  answerCalls({ 'GET /bikes': () => promise });
  await signInWith(ava);
  const late = load('bikes');
  await stepAway();
  await signInWith(ben);
  resolve([200, ['Ava’s']]);
  await late;
  expect(cached('bikes')).toBeUndefined();
});

test('a late 401 signs out only the person whose token it was', async () => {
  const { promise, resolve } = deferred();
  answerCalls({ 'GET /bikes': () => promise });
  await signInWith(ava);
  const late = load('bikes');
  await stepAway();
  await signInWith(ben);
  resolve(refusal(401, 'Please sign in.'));
  await late;
  expect(getSession()).toMatchObject({ people: [ben], current: ben });
});

test('a 401 from a Wi-Fi sign-in page signs nobody out', async () => {
  answerCalls({ 'GET /bikes': [401, '<html>Accept the terms</html>'] });
  await signInWith(ava);
  expect((await load('bikes')).error.status).toBe(502);
  expect(getSession().current).toEqual(ava);
});

test('signing out offline erases that person’s cache and nobody else’s', async () => {
  answerCalls({ 'GET /bikes': [200, ['red']] });
  const erased = jest.fn();
  onSignOut(erased);
  for (const kid of [ben, ava]) {
    await stepAway();
    await signInWith(kid);
    await load('bikes');
    await saveCacheNow();
  }
  await signOut();
  expect(erased.mock.calls).toEqual([['ava']]);
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['people', 'person.ben.cache']);
  await openPerson(ben);
  expect(cached('bikes')).toEqual(['red']);
});

test('a parent reopens by themselves only on a device with no kid', async () => {
  await signInWith(dana);
  await restoreSession();
  expect(getSession().current).toEqual(dana);

  await signInWith(ava);
  await openPerson(dana);
  await restoreSession();
  expect(getSession().current).toBeNull();
});

test('five wrong PINs in a row end it, and signing in again is the way back', async () => {
  await signInWith(dana);
  await choosePin(dana, '2468');
  for (let i = 0; i < 4; i++) await tryPin(dana, '0000');
  expect(await tryPin(dana, '2468')).toEqual({ right: true, triesLeft: 5 });
  for (let i = 0; i < 5; i++) await tryPin(dana, '0000');
  expect(await tryPin(dana, '2468')).toEqual({ right: false, triesLeft: 0 });

  await choosePin(dana, '1357');
  await signInWith({ ...dana, token: 'fresh' });
  expect(await hasPin('dana')).toBe(false);
  expect(getSession().people).toHaveLength(1);
});

function deferred() {
  let resolve;
  const promise = new Promise((done) => (resolve = done));
  return { promise, resolve };
}

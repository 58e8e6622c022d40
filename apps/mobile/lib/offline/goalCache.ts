import type { Contribution, Goal } from '@ksg/core';
import type { Disk } from './disk';
import { mergeEntries } from './history';
import { observable, type Observable } from './observable';
import { takingTurns } from './turns';

/** The list of the person's own goals. A child's list has the child's id as its name. */
export const OWN_LIST = 'own';

const KEPT_ENTRIES = 50;

export interface CacheState {
  ready: boolean;
  goals: Partial<Record<string, Goal>>;
  lists: Partial<Record<string, string[]>>;
  /** The newest entries of each goal that has been opened or saved to. */
  histories: Partial<Record<string, Contribution[]>>;
}

/** Each change resolves once it is on disk, or once the disk has refused it. */
export interface GoalCache extends Observable<CacheState> {
  keepGoal: (goal: Goal) => Promise<void>;
  /** Call before asking for a list, and pass the reply to the function that it returns. */
  expectList: (name: string) => (goals: Goal[]) => Promise<void>;
  forgetGoal: (id: string) => Promise<void>;
  /** Also reads the goal's kept entries from the disk, the first time. */
  keepEntries: (goalId: string, entries: Contribution[]) => Promise<void>;
  /** Later replies are ignored. Resolves when nothing more will be written. */
  close: () => Promise<void>;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

const keyed = (prefix: string, values: Partial<Record<string, object>>): Record<string, object> =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [prefix + key, value ?? {}]));

const without = <Values extends object>(values: Values, keys: string[]): Values =>
  Object.fromEntries(Object.entries(values).filter(([key]) => !keys.includes(key))) as Values;

/** The API's last word on each goal. An older copy never replaces a newer one. */
export function openGoalCache(disk: Disk): GoalCache {
  const [state, set] = observable<CacheState>({
    ready: false,
    goals: {},
    lists: {},
    histories: {},
  });
  const inTurn = takingTurns();
  let closed = false;
  let listEdits = 0;

  // The server has all of this, so a disk that fails costs only the offline copy.
  const change = (task: (before: CacheState) => Promise<unknown>): Promise<void> =>
    inTurn(async () => {
      if (!closed) await task(state.get()).catch(() => undefined);
    });

  async function store(arrived: Goal[], lists: CacheState['lists'], gone: string[]): Promise<void> {
    const before = state.get();
    const newer = arrived.filter((goal) => {
      const known = before.goals[goal.id];
      return !known || (goal.revision >= known.revision && !isSame(goal, known));
    });
    if (newer.length + Object.keys(lists).length + gone.length === 0) return;
    const goals = Object.fromEntries(newer.map((goal) => [goal.id, goal]));
    set({
      goals: without({ ...before.goals, ...goals }, gone),
      lists: { ...before.lists, ...lists },
      histories: without(before.histories, gone),
    });
    await disk.writeCache({ ...keyed('goal:', goals), ...keyed('list:', lists) });
    if (gone.length > 0) {
      await disk.removeFromCache(gone.flatMap((id) => [`goal:${id}`, `history:${id}`]));
    }
  }

  void change(async () => {
    const [goals, lists] = await Promise.all([
      disk.readCache<Goal>('goal:'),
      disk.readCache<string[]>('list:'),
    ]).catch(() => [{}, {}]);
    set({ ready: true, goals, lists });
  });

  return {
    ...state,
    keepGoal: (goal) =>
      change(({ goals, lists: { [OWN_LIST]: own } }) => {
        if (goals[goal.id] || !own || goal.relation === 'parent') return store([goal], {}, []);
        listEdits++;
        return store([goal], { [OWN_LIST]: [goal.id, ...own] }, []);
      }),
    expectList(name) {
      const editsWhenAsked = listEdits;
      return (goals) =>
        change(({ lists: { [name]: known, ...others } }) => {
          const ids = goals.map(({ id }) => id);
          // A goal made or deleted here in the meantime may be missing from the reply, or in it.
          const isStale = known && listEdits !== editsWhenAsked;
          if (isStale || isSame(ids, known)) return store(goals, {}, []);
          const listed = new Set([...ids, ...Object.values(others).flat()]);
          return store(goals, { [name]: ids }, known?.filter((id) => !listed.has(id)) ?? []);
        });
    },
    forgetGoal: (id) =>
      change(({ lists }) => {
        listEdits++;
        const rest = Object.entries(lists).map(([name, ids]) => [
          name,
          ids?.filter((other) => other !== id),
        ]);
        return store([], Object.fromEntries(rest), [id]);
      }),
    keepEntries: (goalId, entries) =>
      change(async ({ histories }) => {
        const key = `history:${goalId}`;
        const known =
          histories[goalId] ??
          (await disk.readCache<Contribution[]>(key).then(
            (found) => found[''] ?? [],
            () => [],
          ));
        const merged = mergeEntries(known, entries).slice(0, KEPT_ENTRIES);
        const changed = !isSame(merged, known);
        if (changed || !histories[goalId]) set({ histories: { ...histories, [goalId]: merged } });
        if (changed) await disk.writeCache({ [key]: merged });
      }),
    close() {
      closed = true;
      return inTurn(async () => undefined);
    },
  };
}

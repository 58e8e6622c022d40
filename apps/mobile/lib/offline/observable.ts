export interface Observable<State> {
  get: () => State;
  subscribe: (listener: () => void) => () => void;
}

/** State that React can read with `useSyncExternalStore`, and the function that changes it. */
export function observable<State extends object>(
  initial: State,
): [Observable<State>, (changes: Partial<State>) => void] {
  let state = initial;
  const listeners = new Set<() => void>();
  return [
    {
      get: () => state,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    (changes) => {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
  ];
}

import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi, type Credentials } from '@/lib/api/baseApi';

/** Features add their slices with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(baseApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Credentials, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Each person has a store of their own, so a late reply cannot land in someone else's cache. */
export function makeStore(credentials?: Credentials): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: credentials as Credentials } }).concat(baseApi.middleware),
    // An answer is drawn in the frame in which it arrives, not the one after.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}

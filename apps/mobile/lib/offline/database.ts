import { openDatabaseAsync } from 'expo-sqlite';
import { withTables, type Sql } from './disk';
import { observable } from './observable';
import { claimDatabase } from './tabLock';

const [tabState, setTabState] = observable({ inAnotherTab: false });
export { tabState };

let database: Promise<Sql> | undefined;

/** Rejects where nothing can be stored, as in some private browser windows. */
export function deviceDatabase(): Promise<Sql> {
  database ??= claimDatabase((inAnotherTab) => setTabState({ inAnotherTab }))
    .then(() => openDatabaseAsync('records.db'))
    .then(withTables);
  return database;
}

import type Sqlite from 'better-sqlite3';

import type { Database, Reader, Tx } from './database';

interface WaitingWrite {
  /** Does the work, and returns how to deliver its result. */
  run: (tx: Tx) => Promise<() => void>;
  fail: (error: unknown) => void;
}

/**
 * Writes that arrive together share one commit, and so one sync to disk. Each has its own savepoint
 * and fails alone, and none is answered before the commit.
 */
export function groupCommits(db: Reader, sqlite: Sqlite.Database): Database['write'] {
  const savepoint = sqlite.prepare('savepoint one_write');
  const rollBack = sqlite.prepare('rollback to one_write');
  const release = sqlite.prepare('release one_write');
  const waiting: WaitingWrite[] = [];

  async function runAlone(tx: Tx, write: WaitingWrite): Promise<() => void> {
    savepoint.run();
    const answer = await write.run(tx).catch((error: unknown) => {
      if (!sqlite.inTransaction) throw error;
      rollBack.run();
      return () => write.fail(error);
    });
    release.run();
    return answer;
  }

  async function commitWaiting(): Promise<void> {
    const writes = waiting.splice(0);
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const write of writes) answers.push(await runAlone(tx, write));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of writes) write.fail(error);
    }
  }

  return (work) =>
    new Promise((resolve, fail) => {
      const run = async (tx: Tx): Promise<() => void> => {
        const result = await work(tx);
        return () => resolve(result);
      };
      if (waiting.push({ run, fail }) === 1) setImmediate(() => void commitWaiting());
    });
}

/** A page that is reloading lets go well within this. */
const PATIENCE_MS = 1500;

/** Only one tab can open the database. Another waits here, and takes over when that one closes. */
export function claimDatabase(onWait: (waiting: boolean) => void): Promise<void> {
  return new Promise((claimed, failed) => {
    navigator.locks
      .request('database', () => {
        clearTimeout(timer);
        onWait(false);
        claimed();
        // The lock is held until the tab closes.
        return new Promise<never>(() => {});
      })
      .catch(failed);
    const timer = setTimeout(() => onWait(true), PATIENCE_MS);
  });
}

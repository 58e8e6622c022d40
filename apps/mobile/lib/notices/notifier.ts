import type { ParentNotice } from '@ksg/core';
import { prepareAlerts } from './deviceAlerts';

const POLL_MS = 10_000;

export interface Notifier {
  /** Asks to show notifications. Notices reach the list whatever the answer. */
  register: () => Promise<void>;
  /** Hands over each new notice once, oldest first. Returns the function that stops it. */
  onReceive: (handler: (notices: ParentNotice[]) => void) => () => void;
}

/** There is no push service, so this asks the API. `load` gives undefined when that fails. */
export function localNotifier(load: () => Promise<ParentNotice[] | undefined>): Notifier {
  return {
    register: prepareAlerts,
    onReceive(handler): () => void {
      // Unset until the first answer: what came while the app was closed is only listed.
      let known: Set<string> | undefined;
      let listening = true;

      async function poll(): Promise<void> {
        const notices = await load();
        if (!notices || !listening) return;
        const fresh = notices.filter(({ id, read_at }) => known && !known.has(id) && !read_at);
        known ??= new Set();
        for (const { id } of notices) known.add(id);
        if (fresh.length > 0) handler(fresh.reverse());
      }

      void poll();
      const timer = setInterval(poll, POLL_MS);
      return () => {
        listening = false;
        clearInterval(timer);
      };
    },
  };
}

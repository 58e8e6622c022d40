import { eraseQueue } from '@/lib/offline/activeRecords';
import { forget, getSession } from '@/lib/session/session';

/** Erases what this device holds of deleted people, their unsent entries included. */
export async function leaveDevice(userIds: string[]): Promise<void> {
  const here = getSession().people.filter(({ user }) => userIds.includes(user.id));
  await Promise.all(here.map(forget));
  for (const id of userIds) await eraseQueue(id);
}

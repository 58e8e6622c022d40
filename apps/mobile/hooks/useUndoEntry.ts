import type { NewEntry } from '@ksg/core';
import { recordsApi, type EntryChange } from '@/lib/api/recordsApi';
import { toast } from '@/lib/toast';
import { useRecords } from './useRecords';
import { useSave } from './useSave';

/** An entry from the history, or one that has only just been sent and whose id is not known. */
type Undoable = { id: string; client_id: string } | NewEntry;

/** Works offline while the entry is still queued. */
export function useUndoEntry(): ReturnType<typeof useSave<Undoable>> {
  const { queue } = useRecords();
  const [changeEntry] = recordsApi.useChangeEntryMutation();
  return useSave(
    async (entry: Undoable) => {
      const change: EntryChange =
        'id' in entry
          ? { url: `/contributions/${entry.id}/undo` }
          : { url: '/contributions/cancel', data: entry };
      if (!(await queue.setCancelled(entry.client_id, true))) await changeEntry(change).unwrap();
      toast.info('Undone. It no longer counts.');
    },
    {
      onFailure: ({ status }) => {
        if (status !== 'offline') return false;
        toast.error('Undoing this needs a connection. You can do it later from the history.');
        return true;
      },
    },
  );
}

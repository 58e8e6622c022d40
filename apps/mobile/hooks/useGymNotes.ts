import { useMemo, useSyncExternalStore } from 'react';
import { notebookOf, type GymNotes } from '@/lib/lessons/gymNotes';
import { useSignIn } from './useSession';

export function useGymNotes(): [GymNotes, (changes: Partial<GymNotes>) => void] {
  const { id } = useSignIn().user;
  const notebook = useMemo(() => notebookOf(id), [id]);
  return [useSyncExternalStore(notebook.subscribe, notebook.get), notebook.note];
}

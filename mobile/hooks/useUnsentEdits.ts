import { useEditQueue } from '@/contexts/QueuedEdits';
import type { QueuedEdit } from '@/services/editQueue';
import { useStore } from '@/utils/store';

/** The edits that the server has not taken yet, oldest first: all of them, or one listing's. */
export function useUnsentEdits(listingId?: string): { edits: QueuedEdit[]; count: number } {
  const all = useStore(useEditQueue().state).edits;
  const edits = listingId === undefined ? all : all.filter((edit) => edit.listingId === listingId);
  return { edits, count: edits.length };
}

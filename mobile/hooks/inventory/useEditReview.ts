import { useEditQueue } from '@/contexts/QueuedEdits';
import type { QueuedEdit } from '@/services/editQueue';
import { toast } from '@/services/toast';

interface EditReview {
  insist: (edit: QueuedEdit) => void;
  discard: (edit: QueuedEdit) => void;
  concede: (listingId: string) => void;
}

/** The member's answers to a waiting edit. Their result shows in the queue; they fail only if the device cannot store it. */
export function useEditReview(): EditReview {
  const queue = useEditQueue();
  const report = (work: Promise<void>): void => void work.catch(toast.failure);
  return {
    insist: (edit) => report(queue.insist(edit)),
    discard: (edit) => report(queue.discard(edit)),
    concede: (listingId) => report(queue.concede(listingId)),
  };
}

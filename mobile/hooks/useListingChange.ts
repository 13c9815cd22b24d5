import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEditQueue } from '@/contexts/QueuedEdits';
import { t } from '@/i18n';
import type { ListingChange, Outcome } from '@/services/editQueue';
import { toast } from '@/services/toast';
import { listingTitle, type NamedListing } from '@/utils/listingText';

interface ListingChangeInput {
  listing: NamedListing & { id: string };
  change: ListingChange;
  /** What to say once the server has taken the change. */
  done: string;
}

/** Changes a listing through the edit queue, and says whether the change was sent or is waiting. */
export function useListingChange(): UseMutationResult<Outcome, Error, ListingChangeInput> {
  const queue = useEditQueue();
  return useMutation({
    mutationFn: ({ listing, change }) => queue.submit({ listingId: listing.id, title: listingTitle(listing), change }),
    onSuccess: ({ status }, { done }) => {
      if (status === 'conflict') toast.error(t('edits.conflict.title'));
      else toast.success(status === 'sent' ? done : t('edits.queued'));
    },
  });
}

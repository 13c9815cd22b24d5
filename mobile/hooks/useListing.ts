import type { ListingDetail } from '@ticket-inventory/core';
import type { CallFailure } from '@/services/api';
import { unsentListings, withUnsentEdits, type ShownListing } from '@/services/editQueue/overlay';
import { findListed } from '@/services/queries/client';
import { useKnownListings } from './inventory/useKnownListings';
import { useRead } from './useRead';
import { useUnsentEdits } from './useUnsentEdits';

interface ListingQuery {
  /** With unsent edits applied. Offline, it may come from this device's copy or from the queue alone. */
  data: ShownListing | undefined;
  /** What only the listing's own answer has. */
  detail: ListingDetail | undefined;
  /** False while its creation is still queued. */
  onServer: boolean;
  error: CallFailure | null;
  refetch: () => unknown;
}

export function useListing(id: string): ListingQuery {
  const { edits } = useUnsentEdits(id);
  const [unsent] = unsentListings(edits);
  const { data: detail, error, refetch } = useRead('readListing', { params: { id } }, { enabled: !unsent });
  const known = useKnownListings(error)?.items.find((row) => row.id === id);
  const saved = error?.status === 404 ? undefined : (known ?? detail ?? findListed('listListings', id));
  const listing = saved ?? unsent;
  return {
    data: listing && withUnsentEdits(listing, edits),
    detail,
    onServer: !unsent,
    error: unsent ? null : error,
    refetch: () => refetch(),
  };
}

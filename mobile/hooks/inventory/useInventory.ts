import { unsentListings, withUnsentEdits, type ShownListing } from '@/services/editQueue/overlay';
import { passesFilters, type ListingFilters } from '@/utils/listingFilters';
import { usePages, type Paged } from '../useRead';
import { useUnsentEdits } from '../useUnsentEdits';
import { useKnownListings } from './useKnownListings';

/** The inventory with unsent edits applied. When the server cannot answer, the filters work on this device's rows. */
export function useInventory(filters: ListingFilters): Paged<ShownListing> {
  const { edits } = useUnsentEdits();
  const list = usePages('listListings', { query: filters }, { keepPrevious: true });
  const known = useKnownListings(list.error);

  const saved = known?.items.filter((row) => passesFilters(row, filters)) ?? list.data;
  const unsent = unsentListings(edits).filter(
    (listing) => passesFilters(listing, filters) && !saved?.some(({ id }) => id === listing.id),
  );
  const rows = saved || unsent.length > 0 ? [...unsent, ...(saved ?? [])] : undefined;
  const data = rows?.map((row) => withUnsentEdits(row, edits));
  if (!known) return { ...list, data };
  return { ...list, data, hasMore: !known.whole && (list.hasMore || !list.data), loadMore: () => {} };
}

import { unsentListings, withUnsentEdits, type ShownListing } from '@/services/editQueue/overlay';
import { passesFilters, type ListingFilters } from '@/utils/listingFilters';
import { usePages, type Paged } from '../useRead';
import { useUnsentEdits } from '../useUnsentEdits';

/** The inventory with unsent edits applied. When the server cannot answer, the filters work on the cached rows. */
export function useInventory(filters: ListingFilters): Paged<ShownListing> {
  const { edits } = useUnsentEdits();
  const list = usePages('listListings', { query: filters }, { keepPrevious: true });
  const cached = usePages('listListings', { query: {} }).data;

  const saved = list.data ?? (list.error ? cached?.filter((row) => passesFilters(row, filters)) : undefined);
  const unsent = unsentListings(edits).filter(
    (listing) => passesFilters(listing, filters) && !saved?.some(({ id }) => id === listing.id),
  );
  const rows = saved || unsent.length > 0 ? [...unsent, ...(saved ?? [])] : undefined;
  return { ...list, data: rows?.map((row) => withUnsentEdits(row, edits)) };
}

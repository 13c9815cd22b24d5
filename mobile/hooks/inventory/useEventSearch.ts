import { useDebounce } from 'use-debounce';
import type { ChosenEvent } from '@/services/editQueue';
import { unsentEvents } from '@/services/editQueue/overlay';
import { mentions } from '@/utils/listingFilters';
import { useRead } from '../useRead';
import { useUnsentEdits } from '../useUnsentEdits';
import { useKnownListings } from './useKnownListings';

export const SEARCH_DELAY_MS = 250;

/** The events that match a search. Without the server, those are the ones this device has seen or made. */
export function useEventSearch(search: string): { events: ChosenEvent[]; loading: boolean } {
  const [q] = useDebounce(search.trim(), SEARCH_DELAY_MS);
  const found = useRead('listEvents', { query: { q: q || undefined } }, { keepPrevious: true });
  const cached = useRead('listEvents', { query: {} }).data?.items ?? [];
  const listed = useKnownListings(found.error)?.items.map((row) => row.event) ?? [];
  const unsent = unsentEvents(useUnsentEdits().edits);

  const local = [...unsent, ...(found.error ? [...cached, ...listed] : [])];
  const matches = [...local.filter((event) => mentions([event.name, event.venue], q)), ...(found.data?.items ?? [])];
  return { events: [...new Map(matches.map((event) => [event.id, event])).values()], loading: found.isPending };
}

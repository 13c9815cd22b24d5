import type { InfiniteData } from '@tanstack/react-query';
import { endpoints, type Barcode, type Listing, type ListingDetail, type Page } from '@ticket-inventory/core';
import { t } from '@/i18n';
import { api, CallFailure } from '../api';
import { absorbWrite, queryClient } from '../queries/client';
import type { QueueStorage } from './storage';
import { versionToSend } from './transitions';
import type { ChosenEvent, QueuedEdit, Refusal } from './types';

const listingRow = endpoints.readListing.answer.omit({ freeSeats: true, marketplaces: true, priceChanges: true });

/** Sends one edit and shows its answer. Resolves to the record that the server saved. */
export async function sendEdit(edit: QueuedEdit, storage: QueueStorage): Promise<Listing | Barcode> {
  const { key, listingId, change } = edit;
  const once = { idempotencyKey: key };
  const params = { id: listingId };

  if (change.kind === 'barcode') {
    const code = await storage.readCode(key);
    if (code === null) throw new CallFailure({ status: 410, code: 'code_lost', message: t('edits.codeLost') });
    const body = { listingId, code, seat: change.seat, format: change.format };
    const barcode = await api.call('addBarcode', { body }, once);
    absorbWrite('addBarcode', barcode);
    return barcode;
  }
  if (change.kind === 'create') {
    await sendEvent(change.event);
    const body = { ...change.fields, id: listingId };
    return show('createListing', await api.call('createListing', { body }, once));
  }
  const version = versionToSend(storage.state.get(), listingId, change.version);
  if (change.kind === 'delete') {
    return show('deleteListing', await api.call('deleteListing', { params, body: { version } }, once));
  }
  await sendEvent(change.event);
  const body = { ...change.fields, version };
  return show('editListing', await api.call('editListing', { params, body }, once));
}

/** What to keep of a failure for review, or null when it is no verdict on the edit, which must then be sent again. */
export function refusalOf(failure: unknown): Refusal | null {
  if (!(failure instanceof CallFailure) || failure.inconclusive || [401, 408, 429].includes(failure.status))
    return null;
  const { status, code, message, fields, current } = failure;
  const theirs = code === 'stale_version' ? listingRow.safeParse(current).data : undefined;
  return { status, code, message, fields, theirs };
}

/** An event's id is also its Idempotency-Key, so that every listing that names a new event can send it. */
async function sendEvent(event: ChosenEvent | undefined): Promise<void> {
  if (!event?.unsent) return;
  const { id, name, venue, venueTimeZone, startsAt, unsent } = event;
  const body = { id, name, venue, venueTimeZone, startsAt, ...unsent };
  await api.call('createEvent', { body }, { idempotencyKey: id }).catch((failure: CallFailure) => {
    // A week after its first use the key has expired, and the event is refused as already there.
    if (failure.code !== 'conflict') throw failure;
  });
}

/** The lists are mended at once: the connection may drop again before they have been refetched. */
function show(call: 'createListing' | 'editListing' | 'deleteListing', answer: ListingDetail): Listing {
  const saved = listingRow.parse(answer);
  const mend = (items: Listing[]): Listing[] =>
    items.flatMap((row) => (row.id !== saved.id ? [row] : call === 'deleteListing' ? [] : [saved]));

  for (const [key, list] of queryClient.getQueriesData<InfiniteData<Page<Listing>>>({ queryKey: ['listListings'] })) {
    if (!list?.pages) continue;
    const unfiltered = JSON.stringify(key[1]) === JSON.stringify({ query: {} });
    const known = list.pages.some((page) => page.items.some((row) => row.id === saved.id));
    const added = call === 'createListing' && unfiltered && !known ? [saved] : [];
    const pages = list.pages.map((page, index) => ({ ...page, items: [...(index ? [] : added), ...mend(page.items)] }));
    // Its other rows are no newer than they were.
    queryClient.setQueryData(key, { ...list, pages }, { updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt });
  }
  absorbWrite(call, answer);
  return saved;
}

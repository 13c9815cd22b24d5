import type { Barcode, Listing } from '@ticket-inventory/core';
import type { ListingChange, QueuedEdit, QueueState, Refusal } from './types';

export const EMPTY_QUEUE: QueueState = { edits: [], ownVersions: [] };

/** The version of a listing that the server has not seen yet. */
export const UNSENT_VERSION = 0;

const REMEMBERED_LISTINGS = 200;

/** The oldest edit whose listing has nothing waiting for review. */
export function nextToSend({ edits }: QueueState): QueuedEdit | undefined {
  const blocked = new Set(edits.filter((edit) => edit.refusal).map((edit) => edit.listingId));
  return edits.find((edit) => !blocked.has(edit.listingId));
}

/** Skips the versions that the member's own edits made, so that a second edit does not conflict with the first. */
export function versionToSend({ ownVersions }: QueueState, listingId: string, seen: number): number {
  const own = ownVersions.find((span) => span.listingId === listingId);
  return own && own.from <= seen && seen < own.to ? own.to : seen;
}

export function withEdit(state: QueueState, edit: QueuedEdit): QueueState {
  return { ...state, edits: [...state.edits, edit] };
}

export function without(state: QueueState, gone: (edit: QueuedEdit) => boolean): QueueState {
  return { ...state, edits: state.edits.filter((edit) => !gone(edit)) };
}

export function afterRefusal(state: QueueState, key: string, refusal: Refusal): QueueState {
  return { ...state, edits: state.edits.map((edit) => (edit.key === key ? { ...edit, refusal } : edit)) };
}

export function afterAnswer(
  state: QueueState,
  { key, listingId, change }: QueuedEdit,
  saved: Listing | Barcode,
): QueueState {
  const { edits } = without(state, (edit) => edit.key === key);
  if (!('version' in saved)) return { ...state, edits };

  const sent = 'version' in change ? versionToSend(state, listingId, change.version) : UNSENT_VERSION;
  const earlier = state.ownVersions.find((span) => span.listingId === listingId);
  const spans = [
    { listingId, from: earlier?.to === sent ? earlier.from : sent, to: saved.version },
    ...state.ownVersions.filter((span) => span !== earlier),
  ];
  const waiting = new Set(edits.map((edit) => edit.listingId));
  const ownVersions = spans.filter((span, index) => index < REMEMBERED_LISTINGS || waiting.has(span.listingId));
  return { edits, ownVersions };
}

/** Nothing that follows a new listing makes sense without it. */
export function afterDiscard(state: QueueState, { key, listingId, change }: QueuedEdit): QueueState {
  return without(state, (edit) => (change.kind === 'create' ? edit.listingId === listingId : edit.key === key));
}

/** Frees a refused edit to be sent again. After a conflict, its listing's edits now apply to the server's copy. */
export function afterInsisting(state: QueueState, refused: QueuedEdit): QueueState {
  const version = refused.refusal?.theirs?.version;
  const edits = state.edits.map((edit): QueuedEdit => {
    if (edit.listingId !== refused.listingId) return edit;
    const rebased = version !== undefined && 'version' in edit.change;
    const change = rebased ? { ...edit.change, version } : edit.change;
    return { ...edit, change, refusal: undefined };
  });
  return { ...state, edits };
}

type FieldChange = Extract<ListingChange, { kind: 'create' | 'edit' }>;

/** Whether a change holds anything that the listing form sets. */
export function isFormChange(change: ListingChange): change is FieldChange {
  return 'fields' in change && !('paused' in change.fields) && !('pricingRuleId' in change.fields);
}

/**
 * Saving the form over a refused save corrects that save, since an edit queued behind it would never be sent.
 * Returns null when there is nothing to correct.
 */
export function afterCorrection(state: QueueState, correction: QueuedEdit): QueueState | null {
  const saves = [...state.edits, correction].flatMap((edit) =>
    edit.listingId === correction.listingId && isFormChange(edit.change) ? [{ edit, change: edit.change }] : [],
  );
  const [first] = saves;
  if (!isFormChange(correction.change) || !first?.edit.refusal || first.edit.refusal.theirs) return null;

  const change = saves.map((save) => save.change).reduce(mergeChanges);
  const merged = new Set(saves.map((save) => save.edit));
  const edits = state.edits.flatMap((edit) => {
    if (edit === first.edit) return [{ ...correction, change }];
    return merged.has(edit) ? [] : [edit];
  });
  return { ...state, edits };
}

function mergeChanges(earlier: FieldChange, later: FieldChange): FieldChange {
  const fields = { ...earlier.fields, ...later.fields };
  return { ...earlier, fields, event: later.event ?? earlier.event } as FieldChange;
}

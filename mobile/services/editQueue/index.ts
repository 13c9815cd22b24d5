import { barcodeIdentity, type Barcode, type Listing } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { t } from '@/i18n';
import type { Store } from '@/utils/store';
import { CallFailure } from '../api';
import { refreshTopics } from '../queries/client';
import { currentSession, online } from '../state';
import { refusalOf, sendEdit } from './send';
import { openQueueStorage } from './storage';
import * as transitions from './transitions';
import type { QueuedEdit, QueueState } from './types';

export type * from './types';

export interface Outcome {
  /** `conflict` means that the edit is kept, and waits for a choice between the two copies. */
  status: 'sent' | 'queued' | 'conflict';
  key: string;
  saved?: Listing | Barcode;
}

export interface EditQueue {
  state: Store<QueueState>;
  /** Stores an edit, then tries to send it. A refusal that comes at once is thrown and leaves nothing queued. */
  submit: (edit: Omit<QueuedEdit, 'key' | 'refusal'>, code?: string) => Promise<Outcome>;
  /** Sends what can be sent, oldest first, and stops at the first edit that gets no verdict. */
  flush: () => Promise<void>;
  /** Sends a refused edit again; after a conflict, over the server's copy. */
  insist: (edit: QueuedEdit) => Promise<void>;
  discard: (edit: QueuedEdit) => Promise<void>;
  /** Gives up every unsent change to a listing's own fields, in favour of the server's copy. */
  concede: (listingId: string) => Promise<void>;
}

const RESEND_MS = 15_000;

export function openEditQueue(userId: string): EditQueue {
  const storage = openQueueStorage(userId);
  const { state, update } = storage;
  const signedIn = (): boolean => currentSession.get()?.member.userId === userId;
  const awaited = new Map<string, Outcome>();
  let sending: Promise<void> = Promise.resolve();

  async function sendAll(): Promise<void> {
    for (;;) {
      const edit = transitions.nextToSend(await update((stored) => stored));
      if (!edit || !online.get() || !signedIn()) return;
      try {
        const saved = await sendEdit(edit, storage);
        if (awaited.has(edit.key)) awaited.set(edit.key, { status: 'sent', key: edit.key, saved });
        // Signing out has erased this user's storage, and it must stay erased.
        if (signedIn()) await update((stored) => transitions.afterAnswer(stored, edit, saved));
      } catch (failure) {
        const refusal = refusalOf(failure);
        if (!refusal || !signedIn()) return;
        await update((stored) => transitions.afterRefusal(stored, edit.key, refusal));
        void refreshTopics(['listings']);
      }
    }
  }

  const flush = (): Promise<void> => (sending = sending.then(sendAll, sendAll));

  async function resolve(change: (stored: QueueState) => QueueState): Promise<void> {
    await update(change);
    await flush();
  }

  async function refuseWaitingTwin(code: string): Promise<void> {
    for (const { key, title, change } of state.get().edits) {
      const waiting = change.kind === 'barcode' ? await storage.readCode(key) : null;
      if (waiting === null || barcodeIdentity(waiting) !== barcodeIdentity(code)) continue;
      const message = t('edits.codeWaiting', { listing: title });
      throw new CallFailure({ status: 409, code: 'duplicate_barcode', message, fields: { code: message } });
    }
  }

  const submit: EditQueue['submit'] = async (draft, code) => {
    const edit = { ...draft, key: randomUUID() };
    if (code !== undefined) {
      await refuseWaitingTwin(code);
      await storage.keepCode(edit.key, code);
    }
    const { key } = edit;
    awaited.set(key, { status: 'queued', key });
    let corrects = false;
    await resolve((stored) => {
      const corrected = transitions.afterCorrection(stored, edit);
      corrects = corrected !== null;
      return corrected ?? transitions.withEdit(stored, edit);
    });

    const outcome = awaited.get(key) ?? { status: 'queued', key };
    awaited.delete(key);
    const left = state.get().edits.find((candidate) => candidate.key === key);
    if (!left?.refusal) return outcome;
    if (left.refusal.theirs) return { status: 'conflict', key };
    // A correction also holds earlier work, which only the member may discard.
    if (!corrects) await resolve((stored) => transitions.afterDiscard(stored, left));
    throw new CallFailure(left.refusal);
  };

  return {
    state,
    submit,
    flush,
    insist: (edit) => resolve((stored) => transitions.afterInsisting(stored, edit)),
    discard: (edit) => resolve((stored) => transitions.afterDiscard(stored, edit)),
    concede: (listingId) =>
      resolve((stored) =>
        transitions.without(stored, (edit) => edit.listingId === listingId && 'version' in edit.change),
      ),
  };
}

/** Sends now, on coming back online, and at intervals in case the server was failing, until the result is called. */
export function keepSending({ flush }: EditQueue): () => void {
  const send = (): void => void flush();
  const unsubscribe = online.subscribe(send);
  const timer = setInterval(send, RESEND_MS);
  send();
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

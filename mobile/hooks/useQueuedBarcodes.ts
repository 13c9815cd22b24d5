import { barcodeEnding, barcodeText, type Barcode } from '@ticket-inventory/core';
import { useEditQueue } from '@/contexts/QueuedEdits';
import { t } from '@/i18n';
import { CallFailure } from '@/services/api';
import { listingTitle } from '@/utils/listingText';
import { useListing } from './useListing';
import { useUnsentEdits } from './useUnsentEdits';

export interface WaitingBarcode {
  key: string;
  seat: number | null;
  codeEnding: string;
  refusal: string | null;
}

interface QueuedBarcodes {
  /** Gives the saved code, or its key in the queue. A code refused at once is thrown, and nothing stays queued. */
  add: (reading: { code: string; seat?: number | null; format?: string }) => Promise<Barcode | { key: string }>;
  waiting: WaitingBarcode[];
  discard: (key: string) => Promise<void>;
}

/** Adds codes to a listing through the edit queue, so that scanning works offline. */
export function useQueuedBarcodes(listingId: string): QueuedBarcodes {
  const queue = useEditQueue();
  const { edits } = useUnsentEdits(listingId);
  const listing = useListing(listingId).data;
  const title = listing ? listingTitle(listing) : t('stock.detail.kind');

  return {
    add: async ({ code: typed, seat = null, format }) => {
      const { data: code, error } = barcodeText.safeParse(typed);
      if (code === undefined) {
        const message = error.issues.map((issue) => issue.message).join(' ');
        throw new CallFailure({ status: 422, code: 'invalid', message, fields: { code: message } });
      }
      const change = { kind: 'barcode', seat, format, codeEnding: barcodeEnding(code) } as const;
      const { key, saved } = await queue.submit({ listingId, title, change }, code);
      return saved && 'codeEnding' in saved ? saved : { key };
    },
    waiting: edits.flatMap(({ key, change, refusal }) =>
      change.kind === 'barcode'
        ? [{ key, seat: change.seat, codeEnding: change.codeEnding, refusal: refusal?.message ?? null }]
        : [],
    ),
    discard: async (key) => {
      const edit = edits.find((candidate) => candidate.key === key);
      if (edit) await queue.discard(edit);
    },
  };
}

import { barcodeText, type Barcode, type CallAnswer } from '@ticket-inventory/core';
import { useRef, useState } from 'react';
import { useQueuedBarcodes } from '@/hooks/useQueuedBarcodes';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { api } from '@/services/api';
import { haptics } from '@/services/haptics';
import { createSightingFilter } from '@/services/scanner/sightings';
import { online } from '@/services/state';
import { amendBarcodes } from './useBarcodes';

/** What became of the last code. */
export interface Receipt {
  taken: boolean;
  title?: string;
  message: string;
  /** The code that can be taken back: a saved one's id, or a waiting one's key. */
  undoable?: Barcode | { key: string };
}

interface IntakeOptions {
  listingId: string;
  /** Null for general admission, and once every seat has a code. */
  seat: number | null;
  /** Looks a code up first, and adds it only if this gives no receipt. */
  onLookedUp?: (match: CallAnswer<'findBarcode'>['match']) => Receipt | null;
  onAdded?: (barcode: Barcode) => void;
}

export interface CodeIntake {
  /** Resolves to whether the typed code was taken. */
  enter: (code: string) => Promise<boolean>;
  /** For each report of the camera. */
  sight: (code: string, format: string) => void;
  undo: () => void;
  busy: boolean;
  receipt: Receipt | null;
}

/** Takes typed and scanned codes one at a time. */
export function useCodeIntake({ listingId, seat, onLookedUp, onAdded }: IntakeOptions): CodeIntake {
  const queue = useQueuedBarcodes(listingId);
  const removal = useWrite('removeBarcode');
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  const [busy, setBusy] = useState(false);
  const working = useRef(false);
  const [isNewTicket] = useState(createSightingFilter);

  const add = async (code: string, format?: string): Promise<Receipt> => {
    const known = onLookedUp?.(await lookUp(code));
    if (known) return known;
    const added = await queue.add({ code, seat, format });
    if ('key' in added) return { taken: true, message: t('barcodes.entry.queued'), undoable: added };
    amendBarcodes(listingId, (codes) => [...codes.filter(({ id }) => id !== added.id), added]);
    onAdded?.(added);
    const message =
      added.seat === null ? t('barcodes.entry.addedAnywhere') : t('barcodes.entry.added', { seat: added.seat });
    return { taken: true, message, undoable: added };
  };

  const remove = async (added: NonNullable<Receipt['undoable']>): Promise<Receipt> => {
    if ('key' in added) await queue.discard(added.key);
    else {
      await removal.mutateAsync({ params: { id: added.id } });
      amendBarcodes(listingId, (codes) => codes.filter(({ id }) => id !== added.id));
    }
    return { taken: true, message: t('barcodes.entry.undone') };
  };

  const attempt = async (step: () => Promise<Receipt>): Promise<boolean> => {
    if (working.current) return false;
    working.current = true;
    setBusy(true);
    const result = await step().catch(({ message }: Error): Receipt => ({ taken: false, message }));
    haptics[result.taken ? 'success' : 'failure']();
    setReceipt(result);
    setBusy(false);
    working.current = false;
    return result.taken;
  };

  // A waiting code that has since been sent is no longer the queue's to take back.
  const undoable = receipt?.undoable;
  const sentSince = undoable && 'key' in undoable && !queue.waiting.some(({ key }) => key === undoable.key);
  return {
    enter: (code) => attempt(() => add(code)),
    sight: (code, format) => void (isNewTicket(code, working.current) && attempt(() => add(code, format))),
    undo: () => void (undoable && attempt(() => remove(undoable))),
    busy,
    receipt: sentSince ? null : receipt,
  };
}

/** With no signal a code counts as unknown: it waits in the queue, and the server judges it later. */
async function lookUp(typed: string): Promise<CallAnswer<'findBarcode'>['match']> {
  const { data: code, error } = barcodeText.safeParse(typed);
  if (code === undefined) throw new Error(error.issues[0]?.message);
  return online.get() ? (await api.call('findBarcode', { body: { code } })).match : null;
}

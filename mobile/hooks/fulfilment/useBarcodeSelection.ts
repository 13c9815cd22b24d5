import { barcodeObstacle, selectionProblem, type Barcode } from '@ticket-inventory/core';
import { useState } from 'react';
import { amendBarcodes } from '@/hooks/barcodes/useBarcodes';
import { useCodeIntake, type CodeIntake } from '@/hooks/barcodes/useCodeIntake';
import { useQueuedBarcodes } from '@/hooks/useQueuedBarcodes';
import { t } from '@/i18n';
import { seatLabel } from '@/utils/barcodeText';
import { seatRows, targetSeat, type SeatRow } from '@/utils/seatRows';
import type { Work } from './useDraft';

export interface BarcodeSelection {
  /** The order's own seats or, for general admission, the codes that it may take. */
  rows: SeatRow[];
  /** The listing's other codes, which cannot be chosen. */
  others: Barcode[];
  selectedIds: string[];
  /** What "select the order's seats" would select. */
  suggested: Barcode[];
  problem: string | null;
  select: (ids: string[]) => void;
  toggle: (id: string) => void;
  target: number | null;
  aimAt: (seat: number) => void;
  intake: CodeIntake;
}

export function useBarcodeSelection({ order, draft, edit }: Work, codes: readonly Barcode[]): BarcodeSelection {
  const { listingId, seats, fulfilment } = order;
  const { waiting } = useQueuedBarcodes(listingId);
  const [chosenSeat, aimAt] = useState<number | null>(null);

  const usableCodes = codes.filter((code) => !barcodeObstacle(order, code));
  const usable = new Set(usableCodes.map(({ id }) => id));
  const rows = seatRows(seats, codes, waiting).filter(
    ({ seat, barcode }) => seat !== null || !barcode || usable.has(barcode.id),
  );
  const inRows = new Set(rows.map(({ id }) => id));
  const target = targetSeat(rows, chosenSeat);
  // A code that was removed, or that a colleague has delivered, drops out of the selection.
  const selectedIds = (draft.barcodeIds ?? fulfilment.barcodeIds).filter((id) => usable.has(id));

  const select = (barcodeIds: string[]): void => edit({ barcodeIds });
  const include = ({ id }: Pick<Barcode, 'id'>): void =>
    edit(({ barcodeIds = fulfilment.barcodeIds }) => ({ barcodeIds: [...new Set([...barcodeIds, id])] }));

  const intake = useCodeIntake({
    listingId,
    seat: target,
    onAdded: include,
    onLookedUp: (match) => {
      if (!match)
        return seats.length > 0 && target === null ? { taken: false, message: t('fulfil.barcodes.stranger') } : null;
      const { barcode, place } = match;
      const elsewhere = t('fulfil.barcodes.elsewhere', { place });
      if (barcode.listingId !== listingId) return { taken: false, message: elsewhere };
      const obstacle = barcodeObstacle(order, barcode);
      if (obstacle) return { taken: false, title: obstacle, message: elsewhere };
      if (!usable.has(barcode.id))
        amendBarcodes(listingId, (known) => [...known.filter(({ id }) => id !== barcode.id), barcode]);
      include(barcode);
      return { taken: true, message: t('fulfil.barcodes.selected', { seat: seatLabel(barcode.seat) }) };
    },
  });

  return {
    rows,
    others: codes.filter(({ id, status }) => !inRows.has(id) && status !== 'retired'),
    selectedIds,
    suggested: usableCodes.slice(0, order.quantity),
    problem: selectionProblem(order, selectedIds, codes),
    select,
    toggle: (id) => (selectedIds.includes(id) ? select(selectedIds.filter((other) => other !== id)) : include({ id })),
    target,
    aimAt,
    intake,
  };
}

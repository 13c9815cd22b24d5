import type { Barcode } from '@ticket-inventory/core';
import type { WaitingBarcode } from '@/hooks/useQueuedBarcodes';

/** One ticket: with its code, with a code that waits to be sent, or with neither. */
export interface SeatRow {
  id: string;
  seat: number | null;
  barcode?: Barcode;
  waiting?: WaitingBarcode;
}

/** A row for each of the seats, then one for each general-admission code. Retired codes have no row. */
export function seatRows(
  seats: readonly number[],
  codes: readonly Barcode[],
  queued: readonly WaitingBarcode[],
): SeatRow[] {
  const filled: SeatRow[] = [
    ...queued.map((waiting) => ({ id: waiting.key, seat: waiting.seat, waiting })),
    ...codes
      .filter(({ status }) => status !== 'retired')
      .map((barcode) => ({ id: barcode.id, seat: barcode.seat, barcode })),
  ];
  const bySeat = new Map(filled.map((row) => [row.seat, row]));
  return [
    ...seats.map((seat) => bySeat.get(seat) ?? { id: `seat-${seat}`, seat }),
    ...filled.filter(({ seat }) => seat === null),
  ];
}

/** The seat that the next code is for: the first without one, starting from the seat that the member chose. */
export function targetSeat(rows: readonly SeatRow[], chosen: number | null): number | null {
  const empty = rows.flatMap(({ seat, barcode, waiting }) => (seat === null || barcode || waiting ? [] : [seat]));
  return empty.find((seat) => seat >= (chosen ?? 0)) ?? empty[0] ?? null;
}

import { barcodeIdentity, cleanBarcode } from '@ticket-inventory/core';

// The camera reports a code again every 300 to 500 ms while it stays in view.
const OUT_OF_VIEW_MS = 1200;

export type SightingFilter = (code: string, busy: boolean) => boolean;

/**
 * Lets through one reading for each ticket held up. Nothing more passes until that code has left the view, so a
 * ticket that prints two different barcodes does not fill two seats.
 */
export function createSightingFilter(): SightingFilter {
  let held: { identity: string; seenAt: number } | null = null;
  return (code, busy) => {
    const identity = barcodeIdentity(cleanBarcode(code));
    const now = performance.now();
    const stillHeld = held !== null && now - held.seenAt < OUT_OF_VIEW_MS;
    if (held?.identity === identity && (stillHeld || busy)) held.seenAt = now;
    if (stillHeld || busy) return false;
    held = { identity, seenAt: now };
    return true;
  };
}

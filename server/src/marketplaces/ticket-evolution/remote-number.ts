/** Our ids start far up, since the seller's other software may number its listings in the same office from 1. */
const FIRST = 2_000_000_000;

export function remoteNumberOf(offerNumber: number): number {
  return FIRST + offerNumber;
}

/** Null for a listing that was made elsewhere. */
export function offerNumberOf(remoteNumber: string | null): number | null {
  const number = Number(remoteNumber) - FIRST;
  return number > 0 && number < FIRST ? number : null;
}

const MAX_BARCODE_LENGTH = 4096;
export const BARCODE_STATUSES = ['unused', 'delivered', 'retired'] as const;
export type BarcodeStatus = (typeof BARCODE_STATUSES)[number];

const GROUP_SEPARATOR = '\u001d';

/** Drops outer white space and the prefix by which a scanner announces GS1-128. Case and leading zeros count. */
export function cleanBarcode(raw: string): string {
  return raw.trim().replace(/^\]C1/, '').trim();
}

export function barcodeProblem(code: string): string | null {
  if (barcodeIdentity(code) === '') return 'Enter or scan a code.';
  if (code.length > MAX_BARCODE_LENGTH) return 'A code can have at most 4,096 characters.';
  if (code.includes('\0')) return 'This code holds a NUL character, which cannot be delivered. Scan it again.';
  if (/^\d(?:[.,]\d+)?e\+\d+$/i.test(code)) {
    return 'A spreadsheet has shortened this number and lost its last digits. Copy the code from the ticket.';
  }
  return null;
}

/** Equal for two readings of one ticket: scanners differ on group separators and on EAN-13's leading zero. */
export function barcodeIdentity(code: string): string {
  const bare = code.replaceAll(GROUP_SEPARATOR, '');
  return /^\d{12}$/.test(bare) && isValidEan(`0${bare}`) ? `0${bare}` : bare;
}

function isValidEan(digits: string): boolean {
  return [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0) % 10 === 0;
}

/** The part of a code that lists may show: never more than half of it. */
export function barcodeEnding(code: string): string {
  const characters = [...code.replaceAll(GROUP_SEPARATOR, '')];
  return characters.slice(characters.length - Math.min(4, Math.floor(characters.length / 2))).join('');
}

interface SeatedCode {
  id: string;
  seat: number | null;
  status: BarcodeStatus;
}

interface BarcodeOrder {
  quantity: number;
  seats: readonly number[];
}

/** Why one of the listing's codes cannot go to this order, or null if it can. */
export function barcodeObstacle(order: BarcodeOrder, { seat, status }: SeatedCode): string | null {
  if (status === 'delivered') return 'This code has already been delivered.';
  if (status === 'retired') return 'This code has been retired.';
  return seat === null || order.seats.includes(seat) ? null : `Seat ${seat} is not part of this order.`;
}

/** Checks a selection against the listing's codes. The count comes first, as it is the commonest slip. */
export function selectionProblem(
  order: BarcodeOrder,
  selectedIds: readonly string[],
  listingCodes: readonly SeatedCode[],
): string | null {
  const { quantity } = order;
  const missing = quantity - selectedIds.length;
  if (missing !== 0) {
    const needs = `This order needs ${quantity} ${quantity === 1 ? 'barcode' : 'barcodes'}`;
    const remedy = missing > 0 ? `Select ${missing} more.` : `Deselect ${-missing}.`;
    return `${needs}, and you selected ${selectedIds.length}. ${remedy}`;
  }
  if (new Set(selectedIds).size < quantity) return 'The same barcode is selected twice.';
  const codesById = new Map(listingCodes.map((code) => [code.id, code]));
  for (const id of selectedIds) {
    const code = codesById.get(id);
    const obstacle = code ? barcodeObstacle(order, code) : 'A selected barcode is not on this order’s listing.';
    if (obstacle) return obstacle;
  }
  return null;
}

import { inArray } from 'drizzle-orm';
import type { Delivery } from '../marketplaces';
import type { Context } from '../platform/context';
import { barcodes, type OrderRow } from '../platform/database/schema';
import { storedAirbillFile } from './airbills';

/** What the marketplace is handed, with its secrets opened. */
export async function deliveryOf({ db, secrets }: Context, order: OrderRow): Promise<Delivery> {
  const { sealedTransferRef, barcodeIds = [], airbill } = order.deliveryInput;
  if (sealedTransferRef) return { method: 'mobile', transferRef: secrets.open(sealedTransferRef) };
  if (airbill)
    return {
      method: 'physical',
      carrier: airbill.carrier,
      tracking: airbill.tracking,
      file: await storedAirbillFile(db, order),
    };
  const codes = await db
    .select()
    .from(barcodes)
    .where(inArray(barcodes.id, barcodeIds))
    .orderBy(barcodes.seat, barcodes.id);
  return {
    method: 'barcode',
    barcodes: codes.map(({ seat, sealedCode }) => ({ seat, code: secrets.open(sealedCode) })),
  };
}

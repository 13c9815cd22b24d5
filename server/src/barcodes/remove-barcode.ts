import { and, eq } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { barcodes } from '../platform/database/schema';
import { conflict } from '../platform/http/refusals';
import { lockListing } from '../stock';
import { ownBarcode } from './read-barcodes';

export async function removeBarcode({ tx }: Unit, accountId: string, id: string): Promise<void> {
  const { listingId } = await ownBarcode(tx, accountId, id);
  await lockListing(tx, accountId, listingId);
  const removed = await tx
    .delete(barcodes)
    .where(and(eq(barcodes.id, id), eq(barcodes.status, 'unused')))
    .returning({ id: barcodes.id });
  if (removed.length > 0) return;
  const { status } = await ownBarcode(tx, accountId, id);
  const remedy = status === 'delivered' ? ' If the ticket was reissued, replace the code.' : '';
  throw conflict('wrong_state', `This code went to a buyer, so it stays on record.${remedy}`);
}

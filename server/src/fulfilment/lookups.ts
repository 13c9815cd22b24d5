import type { CallAnswer } from '@ticket-inventory/core';
import { and, eq, ne } from 'drizzle-orm';
import {
  adapterFor,
  type AirbillFile,
  type MarketplaceAdapter,
  MarketplaceFailure,
  orderRef,
  readConnection,
} from '../marketplaces';
import type { Context } from '../platform/context';
import { type OrderRow, orders } from '../platform/database/schema';
import type { Download } from '../platform/http/handlers';
import { conflict, found } from '../platform/http/refusals';

export async function findReuse(
  { db, secrets }: Context,
  order: OrderRow,
  reference = '',
): Promise<CallAnswer<'findReuse'>> {
  const [other] = await db
    .select({ id: orders.id, externalOrderId: orders.externalOrderId })
    .from(orders)
    .where(
      and(
        eq(orders.referenceHash, secrets.hash(reference)),
        eq(orders.accountId, order.accountId),
        ne(orders.id, order.id),
      ),
    )
    .limit(1);
  return { usedOn: other ?? null };
}

export async function adapterOf(context: Context, order: OrderRow): Promise<MarketplaceAdapter> {
  return adapterFor(context, found(await readConnection(context.db, order.connectionId), 'order'));
}

export async function marketplaceLabelOf(context: Context, order: OrderRow): Promise<AirbillFile | null> {
  try {
    return (await (await adapterOf(context, order)).shippingLabel?.(orderRef(order))) ?? null;
  } catch (error) {
    throw error instanceof MarketplaceFailure ? conflict('conflict', error.message) : error;
  }
}

export function asDownload(file: AirbillFile | null, name: string): Download {
  const { type, content } = found(file, name);
  return { contentType: type, fileName: `${name}.${type === 'image/jpeg' ? 'jpg' : 'pdf'}`, content };
}

import { and, eq } from 'drizzle-orm';
import { type OrderRow, orders } from '../../platform/database/schema';
import type { Link } from '../remote/link';

/** What we hold of a sale, for what the marketplace does not tell. */
export async function knownOrder(
  { context, connection }: Link,
  saleId: string,
): Promise<Pick<OrderRow, 'buyer' | 'history'> | undefined> {
  const [order] = await context.db
    .select({ buyer: orders.buyer, history: orders.history })
    .from(orders)
    .where(and(eq(orders.connectionId, connection.id), eq(orders.externalOrderId, saleId)));
  return order;
}

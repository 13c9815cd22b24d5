import type { Order } from '@ticket-inventory/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../platform/database/database';
import { packed } from '../platform/database/packed';
import { prepared } from '../platform/database/prepared';
import { type OrderRow, orders } from '../platform/database/schema';
import { JsonText } from '../platform/http/json-text';
import { orderView, SHOWN } from './views';

export interface KeptView {
  view: JsonText<Order>;
  id: string;
  createdAt: string;
  queueAt: string;
}

// PostgreSQL changes a row's xmin at every write, so a view kept under it cannot go stale.
export const VERSION = { version: sql<string>`${orders.id} || ':' || ${orders}.xmin` };
export const VERSIONED_ROW = { ...VERSION, order: packed({ ...SHOWN, queueAt: orders.queueAt }) };

const kept = new LRUCache<string, KeptView>({ max: 5000 });
const selectRows = prepared((db) =>
  db
    .select(VERSIONED_ROW)
    .from(orders)
    .where(sql`${orders.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

/** Members refetch the same pages all day, so only changed rows are read. Undefined if one has changed again since. */
export async function viewsOf(db: Db, versions: readonly string[]): Promise<KeptView[] | undefined> {
  const ids = versions.filter((version) => !kept.get(version)).map((version) => version.split(':')[0]);
  if (ids.length > 0) (await selectRows(db, { ids })).forEach(keepView);
  const views = versions.map((version) => kept.peek(version));
  return views.every((view) => view !== undefined) ? views : undefined;
}

export function keepView({
  version,
  order,
}: {
  version: string;
  order: Pick<OrderRow, keyof typeof SHOWN | 'queueAt'>;
}): KeptView {
  const view = orderView(order);
  const { id, createdAt } = view;
  const entry = { view: JsonText.of(view), id, createdAt, queueAt: order.queueAt?.toISOString() ?? '' };
  kept.set(version, entry);
  return entry;
}

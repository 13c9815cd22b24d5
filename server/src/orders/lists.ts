import { DUE_SOON_HOURS, id, instant, type Order, type Page, type Parsed } from '@ticket-inventory/core';
import { addHours } from 'date-fns';
import { and, asc, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { orders, orderSearch } from '../platform/database/schema';
import { JsonText } from '../platform/http/json-text';
import { containing, readCursor, toPage } from '../platform/http/paging';
import { keepView, type KeptView, VERSION, VERSIONED_ROW, viewsOf } from './kept-views';

type Query = Parsed<'listOrders', 'query'>;

const versionsIn = (db: Db) => db.select(VERSION).from(orders).$dynamic();
const rowsIn = (db: Db) => db.select(VERSIONED_ROW).from(orders).$dynamic();
const statements = new Map<string, (db: Db, values: Record<string, unknown>) => Promise<{ version: string }[]>>();
const CURSOR = z.tuple([instant.refine((at) => at >= '0001'), id]);
const value = sql.placeholder;

export async function listOrders(
  { db, now }: Context,
  accountId: string,
  query: Query,
): Promise<JsonText<Page<Order>>> {
  const { state, view, marketplace, q, cursor, limit } = query;
  const [after, afterId] = readCursor(cursor, CURSOR) ?? [];
  const dueBy = addHours(now(), DUE_SOON_HOURS).toISOString();
  const values = {
    accountId,
    state,
    marketplace,
    after,
    afterId,
    dueBy,
    limit: limit + 1,
  };
  const shape = [state, view, !marketplace, !cursor].join();
  const statement = statements.get(shape) ?? prepared((on) => selectPage(versionsIn(on), query));
  // A search is planned for its own words each time.
  if (!q) statements.set(shape, statement);
  const rows = await (q ? selectPage(versionsIn(db), query).execute(values) : statement(db, values));
  const versions = rows.map(({ version }) => version);
  const page = (await viewsOf(db, versions)) ?? (await selectPage(rowsIn(db), query).execute(values)).map(keepView);
  const sortKey = (entry: KeptView): string[] => [isQueue(query) ? entry.queueAt : entry.createdAt, entry.id];
  return JsonText.page(toPage(page, limit, sortKey, (entry) => entry.view));
}

function isQueue({ state, view }: Query): boolean {
  return state === 'new' || state === 'accepted' || view === 'open' || view === 'attention';
}

function selectPage<Select extends PgSelect>(from: Select, query: Query): Select {
  const { state, view, marketplace, q, cursor } = query;
  const queue = isQueue(query);
  const tab = state && !queue && sql`${state === 'cancelled' ? 'rejected' : state}`;
  const [sortColumn, direction, beyond] = queue ? [orders.queueAt, asc, sql`>`] : [orders.createdAt, desc, sql`<`];
  // A tab is a range and part of the order, which only its own index gives. With `=`, the planner may walk every order.
  const sortKey = [...(tab ? [orders.closedTab] : []), sortColumn, orders.id];
  const position = [...(tab ? [tab] : []), value('after'), value('afterId')];
  const filters = [
    queue && isNotNull(orders.queueAt),
    state && (queue || state === 'cancelled') && eq(orders.state, value('state')),
    tab && sql`${orders.closedTab} >= ${tab}`,
    tab && !cursor && sql`${orders.closedTab} <= ${tab}`,
    view === 'attention' && sql`${orders.queueAt} <= ${value('dueBy')}`,
    view === 'unpaid' && sql`${orders.state} = 'completed' and ${orders.payoutId} is null`,
    marketplace && eq(orders.marketplace, value('marketplace')),
    q && matching(q.toLowerCase()),
    cursor && sql`${sortKey} ${beyond} ${position}`,
  ];
  return from
    .where(and(eq(orders.accountId, value('accountId')), ...filters.map((filter) => filter || undefined)))
    .orderBy(...sortKey.map(direction))
    .limit(value('limit'));
}

/** A marketplace's prefix is in all of its orders, so the index is asked only for a number if the search holds one. */
function matching(search: string): SQL {
  const { orderId, words } = orderSearch;
  const indexed = containing(/\d{5,}/.exec(search)?.[0] ?? search);
  return sql`${orders.id} in (
    select ${orderId} from ${orderSearch} where ${words} like ${indexed} and strpos(${words}, ${search}) > 0)`;
}

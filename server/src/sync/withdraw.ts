import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { type ConnectionRow, offers } from '../platform/database/schema';
import { dueOffers } from './due-offers';
import { openLane } from './lane';
import { awaitLease, whileLeased } from './leases';
import { pollOrders } from './polls';
import { recordPushes } from './push-results';
import { delist } from './pushes';

const REQUEST_CUTS = `
  insert into push_requests (offer_id, connection_id, kind, due_at)
  select id, connection_id, 'cut', $2 from offers where connection_id = $1 and state <> 'delisted'`;

/**
 * Delists everything on a marketplace and takes in its last sales, then runs `finish` with whether all of it went.
 * Each listing is left owing a publish, so if `finish` does not end the connection, they go back on sale.
 */
export async function withdrawFrom<Result>(
  context: Context,
  connection: ConnectionRow,
  finish: (delisted: boolean) => Promise<Result>,
): Promise<Result> {
  const { db, now } = context;
  return whileLeased(context, await awaitLease(context, connection.id), async (signal) => {
    await db.run(REQUEST_CUTS, [connection.id, now().toISOString()]);
    const lane = openLane(context, connection, signal);
    let reachable = true;
    while (reachable) {
      const due = await dueOffers(lane, 'cut');
      if (due.length === 0) break;
      const results = await Promise.all(due.map((item) => delist(lane, item)));
      await recordPushes(
        lane,
        'cut',
        results.map((result) => ({ ...result, republish: true })),
      );
      reachable = results.some(({ failure }) => !failure || failure.kind === 'refused');
    }
    if (reachable) await pollOrders(lane);
    const left = await db.$count(offers, and(eq(offers.connectionId, connection.id), ne(offers.state, 'delisted')));
    return finish(left === 0);
  });
}

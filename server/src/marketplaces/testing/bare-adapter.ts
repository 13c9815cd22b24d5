import { randomUUID } from 'node:crypto';
import { cents } from '@ticket-inventory/core';
import { type ConnectionRow, connections, connectionWarnings } from '../../platform/database/schema';
import { eq } from 'drizzle-orm';
import type { MarketplaceAdapter, Offer, OrderRef, Polled } from '../adapter';
import { checkCredentials, liveAdapter } from '../live';
import { must } from './fake-marketplace';
import type { Live, Rig } from './use-fakes';

export interface Bare {
  adapter: MarketplaceAdapter;
  connection: ConnectionRow;
  warnings: () => Promise<string[]>;
}

/** An adapter that only the test calls. Its connection is stored as disconnected, so the workers leave it alone. */
export async function bareAdapter({ server, fakes }: Rig, marketplace: Live): Promise<Bare> {
  const { context } = server;
  const { account } = await (await server.signUp()).call('readProfile');
  const sealedCredentials = await checkCredentials(context, marketplace, fakes[marketplace].newSeller());
  const owner = { id: randomUUID(), accountId: account.id, marketplace };
  const [added] = await context.db
    .insert(connections)
    .values({ ...owner, sealedCredentials, status: 'disconnected', simulated: false })
    .returning();
  const connection = must(added);
  return {
    adapter: liveAdapter(context, connection),
    connection,
    async warnings() {
      const rows = await context.db
        .select()
        .from(connectionWarnings)
        .where(eq(connectionWarnings.connectionId, owner.id));
      return rows.map(({ message }) => message);
    },
  };
}

export function anOffer(fields: Partial<Offer> = {}): Offer {
  const place = { venue: 'Harbor Arena', venueCity: 'New York', venueTimeZone: 'America/New_York' };
  return {
    listingId: randomUUID(),
    number: 1,
    externalId: null,
    event: {
      id: randomUUID(),
      name: 'Winter Classic',
      ...place,
      startsAt: new Date('2098-03-01T00:30Z'),
      externalId: null,
    },
    section: '112',
    row: 'C',
    quantity: 4,
    run: [1, 4],
    split: 'any',
    ticketType: 'mobile',
    price: cents(10_010),
    ...fields,
  };
}

export function orderFor(externalOrderId: string): OrderRef {
  return { externalOrderId, quantity: 2, seats: [1, 2], row: 'C' };
}

/** Every page of one poll. */
export async function wholePoll<Report>(
  poll: ((cursor: string | null) => Promise<Polled<Report>>) | undefined,
  from: string | null = null,
): Promise<Polled<Report>> {
  const page = await must(poll)(from);
  if (!page.more) return page;
  const rest = await wholePoll(poll, page.cursor);
  return { ...rest, reports: [...page.reports, ...rest.reports] };
}

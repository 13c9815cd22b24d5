import { randomBytes } from 'node:crypto';
import type { Marketplace } from '@ticket-inventory/core';
import { and, eq } from 'drizzle-orm';
import { findConnection } from '../connections';
import { simulated } from '../marketplaces';
import { findReported, orderDetailView } from '../orders';
import { takePayout } from '../payouts';
import type { Db } from '../platform/database/database';
import { type ConnectionRow, events } from '../platform/database/schema';
import type { Feature } from '../platform/feature';
import type { Actor } from '../platform/http/handlers';
import { found, notFound } from '../platform/http/refusals';
import { lockListing } from '../stock';
import { sendCancellation, sendCompletion, sendSale } from './sales';

async function scripted(
  db: Db,
  { accountId }: Actor,
  { marketplace }: { marketplace: Marketplace },
): Promise<ConnectionRow> {
  const connection = await findConnection(db, accountId, marketplace);
  return found(connection?.simulated ? connection : undefined, 'simulated marketplace');
}

async function connected(db: Db, actor: Actor, params: { marketplace: Marketplace }): Promise<ConnectionRow> {
  const connection = await scripted(db, actor, params);
  if (connection.status === 'disconnected') throw notFound('simulated marketplace');
  return connection;
}

/** The calls that script a simulated marketplace. What it sends takes the same path as a live one's reports. */
export const simulatorFeature: Feature = {
  handlers: {
    simulateOrder: ({ actor, params, body, commit }) =>
      commit(async (unit) => {
        const [connection, listing] = await Promise.all([
          connected(unit.tx, actor, params),
          lockListing(unit.tx, actor.accountId, body.listingId),
        ]);
        return orderDetailView(unit.secrets, await sendSale(unit, connection, found(listing, 'listing'), body));
      }),
    simulateCancel: ({ actor, params, commit }) =>
      commit(async (unit) => {
        const order = await sendCancellation(unit, await connected(unit.tx, actor, params), params.externalOrderId);
        return order ? orderDetailView(unit.secrets, order) : null;
      }),
    simulateComplete: ({ actor, params, commit }) =>
      commit(async (unit) =>
        orderDetailView(
          unit.secrets,
          await sendCompletion(unit, await connected(unit.tx, actor, params), params.externalOrderId),
        ),
      ),
    simulatePayout: ({ actor, params, body: { amount, externalOrderIds = [] }, commit }) =>
      commit(async (unit) => {
        const externalPayoutId = `SIM-PAY-${randomBytes(4).toString('hex').toUpperCase()}`;
        const report = {
          externalPayoutId,
          amount,
          externalOrderIds,
          adjustments: [],
          receivedAt: unit.now.toISOString().slice(0, 10),
        };
        return takePayout(unit, await connected(unit.tx, actor, params), report);
      }),
    simulateComparable: ({ actor, params, body, commit }) =>
      commit(async ({ tx }) => {
        const { id } = await scripted(tx, actor, params);
        if ((await tx.$count(events, and(eq(events.id, body.eventId), eq(events.accountId, actor.accountId)))) === 0)
          throw notFound('event');
        await simulated.setComparable(tx, id, body);
        return {};
      }),
    setSimulatorBehaviour: ({ actor, params, body, commit }) =>
      commit(async ({ tx }) => {
        await simulated.setBehaviour(tx, (await scripted(tx, actor, params)).id, body);
        return body;
      }),
    readSimulatorBehaviour: async ({ context: { db }, actor, params }) =>
      simulated.behaviourOf(db, (await scripted(db, actor, params)).id),
    readSimulatedListing: async ({ context: { db }, actor, params }) =>
      found(await simulated.offerOf(db, (await scripted(db, actor, params)).id, params.listingId), 'listing'),
    async readSimulatedOrder({ context, actor, params }) {
      const { id } = await scripted(context.db, actor, params);
      found(await findReported(context.db, id, params.externalOrderId), 'order');
      return { deliveries: await simulated.deliveriesOf(context, id, params.externalOrderId) };
    },
  },
};

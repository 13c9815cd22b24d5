import { marketplaceLabel } from '@ticket-inventory/core';
import { adapterFor, type MarketplaceAdapter, MarketplaceFailure } from '../marketplaces';
import type { Context } from '../platform/context';
import type { ConnectionRow } from '../platform/database/schema';

/** One step of work on one connection, by the holder of its lease. */
export interface Lane {
  context: Context;
  connection: ConnectionRow;
  adapter: MarketplaceAdapter;
  /** Aborted on shutdown, or when the lease is lost. */
  signal: AbortSignal;
  /** Whether this step has called the marketplace at all. */
  called: boolean;
  /** What went wrong in this step's calls. */
  failures: MarketplaceFailure[];
}

export function openLane(context: Context, connection: ConnectionRow, signal: AbortSignal): Lane {
  return { context, connection, signal, adapter: adapterFor(context, connection, signal), called: false, failures: [] };
}

/** Makes calls to the marketplace, and answers with their failure if they had one. */
export async function attempt(lane: Lane, calls: () => Promise<unknown>): Promise<MarketplaceFailure | undefined> {
  lane.signal.throwIfAborted();
  lane.called = true;
  try {
    await calls();
    return undefined;
  } catch (error) {
    // Interrupted work is not a failure: it stays due, for the next holder.
    lane.signal.throwIfAborted();
    const failure = error instanceof MarketplaceFailure ? error : unexpected(lane, error);
    lane.failures.push(failure);
    return failure;
  }
}

function unexpected({ context, connection }: Lane, err: unknown): MarketplaceFailure {
  context.log.error({ err }, 'A marketplace call broke');
  return new MarketplaceFailure(
    'outage',
    `The call to ${marketplaceLabel(connection.marketplace, connection.simulated)} did not finish.`,
  );
}

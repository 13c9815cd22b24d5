import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { adapterFor, type Comparable, MarketplaceFailure } from '../marketplaces';
import type { Context } from '../platform/context';
import type { ConnectionRow, EventRow } from '../platform/database/schema';
import { offeredEvent } from '../stock';

const CALL_PATIENCE_MS = 8000;
const RUN_PATIENCE_MS = 120_000;

/**
 * One marketplace's competing prices by event id, leaving out each event that it gave no answer for. It is null for a
 * marketplace that never reports any. After one outage the rest are not asked for, as each would wait as long.
 */
export async function askMarketplace(
  context: Context,
  connection: ConnectionRow,
  events: readonly EventRow[],
): Promise<Map<string, Comparable[]> | null> {
  const adapter = adapterFor(context, connection);
  const ask = adapter.comparables?.bind(adapter);
  if (!ask) return null;
  const answers = new Map<string, Comparable[]>();
  const giveUpAt = performance.now() + RUN_PATIENCE_MS;
  let down = false;
  const askAbout = async (event: EventRow): Promise<void> => {
    if (down || performance.now() > giveUpAt) return;
    try {
      answers.set(event.id, await inTime(ask(offeredEvent(event, connection.marketplace))));
    } catch (err) {
      if (!(err instanceof MarketplaceFailure)) context.log.warn({ err }, 'Could not read comparable prices');
      down ||= !(err instanceof MarketplaceFailure && err.kind === 'refused');
    }
  };
  const limit = pLimit(adapter.concurrency);
  await Promise.all(events.map((event) => limit(askAbout, event)));
  return answers;
}

async function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  const settled = new AbortController();
  const overdue = setTimeout(CALL_PATIENCE_MS, undefined, { signal: settled.signal }).then(() => {
    throw new MarketplaceFailure('outage', 'The marketplace did not answer in time.');
  });
  try {
    return await Promise.race([call, overdue]);
  } finally {
    // Giving a reason spares building an error, with its stack, for each of thousands of calls.
    settled.abort('settled');
  }
}

import { type Analytics, cents, moneyText, type Parsed, sumCents } from '@ticket-inventory/core';
import { secondsInDay } from 'date-fns/constants';
import type { Db } from '../platform/database/database';
import { periodOf } from './period';
import { eventNames, type SalesGroup, salesGroups, stillUnsold } from './sales-queries';

export async function readAnalytics(
  db: Db,
  accountId: string,
  range: Parsed<'readAnalytics', 'query'>,
): Promise<Analytics> {
  const period = periodOf(range);
  const [groups, unsold] = await Promise.all([salesGroups(db, accountId, period), stillUnsold(db, accountId, period)]);
  const marketplaces = groups.filter(({ marketplace }) => marketplace !== null);
  const names = await eventNames(
    db,
    groups.flatMap(({ eventId }) => eventId ?? []),
  );
  const totals = totalsOf(marketplaces);
  const ticketSeconds = marketplaces.reduce((sum, group) => sum + group.ticketSeconds, 0);
  return {
    ...totals,
    sellThroughPercent: toOneDecimal(100 * totals.ticketsSold, totals.ticketsSold + unsold),
    averageDaysToSell: toOneDecimal(ticketSeconds / secondsInDay, totals.ticketsSold),
    simulated: marketplaces.some(({ simulated }) => simulated),
    byMarketplace: groups.flatMap((group) =>
      group.marketplace ? { marketplace: group.marketplace, ...totalsOf([group]) } : [],
    ),
    byEvent: groups.flatMap((group) =>
      group.eventId ? { eventId: group.eventId, name: names.get(group.eventId) ?? '', ...totalsOf([group]) } : [],
    ),
  };
}

function totalsOf(groups: readonly SalesGroup[]): Pick<Analytics, 'revenue' | 'profit' | 'ticketsSold'> {
  const revenue = sumCents(groups.map((group) => group.revenue));
  const cost = sumCents(groups.map((group) => group.cost));
  return {
    revenue: moneyText(revenue),
    profit: moneyText(cents(revenue - cost)),
    ticketsSold: groups.reduce((sum, group) => sum + group.ticketsSold, 0),
  };
}

function toOneDecimal(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : Math.round((10 * numerator) / denominator) / 10;
}

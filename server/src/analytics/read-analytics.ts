import { type Analytics, cents, moneyText, type Parsed, sumCents } from '@ticket-inventory/core';
import { secondsInDay } from 'date-fns/constants';
import type { Db } from '../platform/database/database';
import { periodOf } from './period';
import { type Sales, salesByEvent, salesByMarketplace, stillUnsold } from './sales-queries';

export async function readAnalytics(
  db: Db,
  accountId: string,
  range: Parsed<'readAnalytics', 'query'>,
): Promise<Analytics> {
  const period = periodOf(range);
  const [marketplaces, events, unsold] = await Promise.all([
    salesByMarketplace(db, accountId, period),
    salesByEvent(db, accountId, period),
    stillUnsold(db, accountId, period),
  ]);
  const totals = totalsOf(marketplaces);
  const ticketSeconds = marketplaces.reduce((sum, group) => sum + group.ticketSeconds, 0);
  return {
    ...totals,
    sellThroughPercent: toOneDecimal(100 * totals.ticketsSold, totals.ticketsSold + unsold),
    averageDaysToSell: toOneDecimal(ticketSeconds / secondsInDay, totals.ticketsSold),
    simulated: marketplaces.some(({ simulated }) => simulated),
    byMarketplace: marketplaces.map((sales) => ({ marketplace: sales.marketplace, ...totalsOf([sales]) })),
    byEvent: events.map((sales) => ({ eventId: sales.eventId, name: sales.name, ...totalsOf([sales]) })),
  };
}

function totalsOf(groups: readonly Sales[]): Pick<Analytics, 'revenue' | 'profit' | 'ticketsSold'> {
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

import { type Analytics, cents, moneyText, type Parsed, sumCents } from '@ticket-inventory/core';
import { secondsInDay } from 'date-fns/constants';
import type { Db } from '../platform/database/database';
import { periodOf } from './period';
import { type Sales, salesIn, stillUnsold } from './sales-queries';

export async function readAnalytics(
  db: Db,
  accountId: string,
  range: Parsed<'readAnalytics', 'query'>,
): Promise<Analytics> {
  const period = periodOf(range);
  const [sales, unsold] = await Promise.all([salesIn(db, accountId, period), stillUnsold(db, accountId, period)]);
  const totals = totalsOf(sales);
  const ticketSeconds = sales.reduce((sum, group) => sum + group.ticketSeconds, 0);
  return {
    ...totals,
    sellThroughPercent: toOneDecimal(100 * totals.ticketsSold, totals.ticketsSold + unsold),
    averageDaysToSell: toOneDecimal(ticketSeconds / secondsInDay, totals.ticketsSold),
    simulated: sales.some(({ simulated }) => simulated),
    byMarketplace: ranked(sales, 'marketplace').map((own) => ({ marketplace: own[0].marketplace, ...totalsOf(own) })),
    byEvent: ranked(sales, 'eventId').map((own) => ({
      eventId: own[0].eventId,
      name: own[0].eventName,
      ...totalsOf(own),
    })),
  };
}

/** The sales in groups that share a key, highest revenue first. */
function ranked(sales: readonly Sales[], key: 'marketplace' | 'eventId'): [Sales, ...Sales[]][] {
  const groups = new Map<string, [Sales, ...Sales[]]>();
  for (const each of sales) {
    const group = groups.get(each[key]);
    if (group) group.push(each);
    else groups.set(each[key], [each]);
  }
  return [...groups.values()]
    .map((own) => ({ own, revenue: sumCents(own.map(({ revenue }) => revenue)) }))
    .sort((a, b) => b.revenue - a.revenue || (a.own[0][key] < b.own[0][key] ? -1 : 1))
    .map(({ own }) => own);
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

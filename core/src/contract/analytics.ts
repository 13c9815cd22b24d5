import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { dayInput, id, marketplaceId, money, optionalText } from './fields';

const totals = z.object({ revenue: money, profit: money, ticketsSold: z.int() });

const analytics = totals.extend({
  /**
   * Sold ÷ (sold + still unsold). Still unsold are the tickets available now, paused ones too, in listings that existed
   * by the range's end and whose event had not started before the range began.
   */
  sellThroughPercent: z.number().nullable(),
  averageDaysToSell: z.number().nullable(),
  /** The figures count simulated sales. */
  simulated: z.boolean(),
  byMarketplace: z.array(totals.extend({ marketplace: marketplaceId })),
  /** Highest revenue first. */
  byEvent: z.array(totals.extend({ eventId: id, name: z.string() })),
});
export type Analytics = z.infer<typeof analytics>;

export const analyticsEndpoints = {
  readAnalytics: {
    method: 'GET',
    path: '/analytics',
    summary: 'Sales figures for a range of days, both included, in a time zone (UTC by default)',
    access: 'member',
    query: z.object({ from: dayInput, to: dayInput, timeZone: optionalText(64).default('UTC') }),
    answer: analytics,
  },
} as const satisfies Record<string, Endpoint>;

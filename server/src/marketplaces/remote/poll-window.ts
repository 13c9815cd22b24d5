import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { Polled } from '../adapter';
import { nullIfRefused } from './api';

const cursorShape = z.object({
  since: z.iso.datetime(),
  /** Set between the pages of one pass. */
  pass: z.object({ page: z.string(), startedAt: z.iso.datetime() }).optional(),
  secondPass: z.boolean().optional(),
});
type Cursor = z.infer<typeof cursorShape>;

export interface WindowPage<Report> {
  reports: Report[];
  nextPage: string | null;
  /** When the marketplace answered, by its own clock. */
  at: Date;
}

export interface PollWindow<Report> {
  now: Date;
  /** How far each pass reaches back into the last, for records that show up late. */
  overlapMs: number;
  readPage(since: Date, page: string | undefined): Promise<WindowPage<Report>>;
}

/** Reads one page of what changed since the last whole pass. A new connection starts a day back. */
export async function pollWindow<Report>(stored: string | null, window: PollWindow<Report>): Promise<Polled<Report>> {
  const cursor: Cursor = stored
    ? cursorShape.parse(JSON.parse(stored))
    : { since: new Date(window.now.getTime() - millisecondsInDay).toISOString() };
  const reading = window.readPage(new Date(cursor.since), cursor.pass?.page);
  // A stored page link can expire, and then the pass starts again at the next poll.
  const page = await (cursor.pass ? reading.catch(nullIfRefused) : reading);
  if (!page) return { reports: [], cursor: JSON.stringify({ since: cursor.since }), more: false };
  const next = cursorAfter(cursor, page, window.overlapMs);
  return { reports: page.reports, cursor: JSON.stringify(next), more: next.pass !== undefined };
}

function cursorAfter(cursor: Cursor, { nextPage, at }: WindowPage<unknown>, overlapMs: number): Cursor {
  const { since, pass, secondPass } = cursor;
  const startedAt = pass?.startedAt ?? at.toISOString();
  if (nextPage && nextPage !== pass?.page) return { since, secondPass, pass: { page: nextPage, startedAt } };
  // A record that changes during a pass can push another onto a page already read, so a paged window is read twice.
  if (pass && !secondPass) return { since, secondPass: true };
  return { since: new Date(Math.max(Date.parse(since), Date.parse(startedAt) - overlapMs)).toISOString() };
}

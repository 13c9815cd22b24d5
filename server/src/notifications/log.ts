import { id, instantInput } from '@ticket-inventory/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { members, notificationLogs as logs } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { readCursor, toPage } from '../platform/http/paging';

type Send = Omit<typeof logs.$inferSelect, 'sentAt'>;

export const listNotifications: Handler<'listNotifications'> = async ({ context, actor, query }) => {
  const after = readCursor(query.cursor, z.tuple([instantInput, id]));
  const older = after && sql`(${logs.sentAt}, ${logs.id}) < (${after[0].toISOString()}, ${after[1]})`;
  const rows = await context.db
    .select()
    .from(logs)
    .where(and(eq(logs.memberId, actor.memberId), older))
    .orderBy(desc(logs.sentAt), desc(logs.id))
    .limit(query.limit + 1);
  const entries = rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
  return toPage(
    entries,
    query.limit,
    (entry) => [entry.sentAt, entry.id],
    (entry) => entry,
  );
};

/** One row for each message, which shows its latest try. */
export async function logSends({ transact }: Context, sends: readonly Send[]): Promise<void> {
  await transact(async ({ tx, now }) => {
    // A member removed during the send must not fail the batch, which would send everyone's again.
    const present = await tx
      .select({ id: members.id })
      .from(members)
      .where(
        inArray(
          members.id,
          sends.map(({ memberId }) => memberId),
        ),
      )
      .for('key share');
    const rows = sends.filter(({ memberId }) => present.some((member) => member.id === memberId));
    if (rows.length === 0) return;
    await tx
      .insert(logs)
      .values(rows.map((send) => ({ ...send, sentAt: now })))
      .onConflictDoUpdate({ target: logs.id, set: { status: sql`excluded.status`, sentAt: now } });
  });
}

export async function logUndelivered({ db }: Context, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.update(logs).set({ status: 'failed' }).where(inArray(logs.id, ids));
}

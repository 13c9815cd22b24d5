import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { prepared } from '../database/prepared';
import { members, sessions } from '../database/schema';
import type { Actor } from './handlers';

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

const selectActor = prepared((db) =>
  db
    .select({
      accountId: members.accountId,
      memberId: members.id,
      name: members.name,
      role: members.role,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Asks the database every time, so that an ended session ends in every process at once. */
export async function actorFor(db: Db, token: string): Promise<Actor | undefined> {
  const [actor] = await selectActor(db, { tokenHash: hashToken(token) });
  return actor;
}

import { createHash } from 'node:crypto';
import DataLoader from 'dataloader';
import type { Db } from '../database/database';
import type { Actor } from './handlers';

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

const SELECT_ACTORS = `
  select account_id as "accountId", members.id as "memberId", name, role, token_hash as "tokenHash"
  from sessions join members on members.id = sessions.member_id
  where token_hash = any(array(select unnest($1::text[])))`;

/**
 * Asks the database for every call, so that an ended session ends in every process at once. Calls that arrive in the
 * same turn of the event loop share one query.
 */
export function authenticator(db: Db): (token: string) => Promise<Actor | undefined> {
  const loader = new DataLoader(
    async (hashes: readonly string[]) => {
      const actors = await db.run<Actor>(SELECT_ACTORS, [hashes]);
      const byHash = new Map(actors.map((actor) => [actor.tokenHash, actor]));
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
  return (token) => loader.load(hashToken(token));
}

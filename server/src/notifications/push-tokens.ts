import { eq, inArray } from 'drizzle-orm';
import { Expo } from 'expo-server-sdk';
import type { Db } from '../platform/database/database';
import { sessions } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { invalid } from '../platform/http/refusals';

/** A phone has one token, so it moves to whoever signed in there last. */
export const savePushToken: Handler<'savePushToken'> = async ({ actor, body: { token }, commit }) => {
  if (!Expo.isExpoPushToken(token)) throw invalid({ token: 'This is not an Expo push token.' });
  return commit(async ({ tx }) => {
    await tx.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [token]);
    await retireTokens(tx, [token]);
    await tx.update(sessions).set({ pushToken: token }).where(eq(sessions.tokenHash, actor.tokenHash));
    return {};
  });
};

export async function retireTokens(db: Db, tokens: readonly string[]): Promise<void> {
  if (tokens.length > 0) await db.update(sessions).set({ pushToken: null }).where(inArray(sessions.pushToken, tokens));
}

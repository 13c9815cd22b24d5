import { and, eq } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { type ListingRow, pricingRules } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { conflict, found, notAllowed } from '../platform/http/refusals';
import { readListing } from './read-listing';

export type Editor = Pick<Actor, 'accountId' | 'name' | 'role'>;

export async function checkRuleChoice(tx: Db, { accountId, role }: Editor, ruleId: string | null): Promise<void> {
  if (role !== 'owner') throw notAllowed('This is not allowed: only the account’s owner can assign a pricing rule.');
  if (ruleId === null) return;
  const [rule] = await tx
    .select({ id: pricingRules.id })
    .from(pricingRules)
    .where(and(eq(pricingRules.id, ruleId), eq(pricingRules.accountId, accountId)))
    .for('key share');
  found(rule, 'pricing rule');
}

export async function checkVersion(tx: Db, listing: ListingRow, version: number): Promise<void> {
  if (version === listing.version) return;
  throw conflict('stale_version', 'This listing was changed after you opened it. Choose which version to keep.', {
    current: await readListing(tx, listing.accountId, listing.id),
  });
}

import { id, moneyText, type Page, type Parsed, type PricingRule, stepProblem } from '@ticket-inventory/core';
import { addMinutes } from 'date-fns';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { listings, type PricingRuleRow, pricingRules } from '../platform/database/schema';
import { readCursor, toPage } from '../platform/http/paging';
import { found, invalid } from '../platform/http/refusals';
import { newId } from '../platform/ids';

/** Its first run is one interval away, which leaves time to assign listings and look at the preview. */
export async function createRule(
  { tx, now }: Unit,
  accountId: string,
  input: Parsed<'createRule', 'body'>,
): Promise<PricingRule> {
  const rule = { ...input, id: newId(), accountId, lastRunAt: null, nextRunAt: addMinutes(now, input.intervalMin) };
  await tx.insert(pricingRules).values(rule);
  return ruleView({ rule, listingCount: 0 });
}

export async function editRule(
  { tx, now }: Unit,
  accountId: string,
  ruleId: string,
  edit: Parsed<'editRule', 'body'>,
): Promise<PricingRule> {
  const [row] = await tx.select().from(pricingRules).where(isOwn(accountId, ruleId)).for('no key update');
  const before = found(row, 'pricing rule');
  const after = { ...before, ...edit };
  const problem = stepProblem(after);
  if (problem) throw invalid({ step: problem });
  const nextRunAt =
    after.active && !before.active
      ? addMinutes(now, after.intervalMin)
      : addMinutes(before.nextRunAt, after.intervalMin - before.intervalMin);
  await tx
    .update(pricingRules)
    .set({ ...edit, nextRunAt })
    .where(eq(pricingRules.id, ruleId));
  return readRule(tx, accountId, ruleId);
}

export async function deleteRule({ tx }: Unit, accountId: string, ruleId: string): Promise<void> {
  const [deleted] = await tx.delete(pricingRules).where(isOwn(accountId, ruleId)).returning();
  found(deleted, 'pricing rule');
}

export async function markRun({ tx, now }: Unit, rule: PricingRuleRow): Promise<void> {
  await tx
    .update(pricingRules)
    .set({ lastRunAt: now, nextRunAt: addMinutes(now, rule.intervalMin) })
    .where(eq(pricingRules.id, rule.id));
}

export async function listRules(
  db: Db,
  accountId: string,
  { cursor, limit }: Parsed<'listRules', 'query'>,
): Promise<Page<PricingRule>> {
  const after = readCursor(cursor, z.tuple([id]));
  const rows = await countedRules(
    db,
    and(eq(pricingRules.accountId, accountId), after && gt(pricingRules.id, after[0])),
    limit + 1,
  );
  return toPage(rows, limit, ({ rule }) => [rule.id], ruleView);
}

export async function readRule(db: Db, accountId: string, ruleId: string): Promise<PricingRule> {
  const [row] = await countedRules(db, isOwn(accountId, ruleId), 1);
  return ruleView(found(row, 'pricing rule'));
}

export async function ownRule(db: Db, accountId: string, ruleId: string): Promise<PricingRuleRow> {
  const [rule] = await db.select().from(pricingRules).where(isOwn(accountId, ruleId));
  return found(rule, 'pricing rule');
}

function isOwn(accountId: string, ruleId: string): SQL | undefined {
  return and(eq(pricingRules.id, ruleId), eq(pricingRules.accountId, accountId));
}

interface CountedRule {
  rule: PricingRuleRow;
  listingCount: number;
}

function countedRules(db: Db, where: SQL | undefined, limit: number): Promise<CountedRule[]> {
  return db
    .select({ rule: pricingRules, listingCount: db.$count(listings, eq(listings.pricingRuleId, pricingRules.id)) })
    .from(pricingRules)
    .where(where)
    .orderBy(pricingRules.id)
    .limit(limit);
}

function ruleView({ rule, listingCount }: CountedRule): PricingRule {
  const { accountId, name, strategy, zone, intervalMin, active } = rule;
  return {
    ...{ id: rule.id, accountId, name, strategy, zone, intervalMin, active, listingCount },
    step: moneyText(rule.step),
    lastRunAt: rule.lastRunAt?.toISOString() ?? null,
  };
}

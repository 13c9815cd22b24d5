import { and, eq, lte } from 'drizzle-orm';
import type { Context, Unit } from '../platform/context';
import { type PricingRuleRow, pricingRules } from '../platform/database/schema';
import type { Chore } from '../platform/feature';
import { markRun } from './rules';
import { runRule } from './run-rule';

/** A few at once, so that one seller's slow marketplace does not hold up everyone's rules. */
const RULES_AT_ONCE = 4;

export const runDueRules: Chore = {
  name: 'run pricing rules',
  everyMs: 30_000,
  async run(context) {
    await Promise.all(Array.from({ length: RULES_AT_ONCE }, () => runUntilNoneIsDue(context)));
  },
};

async function runUntilNoneIsDue(context: Context): Promise<void> {
  for (let rule = await context.transact(claimDueRule); rule; rule = await context.transact(claimDueRule)) {
    await runRule(context, rule).catch((err: unknown) => context.log.warn({ err }, 'Could not finish a pricing rule'));
    context.hints.send(rule.accountId, ['rules', 'listings']);
  }
}

/** Moving its next run under a lock is the claim, so only one process runs it. */
async function claimDueRule(unit: Unit): Promise<PricingRuleRow | undefined> {
  const [rule] = await unit.tx
    .select()
    .from(pricingRules)
    .where(and(eq(pricingRules.active, true), lte(pricingRules.nextRunAt, unit.now)))
    .orderBy(pricingRules.nextRunAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (rule) await markRun(unit, rule);
  return rule;
}

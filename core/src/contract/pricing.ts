import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { byId, id, instant, money, moneyInput, nothing, pageOf, pageQuery, requiredText, wholeNumber } from './fields';

export const STRATEGIES = ['undercut_amount', 'undercut_percent', 'match', 'fixed'] as const;
export const PRICING_ZONES = ['section', 'price_level'] as const;
export type Strategy = (typeof STRATEGIES)[number];
export type PricingZone = (typeof PRICING_ZONES)[number];

const pricingRule = z.object({
  id,
  accountId: id,
  name: z.string(),
  strategy: z.enum(STRATEGIES),
  /** Dollars, or a percentage for `undercut_percent`. */
  step: money,
  zone: z.enum(PRICING_ZONES),
  intervalMin: z.int(),
  active: z.boolean(),
  listingCount: z.int(),
  lastRunAt: instant.nullable(),
});
export type PricingRule = z.infer<typeof pricingRule>;

const ruleFields = z.object({
  name: requiredText(80, 'Name the rule.'),
  strategy: z.enum(STRATEGIES, 'Choose a strategy.'),
  step: moneyInput,
  zone: z.enum(PRICING_ZONES, 'Choose section or price level.'),
  intervalMin: wholeNumber(15, 10_080),
  active: z.boolean('Use true or false.'),
});

/** `step` is in hundredths: of a dollar, or of one percent. */
export function stepProblem({ strategy, step }: { strategy: Strategy; step: number }): string | null {
  if (strategy !== 'match' && step === 0) return 'Enter a step above zero.';
  return strategy === 'undercut_percent' && step >= 10_000 ? 'Enter a percentage below 100.' : null;
}

export const ruleInput = ruleFields.superRefine((rule, context) => {
  const message = stepProblem(rule);
  if (message) context.addIssue({ code: 'custom', path: ['step'], message });
});

const pricePreview = z.object({
  listingId: id,
  eventName: z.string(),
  section: z.string(),
  row: z.string(),
  comparable: money.nullable(),
  oldPrice: money,
  newPrice: money,
  reason: z.string(),
});
export type PricePreview = z.infer<typeof pricePreview>;

/** Says so when no connected marketplace reports comparables, or when one could not be asked. */
const notice = z.string().nullable();

const ruleCall = { access: 'owner', params: byId } as const;

export const pricingEndpoints = {
  listRules: {
    method: 'GET',
    path: '/pricing-rules',
    summary: 'The account’s pricing rules',
    access: 'owner',
    query: pageQuery,
    answer: pageOf(pricingRule),
  },
  readRule: { ...ruleCall, method: 'GET', path: '/pricing-rules/:id', summary: 'One rule', answer: pricingRule },
  createRule: {
    method: 'POST',
    path: '/pricing-rules',
    summary: 'Adds a pricing rule',
    access: 'owner',
    body: ruleInput,
    answer: pricingRule,
    changes: ['rules'],
  },
  editRule: {
    ...ruleCall,
    method: 'PATCH',
    path: '/pricing-rules/:id',
    summary: 'Changes the fields given',
    body: ruleFields.partial(),
    answer: pricingRule,
    changes: ['rules'],
  },
  deleteRule: {
    ...ruleCall,
    method: 'DELETE',
    path: '/pricing-rules/:id',
    summary: 'Deletes a rule; its listings keep their prices',
    answer: nothing,
    changes: ['rules', 'listings'],
  },
  previewRule: {
    ...ruleCall,
    method: 'GET',
    path: '/pricing-rules/:id/preview',
    summary: 'The prices that the rule would set now',
    query: pageQuery,
    answer: z.object({
      items: z.array(pricePreview),
      nextCursor: z.string().nullable(),
      notice,
    }),
    slow: true,
  },
  runRule: {
    ...ruleCall,
    method: 'POST',
    path: '/pricing-rules/:id/run',
    summary: 'Runs the rule now, and answers once the new prices are stored',
    answer: z.object({ checked: z.int(), changed: z.int(), notice }),
    changes: ['rules', 'listings'],
    slow: true,
  },
} as const satisfies Record<string, Endpoint>;

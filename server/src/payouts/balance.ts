import { type Cents, cents, type OrderState, type PayoutState, sumCents } from '@ticket-inventory/core';

interface Covered {
  payoutExpected: Cents;
}

export function balanceOf(amount: Cents, covered: readonly Covered[]): { expected: Cents; difference: Cents } {
  const expected = sumCents(covered.map((order) => order.payoutExpected));
  return { expected, difference: cents(amount - expected) };
}

/** Never `reconciled`: that takes the owner's word. */
export function stateOnMatching(amount: Cents, covered: readonly Covered[]): PayoutState {
  if (covered.length === 0) return 'unmatched';
  return balanceOf(amount, covered).difference === 0 ? 'matched' : 'discrepancy';
}

/** Why no money is due for an order, or null if some is. An oversold one that was completed was filled from elsewhere. */
export function nothingDue({ state, oversold }: { state: OrderState; oversold: boolean }): string | null {
  if (state === 'rejected' || state === 'cancelled') return `was ${state}`;
  return oversold && state !== 'completed' ? 'is oversold' : null;
}

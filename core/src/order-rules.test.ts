import { expect, test } from 'vitest';
import { awaitsDelivery, DELIVERY_STATUSES, ORDER_STATES, orderAllows, orderRefusal } from './order-rules';

const ACTIONS = ['accept', 'reject', 'claim', 'fulfil', 'correct', 'complete', 'release'] as const;

test.each([
  ['new', false, ['accept', 'reject', 'claim', 'fulfil']],
  ['new', true, ['reject']],
  ['accepted', false, ['reject', 'claim', 'fulfil']],
  ['fulfilled', false, ['correct', 'complete']],
  ['completed', false, []],
  ['rejected', false, ['release']],
  ['cancelled', false, ['release']],
] as const)('an order that is %s (oversold: %s) allows %j', (state, oversold, allowed) => {
  expect(ACTIONS.filter((action) => orderAllows({ state, oversold }, action))).toEqual(allowed);
});

test('every refusal is a sentence that names the order’s state', () => {
  for (const state of ORDER_STATES) {
    const refusals = ACTIONS.flatMap((action) => orderRefusal({ state, oversold: false }, action) ?? []);
    for (const refusal of refusals) expect(refusal).toMatch(new RegExp(`^This order is (already )?${state}\\b.*\\.$`));
  }
});

test('the countdown runs until the marketplace has the tickets', () => {
  expect(ORDER_STATES.filter((state) => awaitsDelivery(state, null))).toEqual(['new', 'accepted']);
  expect(DELIVERY_STATUSES.filter((status) => awaitsDelivery('fulfilled', status))).toEqual(['sending']);
  expect(awaitsDelivery('cancelled', 'sending')).toBe(false);
});

import type { Feature } from '../platform/feature';
import { listPayableOrders } from './candidates';
import { matchPayout } from './match-payout';
import { listPayouts, readPayout } from './read-payouts';
import { flagPayout, reconcilePayout } from './settle-payout';

export { rebalancePayout } from './settle-payout';
export { nothingDue } from './balance';
export { takePayout } from './take-payout';

export const payoutsFeature: Feature = {
  handlers: {
    listPayouts: ({ context, actor, query }) => listPayouts(context.db, actor.accountId, query),
    readPayout: ({ context, actor, params }) => readPayout(context.db, actor.accountId, params.id),
    listPayableOrders: ({ context, actor, params, query }) =>
      listPayableOrders(context.db, actor.accountId, params.id, query),
    matchPayout: ({ actor, params, body, commit }) =>
      commit((unit) => matchPayout(unit, actor.accountId, params.id, body.orderIds)),
    reconcilePayout: ({ actor, params, commit }) => commit((unit) => reconcilePayout(unit, actor.accountId, params.id)),
    flagPayout: ({ actor, params, body, commit }) =>
      commit((unit) => flagPayout(unit, actor.accountId, params.id, body?.note)),
  },
};

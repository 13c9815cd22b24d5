import type { Feature } from '../platform/feature';
import { countOrders } from './counts';
import { sendDeadlineAlerts } from './deadline-alerts';
import { acceptOrder, claimOrder, completeOrder, rejectOrder, retryOrder, unclaimOrder } from './decisions';
import { releaseOrder } from './give-back';
import { listOrders } from './lists';
import { readOrder } from './store';
import { orderDetailView } from './views';

export { dropClaims, saveChange } from './decisions';
export { lockFor, orderConflict, refuseOthersClaim, refuseStaleRevision } from './guards';
export { takeNewOrder } from './intake';
export { accepting, dueToSend, noted } from './moves';
export { recordOutcomes, type SendOutcome } from './send-outcomes';
export { findReported, lockOrder, unsentOrders } from './store';
export { updateOrder } from './updates';
export { orderDetailView, readOrder };

export const ordersFeature: Feature = {
  chores: [sendDeadlineAlerts],
  handlers: {
    listOrders: ({ context, actor, query }) => listOrders(context, actor.accountId, query),
    countOrders: ({ context, actor }) => countOrders(context, actor.accountId),
    readOrder: async ({ context, actor, params }) =>
      orderDetailView(context.secrets, await readOrder(context.db, actor.accountId, params.id)),
    acceptOrder: ({ actor, params, commit }) => commit((unit) => acceptOrder(unit, actor, params.id)),
    rejectOrder: ({ actor, params, body, commit }) =>
      commit((unit) => rejectOrder(unit, actor, params.id, body?.reason)),
    claimOrder: ({ actor, params, body, commit }) =>
      commit((unit) => claimOrder(unit, actor, params.id, body?.takeOver)),
    unclaimOrder: ({ actor, params, commit }) => commit((unit) => unclaimOrder(unit, actor, params.id)),
    retryOrder: ({ actor, params, commit }) => commit((unit) => retryOrder(unit, actor, params.id)),
    completeOrder: ({ actor, params, commit }) => commit((unit) => completeOrder(unit, actor, params.id)),
    releaseOrder: ({ actor, params, commit }) => commit((unit) => releaseOrder(unit, actor, params.id)),
  },
};

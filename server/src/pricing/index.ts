import type { Feature } from '../platform/feature';
import { previewRule } from './preview-rule';
import { createRule, deleteRule, editRule, listRules, markRun, ownRule, readRule } from './rules';
import { runRule } from './run-rule';
import { runDueRules } from './schedule';

export const pricingFeature: Feature = {
  handlers: {
    listRules: ({ context, actor, query }) => listRules(context.db, actor.accountId, query),
    readRule: ({ context, actor, params }) => readRule(context.db, actor.accountId, params.id),
    createRule: ({ actor, body, commit }) => commit((unit) => createRule(unit, actor.accountId, body)),
    editRule: ({ actor, params, body, commit }) => commit((unit) => editRule(unit, actor.accountId, params.id, body)),
    deleteRule: ({ actor, params, commit }) =>
      commit(async (unit) => {
        await deleteRule(unit, actor.accountId, params.id);
        return {};
      }),
    previewRule: async ({ context, actor, params, query }) =>
      previewRule(context, await ownRule(context.db, actor.accountId, params.id), query),
    async runRule({ context, actor, params, commit }) {
      const rule = await ownRule(context.db, actor.accountId, params.id);
      const outcome = await runRule(context, rule);
      return commit(async (unit) => {
        await markRun(unit, rule);
        return outcome;
      });
    },
  },
  chores: [runDueRules],
};
